"""Hourly limits on writes. The counters are in PostgreSQL, so all instances share them."""

import hashlib
import math
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from raumfolio_server.database import get_current_time
from raumfolio_server.errors import RateLimitError
from raumfolio_server.rate_limits.models import RateLimitCounter


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def enforce_hourly_limits(session: Session, limits_by_key: Mapping[str, int]) -> None:
    """Count one request for each key, and raise RateLimitError if a count exceeds its limit."""
    now = get_current_time()
    window_end = now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
    for key, limit in limits_by_key.items():
        request_count = session.scalars(
            insert(RateLimitCounter)
            .values(key_hash=hash_key(key), window_end=window_end, request_count=1)
            .on_conflict_do_update(
                index_elements=["key_hash", "window_end"],
                set_={"request_count": RateLimitCounter.request_count + 1},
            )
            .returning(RateLimitCounter.request_count)
        ).one()
        if request_count > limit:
            raise RateLimitError(retry_after_seconds=math.ceil((window_end - now).total_seconds()))


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.window_end <= get_current_time())
    )
