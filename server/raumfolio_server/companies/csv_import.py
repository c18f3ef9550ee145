from dataclasses import dataclass

from sqlalchemy.orm import Session

from raumfolio_server.companies.csv_parser import (
    CompanyImportError,
    CompanyTable,
    parse_company_csv,
)
from raumfolio_server.companies.models import Company
from raumfolio_server.companies.service import list_all_companies


@dataclass(frozen=True)
class ImportResult:
    created_count: int
    updated_count: int
    ignored_headers: list[str]


def import_companies(session: Session, *, csv_text: str) -> ImportResult:
    """Create or update one company per row, or raise CompanyImportError and change nothing.

    A row updates the company with its id, or else the one with its email. An update keeps
    is_active and the values of the columns that the file lacks.
    """
    table = parse_company_csv(csv_text)
    companies_by_email = {company.email: company for company in list_all_companies(session)}
    _validate_identities(table, companies_by_email)

    created_count = 0
    for row in table.rows_by_number.values():
        company = session.get(Company, row.id) if row.id else companies_by_email.get(row.email)
        if company is None:
            session.add(Company(**row.model_dump(exclude={"id"})))
            created_count += 1
        else:
            for column in table.columns - {"id"}:
                setattr(company, column, getattr(row, column))
    updated_count = len(table.rows_by_number) - created_count
    return ImportResult(created_count, updated_count, table.ignored_headers)


def _validate_identities(table: CompanyTable, companies_by_email: dict[str, Company]) -> None:
    """Raise CompanyImportError unless every row refers to a different company."""
    known_ids = {company.id for company in companies_by_email.values()}
    row_numbers_by_identity: dict[object, int] = {}
    messages = []
    for row_number, row in table.rows_by_number.items():
        email_owner = companies_by_email.get(row.email)
        company_id = row.id or (email_owner.id if email_owner else None)
        first_row_number = min(
            row_numbers_by_identity.setdefault(identity, row_number)
            for identity in (row.email, company_id)
            if identity
        )
        if first_row_number != row_number:
            messages.append(f"Row {row_number}: same email or id as row {first_row_number}.")
        elif row.id and row.id not in known_ids:
            messages.append(f"Row {row_number}: no company has id={row.id}.")
        elif email_owner and email_owner.id != company_id:
            messages.append(f"Row {row_number}: email={row.email} belongs to id={email_owner.id}.")
    if messages:
        raise CompanyImportError(messages)
