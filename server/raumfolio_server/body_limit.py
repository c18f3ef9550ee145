from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from raumfolio_server.errors import build_error_response
from raumfolio_server.photos.images import MAX_PHOTO_BYTES

MAX_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Answers 413 before a route buffers an oversized body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"].endswith("/photos") else MAX_BODY_BYTES
        # Starlette's middleware counts chunked bodies, but rejects a declared length in plain text.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            response = build_error_response(413, f"The request body exceeds {max_bytes} bytes.")
            return await response(scope, receive, send)
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
