from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from raumfolio_server.database import Base, get_current_time


class CrashReport(Base):
    __tablename__ = "crash_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    error_type: Mapped[str]
    stack_frames: Mapped[list[str]] = mapped_column(ARRAY(Text))
    app_version: Mapped[str]
    system_version: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
