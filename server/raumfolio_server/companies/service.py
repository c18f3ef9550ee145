import random
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from raumfolio_server.companies.models import Company, TradeCategory
from raumfolio_server.companies.postal_codes import normalize_postal_code
from raumfolio_server.errors import InvalidFieldError, NotFoundError


def list_all_companies(session: Session) -> Sequence[Company]:
    return session.scalars(select(Company).order_by(Company.name)).all()


def list_active_companies(session: Session, *, category: TradeCategory | None) -> Sequence[Company]:
    query = select(Company).where(Company.is_active).order_by(Company.name)
    if category is not None:
        query = query.where(Company.trades.contains([category]))
    return session.scalars(query).all()


def get_available_company(
    session: Session, *, company_id: UUID, category: TradeCategory
) -> Company:
    """Return the company, or raise InvalidFieldError unless it is active and offers category."""
    company = session.get(Company, company_id)
    if company is None or not company.is_active or category not in company.trades:
        raise InvalidFieldError(
            f"No active company with companyId={company_id} offers tradeCategory={category}.",
            field="companyId",
            code="company_unavailable",
        )
    return company


def find_matching_company(
    session: Session, *, category: TradeCategory, postal_code: str
) -> Company | None:
    """Return the active company with the longest matching prefix. Ties are broken at random."""
    normalized_code = normalize_postal_code(postal_code)
    prefixes = [normalized_code[:length] for length in range(len(normalized_code), 0, -1)]
    candidates = session.scalars(
        select(Company).where(
            Company.is_active,
            Company.trades.contains([category]),
            Company.postal_code_prefixes.overlap(prefixes),
        )
    ).all()
    for prefix in prefixes:
        matches = [company for company in candidates if prefix in company.postal_code_prefixes]
        if matches:
            return random.choice(matches)
    return None


def set_company_active(session: Session, *, company_id: UUID, is_active: bool) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise NotFoundError(f"Company company_id={company_id} was not found.")
    company.is_active = is_active
    return company
