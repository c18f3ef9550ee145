"""The base model and the field types that all domains share."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_PHONE_DIGITS = 6
MAX_PHONE_DIGITS = 20
PHONE_RULE = f"{MIN_PHONE_DIGITS} to {MAX_PHONE_DIGITS} digits, any punctuation and no letters"

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )


def reject_unstorable_text(value: object) -> object:
    """Reject NUL and lone surrogates, which PostgreSQL cannot store."""
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError(
            "invalid_character", "Text must not contain NUL or a lone surrogate"
        )
    return value


def validate_phone_number(value: str) -> str:
    digit_count = len(re.findall("[0-9]", value))
    has_letters = any(character.isalpha() for character in value)
    if has_letters or not MIN_PHONE_DIGITS <= digit_count <= MAX_PHONE_DIGITS:
        raise PydanticCustomError(
            "invalid_phone_number", "Phone number must have {rule}", {"rule": PHONE_RULE}
        )
    return value


# Goes after Field(...) in Annotated, so that length limits apply to the stripped string.
Storable = BeforeValidator(reject_unstorable_text)

PhoneNumber = Annotated[
    str,
    Field(max_length=80, description=PHONE_RULE, examples=["+49 (0)89 / 123-456"]),
    Storable,
    AfterValidator(validate_phone_number),
]
