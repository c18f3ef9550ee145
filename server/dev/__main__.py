"""Dev entry point: python -m dev"""

import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.app import create_dev_app
from dev.databases import DevDatabaseSettings, create_temporary_database, prepare_database
from raumfolio_server.logs import configure_logging


@click.command()
@click.option("--host", default="0.0.0.0", help="Default: all interfaces, for a phone on the LAN.")
@click.option("--port", default=8000, show_default=True)
@click.option("--temporary", is_flag=True, help="Use a new database and delete it on exit.")
def run_dev_server(host: str, port: int, temporary: bool) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then serve the API."""
    # Python's default SIGTERM action would skip the cleanup of the exit stack.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    database_url = DevDatabaseSettings().database_url
    data_directory = Path(__file__).parent / "data"

    with ExitStack() as stack:
        try:
            if temporary:
                database_url = stack.enter_context(create_temporary_database())
                data_directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                prepare_database(database_url)
        except ArgumentError:
            sys.exit("The trade server did not start: DATABASE_URL is not a postgresql:// URL.")
        except DBAPIError as error:
            sys.exit(
                "The trade server did not start: start PostgreSQL or set DATABASE_URL "
                f"(now {make_url(database_url)}; {str(error.orig).splitlines()[0]})."
            )

        public_url = f"http://{'localhost' if host == '0.0.0.0' else host}:{port}"
        app = create_dev_app(
            database_url=database_url, data_directory=data_directory, public_url=public_url
        )
        configure_logging()
        click.echo(f"Trade server: {public_url}, mailbox: {public_url}/dev/mailbox")
        uvicorn.run(app, host=host, port=port, log_config=None)


if __name__ == "__main__":
    run_dev_server()
