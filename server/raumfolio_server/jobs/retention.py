from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker

from raumfolio_server.crashes.models import CrashReport
from raumfolio_server.database import get_current_time
from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.photos.storage import delete_inquiry_photos
from raumfolio_server.rate_limits.service import delete_expired_counters

RETENTION_PERIOD = timedelta(days=180)
BATCH_SIZE = 500


def delete_expired_data(session_factory: sessionmaker[Session], *, photo_directory: Path) -> None:
    """Delete the inquiries, photos and crash reports that are unchanged for RETENTION_PERIOD."""
    cutoff = get_current_time() - RETENTION_PERIOD
    with session_factory.begin() as session:
        session.execute(delete(CrashReport).where(CrashReport.created_at < cutoff))
        delete_expired_counters(session)

    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        with session_factory.begin() as session:
            deleted_count = _delete_inquiry_batch(session, cutoff, photo_directory)


def _delete_inquiry_batch(session: Session, cutoff: datetime, photo_directory: Path) -> int:
    inquiry_ids = session.scalars(
        select(Inquiry.id)
        .where(Inquiry.updated_at < cutoff)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    # Files go first: after an interruption the rows remain, and the next run finds them again.
    for inquiry_id in inquiry_ids:
        delete_inquiry_photos(photo_directory, inquiry_id=inquiry_id)
    session.execute(delete(Inquiry).where(Inquiry.id.in_(inquiry_ids)))
    return len(inquiry_ids)
