from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from raumfolio_server.database import get_current_time
from raumfolio_server.mail.models import PendingMail

PHOTO_UPLOAD_TIMEOUT = timedelta(minutes=10)
MAX_BACKOFF_EXPONENT = 5


def create_pending_mail(*, photo_count: int) -> PendingMail:
    delay = PHOTO_UPLOAD_TIMEOUT if photo_count > 0 else timedelta()
    return PendingMail(due_at=get_current_time() + delay)


def mark_mail_due(session: Session, *, inquiry_id: UUID) -> None:
    """End the wait for photos. A locked row is being sent, so the request does not wait for it."""
    pending_mail = session.get(PendingMail, inquiry_id, with_for_update={"skip_locked": True})
    if pending_mail is not None:
        pending_mail.due_at = get_current_time()


def lock_next_due_mail(session: Session) -> PendingMail | None:
    """Return the most overdue mail that no other worker has locked."""
    return session.scalar(
        select(PendingMail)
        .where(PendingMail.due_at <= get_current_time())
        .order_by(PendingMail.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def schedule_retry(pending_mail: PendingMail, *, base_delay_seconds: float) -> None:
    """Postpone pending_mail with capped exponential backoff. Attempts are unlimited."""
    exponent = min(pending_mail.failure_count, MAX_BACKOFF_EXPONENT)
    pending_mail.due_at = get_current_time() + timedelta(seconds=base_delay_seconds * 2**exponent)
    pending_mail.failure_count += 1
