"""Creates the databases of the dev server, the tests and the benchmark."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from raumfolio_server.database import create_database_engine
from raumfolio_server.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql:///raumfolio_dev"


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    maintenance_url = _replace_database_name(database_url, "postgres")
    engine = create_database_engine(DatabaseSettings(database_url=maintenance_url))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"settings": DatabaseSettings(database_url=database_url)},
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    name = str(make_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    name = f"raumfolio_temporary_{uuid4().hex}"
    database_url = _replace_database_name(DevDatabaseSettings().database_url, name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
