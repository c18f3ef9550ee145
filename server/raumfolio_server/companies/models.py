from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from raumfolio_server.database import Base
from raumfolio_server.localization import Language


class TradeCategory(StrEnum):
    ELECTRICAL = "electrical"
    PLUMBING = "plumbing"
    HEATING = "heating"
    ROOFING = "roofing"
    PAINTING = "painting"
    CARPENTRY = "carpentry"
    FLOORING = "flooring"
    GLAZING = "glazing"
    OTHER = "other"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    phone: Mapped[str | None]
    language: Mapped[Language]
    trades: Mapped[list[str]] = mapped_column(ARRAY(Text))
    service_area: Mapped[str]
    postal_code_prefixes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_active: Mapped[bool] = mapped_column(default=True)
