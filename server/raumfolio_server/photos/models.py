from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from raumfolio_server.database import Base

MAX_PHOTO_COUNT = 5


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("inquiry_id", "photo_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    inquiry_id: Mapped[UUID] = mapped_column(ForeignKey("inquiries.id", ondelete="CASCADE"))
    photo_key: Mapped[str]
    created_at: Mapped[datetime]
