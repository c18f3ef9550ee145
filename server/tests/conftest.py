from datetime import UTC, datetime

import pytest
from click.testing import CliRunner
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from dev.databases import create_temporary_database
from dev.mailbox import Mailbox
from raumfolio_server.app import create_app
from raumfolio_server.cli import cli
from raumfolio_server.database import Base, create_database_engine
from raumfolio_server.mail.delivery import send_due_mails
from raumfolio_server.settings import DatabaseSettings, Settings
from tests.helpers import DEVICE_ID, create_company, get_reply_path, submit_inquiry
from tests.smtp_server import SmtpServer


class RecordingJobQueue:
    job_count = 0

    def enqueue_mail_delivery(self):
        self.job_count += 1


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Transactions really commit, so that tests can exercise locks. Rows are deleted afterward."""
    yield sessionmaker(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        public_url="https://trades.example.com",
        photo_directory=tmp_path / "photos",
    )


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def app(settings, session_factory, job_queue):
    return create_app(settings=settings, session_factory=session_factory, job_queue=job_queue)


@pytest.fixture
def client(app):
    with TestClient(app, headers={"X-Device-Id": DEVICE_ID}) as client:
        yield client


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 14, 20, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def company_id(session_factory):
    return create_company(session_factory)


@pytest.fixture
def remote_id(clock, client, company_id):
    return submit_inquiry(client)


@pytest.fixture
def reply_path(session_factory, remote_id):
    return get_reply_path(session_factory, remote_id)


@pytest.fixture
def deliver_mails(session_factory, settings, tmp_path):
    """Run the worker's mail job once, and return every mail delivered so far."""
    mailbox = Mailbox(tmp_path / "mailbox")

    def run_mail_job(mail_sender=mailbox):
        send_due_mails(session_factory, mail_sender=mail_sender, settings=settings)
        return mailbox.list_entries()

    return run_mail_job


@pytest.fixture
def run_cli(database_url, session_factory):
    runner = CliRunner(env={"DATABASE_URL": database_url}, catch_exceptions=False)
    return lambda *arguments: runner.invoke(cli, [str(argument) for argument in arguments])


@pytest.fixture
def server_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": str(settings.public_url),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
    }


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()
