from uuid import UUID

from raumfolio_server.companies.models import TradeCategory
from raumfolio_server.schemas import ApiModel


class CompanyResponse(ApiModel):
    id: UUID
    name: str
    trades: list[TradeCategory]
    service_area: str
    phone: str | None
