"""Database access and output for the commands of the CLI."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime

import click
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.orm import Session

from raumfolio_server.database import create_database_engine
from raumfolio_server.errors import DomainError
from raumfolio_server.settings import DatabaseSettings


@contextmanager
def open_session() -> Iterator[Session]:
    """Run one transaction on DATABASE_URL, and report its failure without a traceback."""
    try:
        engine = create_database_engine(DatabaseSettings())
    except (ValidationError, ArgumentError) as error:
        raise click.ClickException(f"Set DATABASE_URL to a PostgreSQL URL. {error}") from error
    try:
        with Session(engine) as session, session.begin():
            yield session
    except DomainError as error:
        raise click.ClickException(str(error)) from error
    except DBAPIError as error:
        raise click.ClickException(f"The database at DATABASE_URL failed: {error.orig}") from error
    finally:
        engine.dispose()


def format_value(value: object) -> str:
    """Return value as one line without control characters, which a terminal would execute."""
    if value is None:
        return "-"
    if isinstance(value, datetime):
        return f"{value.astimezone(UTC):%Y-%m-%d %H:%MZ}"
    return "".join(character if character.isprintable() else " " for character in str(value))


def print_table(headers: Sequence[str], rows: Sequence[Sequence[object]]) -> None:
    lines = [[format_value(value) for value in row] for row in [headers, *rows]]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for cells in lines:
        padded_cells = [cell.ljust(width) for cell, width in zip(cells, widths, strict=True)]
        click.echo("  ".join(padded_cells).rstrip())
