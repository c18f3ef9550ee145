from collections import Counter
from collections.abc import Mapping
from datetime import datetime

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from raumfolio_server.database import get_current_time
from raumfolio_server.dependencies import get_client_address, get_settings
from raumfolio_server.errors import RateLimitError, build_error_response
from raumfolio_server.rate_limits.service import hash_key


class RequestRateLimitMiddleware:
    """Limits all requests per minute, reads and invalid ones included, before a body is read.

    The counters are in this process's memory, so that a read causes no database write.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._window_start: datetime | None = None
        self._request_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        try:
            self._enforce_limits(await _get_limits_by_key(Request(scope)))
        except RateLimitError as error:
            response = build_error_response(error.status_code, str(error), headers=error.headers)
            return await response(scope, receive, send)
        await self.app(scope, receive, send)

    def _enforce_limits(self, limits_by_key: Mapping[str, int]) -> None:
        now = get_current_time()
        window_start = now.replace(second=0, microsecond=0)
        if window_start != self._window_start:
            self._window_start = window_start
            self._request_counts.clear()
        for key, limit in limits_by_key.items():
            key_hash = hash_key(key)
            self._request_counts[key_hash] += 1
            if self._request_counts[key_hash] > limit:
                raise RateLimitError(retry_after_seconds=60 - now.second)


async def _get_limits_by_key(request: Request) -> dict[str, int]:
    """The device comes first, so that its rejected requests do not count for a shared address."""
    settings = await get_settings(request)
    client_address = await get_client_address(request)
    limits_by_key = {}
    if device_id := request.headers.get("X-Device-Id"):
        limits_by_key[f"device:{device_id}"] = settings.requests_per_minute_per_device
    limits_by_key[f"address:{client_address}"] = settings.requests_per_minute_per_address
    return limits_by_key
