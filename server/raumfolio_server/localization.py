"""The languages, texts and templates of the mail and the reply page."""

import re
import tomllib
from datetime import date
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Any

import babel.dates
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


@cache
def load_texts(language: Language) -> dict[str, Any]:
    locale_file = files("raumfolio_server") / "locales" / f"{language}.toml"
    return tomllib.loads(locale_file.read_text(encoding="utf-8"))


def format_date(value: date, language: Language) -> str:
    return babel.dates.format_date(value, load_texts(language)["date_pattern"], locale=language)


def format_phone_uri(phone_number: str) -> str:
    """Return a tel: URI. The trunk prefix in "+49 (0)89" is not dialed."""
    compact_number = re.sub(r"[^0-9+()]", "", phone_number)
    dialed_number = re.sub(r"(?<=[0-9)])\(0\)|[()]", "", compact_number)
    return f"tel:{dialed_number}"


_environment = Environment(
    loader=PackageLoader("raumfolio_server"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(format_date=format_date, format_phone_uri=format_phone_uri)


def render_template(name: str, language: Language, **context: object) -> str:
    template = _environment.get_template(name)
    return template.render(language=language, texts=load_texts(language), **context)
