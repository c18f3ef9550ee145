"""The columns of the company CSV file, and the rules for their cells."""

import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from raumfolio_server.companies.models import TradeCategory
from raumfolio_server.companies.postal_codes import normalize_postal_code
from raumfolio_server.localization import Language
from raumfolio_server.schemas import PhoneNumber, Storable

REQUIRED_COLUMNS = ("name", "email", "trades", "service_area", "postal_code_prefixes")


def split_list_cell(cell: str) -> list[str]:
    """Return the distinct entries of cell in lower case."""
    return list(dict.fromkeys(re.findall(r"[^\s,;|/]+", cell.lower())))


def parse_postal_code_prefix(value: str) -> str:
    # A trailing asterisk stops a spreadsheet from turning "01" into the number 1.
    if not re.fullmatch(r"[0-9a-z]{1,10}\**", value):
        raise PydanticCustomError(
            "invalid_prefix", "A prefix consists of letters and digits, such as 80 or 01*"
        )
    return normalize_postal_code(value)


PostalCodePrefix = Annotated[str, AfterValidator(parse_postal_code_prefix)]


class CompanyRow(BaseModel):
    id: UUID | None = None
    name: Annotated[str, Field(max_length=120), Storable]
    email: Annotated[EmailStr, AfterValidator(lambda email: email.lower())]
    trades: Annotated[list[TradeCategory], Field(min_length=1), BeforeValidator(split_list_cell)]
    service_area: Annotated[str, Field(max_length=200), Storable]
    postal_code_prefixes: Annotated[list[PostalCodePrefix], BeforeValidator(split_list_cell)] = []
    phone: PhoneNumber | None = None
    language: Annotated[Language, BeforeValidator(lambda code: code.lower())] = Language.GERMAN
