from fastapi import APIRouter

from raumfolio_server.companies import service
from raumfolio_server.companies.models import TradeCategory
from raumfolio_server.companies.schemas import CompanyResponse
from raumfolio_server.dependencies import SessionFactory

router = APIRouter(tags=["companies"])


@router.get("/companies")
def list_companies(
    session_factory: SessionFactory, category: TradeCategory | None = None
) -> list[CompanyResponse]:
    """List the active companies by name: those of category, or all of them."""
    with session_factory.begin() as session:
        companies = service.list_active_companies(session, category=category)
        return [CompanyResponse.model_validate(company) for company in companies]
