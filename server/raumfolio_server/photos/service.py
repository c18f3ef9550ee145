from uuid import UUID

from sqlalchemy.orm import Session

from raumfolio_server.database import get_current_time
from raumfolio_server.errors import ConflictError
from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.inquiries.service import lock_inquiry
from raumfolio_server.mail.outbox import mark_mail_due
from raumfolio_server.photos.models import MAX_PHOTO_COUNT, Photo


def has_photo(inquiry: Inquiry, *, photo_key: str) -> bool:
    return any(photo.photo_key == photo_key for photo in inquiry.photos)


def add_photo(session: Session, *, remote_id: UUID, photo_id: UUID, photo_key: str) -> bool:
    """Record a stored file. Return False if a concurrent upload of photo_key committed first."""
    inquiry = lock_inquiry(session, remote_id=remote_id)
    if has_photo(inquiry, photo_key=photo_key):
        return False
    if len(inquiry.photos) >= MAX_PHOTO_COUNT:
        raise ConflictError(f"Inquiry remote_id={remote_id} already has {MAX_PHOTO_COUNT} photos.")

    inquiry.updated_at = get_current_time()
    inquiry.photos.append(Photo(id=photo_id, photo_key=photo_key, created_at=inquiry.updated_at))
    if len(inquiry.photos) == inquiry.photo_count:
        mark_mail_due(session, inquiry_id=inquiry.id)
    return True
