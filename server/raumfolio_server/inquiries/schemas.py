from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, NaiveDatetime, PlainSerializer

from raumfolio_server.companies.models import TradeCategory
from raumfolio_server.companies.schemas import CompanyResponse
from raumfolio_server.inquiries.models import DeclineReason, InquiryStatus, Urgency
from raumfolio_server.photos.models import MAX_PHOTO_COUNT
from raumfolio_server.schemas import ApiModel, PhoneNumber, Storable

LocalDateTime = Annotated[
    NaiveDatetime,
    PlainSerializer(lambda value: value.isoformat(timespec="minutes"), return_type=str),
]


class InquiryRequest(ApiModel):
    id: UUID = Field(description="Chosen by the app. With X-Device-Id, the idempotency key.")
    trade_category: TradeCategory
    company_id: UUID | None = Field(
        default=None, description="If absent, the server picks a company by trade and postal code."
    )
    description: Annotated[str, Field(min_length=20, max_length=2000), Storable]
    urgency: Urgency
    preferred_dates: list[date] = Field(max_length=10)
    contact_name: Annotated[str, Field(min_length=1, max_length=80), Storable]
    contact_phone: PhoneNumber
    site_address: Annotated[str, Field(min_length=1, max_length=300), Storable]
    postal_code: Annotated[str, Field(min_length=3, max_length=12), Storable]
    floor_label: Annotated[str, Field(max_length=120), Storable] | None = None
    photo_count: int = Field(
        ge=0, le=MAX_PHOTO_COUNT, description="Number of uploads that the mail waits for."
    )


class InquiryCreatedResponse(ApiModel):
    remote_id: UUID
    status: Literal["sent"]


class StatusHistoryEntry(ApiModel):
    status: InquiryStatus
    at: datetime


class InquiryStatusResponse(ApiModel):
    status: InquiryStatus
    status_history: list[StatusHistoryEntry] = Field(
        description="Oldest first. Each status occurs at most once."
    )
    company: CompanyResponse | None
    appointment: LocalDateTime | None = Field(
        description="YYYY-MM-DDTHH:mm in the site's local time. Display it without conversion."
    )
    company_message: str | None
    decline_reason: DeclineReason | None
