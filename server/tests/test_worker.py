"""Outages of the real Redis, Celery worker and SMTP server. Run with: pytest -m worker"""

import sys

import pytest
from celery import Celery
from sqlalchemy import text

from dev.processes import LOOPBACK_HOST, ChildProcess, find_free_port, is_port_open, wait_until
from raumfolio_server.crashes.models import CrashReport
from raumfolio_server.jobs.celery_queue import CeleryJobQueue
from raumfolio_server.mail.models import PendingMail
from raumfolio_server.settings import BrokerSettings
from tests.helpers import build_crash_body, list_rows, submit_inquiry

pytestmark = [pytest.mark.worker, pytest.mark.usefixtures("company_id")]


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_server(redis_port, tmp_path):
    arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    process = ChildProcess(arguments, {}, tmp_path / "redis.log")
    process.start()
    wait_until(lambda: is_port_open(redis_port))
    yield process
    process.stop()


@pytest.fixture
def redis_url(redis_server, redis_port):
    return f"redis://{LOOPBACK_HOST}:{redis_port}"


@pytest.fixture
def job_queue(redis_url):
    return CeleryJobQueue(BrokerSettings(redis_url=redis_url))


@pytest.fixture
def poll_interval_seconds():
    return 0.5


@pytest.fixture
def worker(server_environment, redis_url, smtp_server, poll_interval_seconds, tmp_path):
    environment = {
        **server_environment,
        "REDIS_URL": redis_url,
        "MAIL_POLL_INTERVAL_SECONDS": str(poll_interval_seconds),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "anfragen@example.com",
    }
    celery_command = [sys.executable, "-m", "celery", "-A", "raumfolio_server.worker"]
    arguments = [*celery_command, "worker", "--beat", "--concurrency", "2"]
    process = ChildProcess(arguments, environment, tmp_path / "worker.log")
    process.start()
    yield process
    process.stop()


@pytest.fixture
def wait_for_mail_count(session_factory, smtp_server, worker):
    def count_mails_when_outbox_is_empty():
        wait_until(lambda: not list_rows(session_factory, PendingMail))
        return len(smtp_server.messages)

    return count_mails_when_outbox_is_empty


@pytest.fixture
def delivered_mail(client, wait_for_mail_count):
    """One delivery before the outage, so that every connection is established."""
    submit_inquiry(client)
    wait_for_mail_count()


@pytest.mark.parametrize("poll_interval_seconds", [3600])
def test_mail_is_sent_without_waiting_for_a_poll(client, wait_for_mail_count):
    submit_inquiry(client)

    assert wait_for_mail_count() == 1


def test_mail_survives_a_redis_outage(delivered_mail, client, redis_server, wait_for_mail_count):
    redis_server.stop()
    submit_inquiry(client)
    redis_server.start()

    assert wait_for_mail_count() == 2


def test_mail_survives_a_worker_outage(delivered_mail, client, worker, wait_for_mail_count):
    worker.stop()
    submit_inquiry(client)
    worker.start()

    assert wait_for_mail_count() == 2


def test_mail_survives_an_smtp_outage(
    delivered_mail, client, smtp_server, session_factory, wait_for_mail_count
):
    smtp_server.stop()
    submit_inquiry(client)
    wait_until(lambda: list_rows(session_factory, PendingMail)[0].failure_count > 0)
    smtp_server.start()

    assert wait_for_mail_count() == 2


def test_job_error_is_logged_without_its_message(client, worker, session_factory, tmp_path):
    submit_inquiry(client, photoCount=1)
    # SQLAlchemy quotes an unknown enum value in its LookupError.
    with session_factory.begin() as session:
        session.execute(text("UPDATE inquiries SET urgency = contact_name"))
        session.execute(text("UPDATE pending_mails SET due_at = '2020-01-01'"))
    log_path = tmp_path / "worker.log"

    wait_until(lambda: "LookupError" in log_path.read_text())

    assert "Marlene" not in log_path.read_text()


def test_worker_runs_the_retention_job(client, worker, redis_url, session_factory):
    for error_type in ["OldError", "NewError"]:
        client.post("/crash", json=build_crash_body(errorType=error_type))
    with session_factory.begin() as session:
        session.execute(
            text("UPDATE crash_reports SET created_at = '2020-01-01' WHERE error_type = 'OldError'")
        )

    Celery(broker=redis_url).send_task("delete_expired_data")
    wait_until(lambda: len(list_rows(session_factory, CrashReport)) < 2)

    assert [report.error_type for report in list_rows(session_factory, CrashReport)] == ["NewError"]
