from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from raumfolio_server.database import Base


class PendingMail(Base):
    """An outbox row: committed with its inquiry, deleted when the SMTP server accepts the mail."""

    __tablename__ = "pending_mails"

    inquiry_id: Mapped[UUID] = mapped_column(
        ForeignKey("inquiries.id", ondelete="CASCADE"), primary_key=True
    )
    due_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
