from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from raumfolio_server.replies.pages import render_error_page


class ReplyErrorPageMiddleware:
    """Replaces each JSON error under /reply with a page, because a browser displays it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not scope["path"].startswith("/reply"):
            return await self.app(scope, receive, send)

        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            headers = Headers(raw=message.get("headers", []))
            if headers.get("Content-Type") == "application/json":
                is_replaced = True
                accept_language = Headers(scope=scope).get("Accept-Language", "")
                page = render_error_page(message["status"], accept_language)
                if "Retry-After" in headers:
                    page.headers["Retry-After"] = headers["Retry-After"]
                await page(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
