import logging

import pytest
from httpx2 import Client
from sqlalchemy import text

from dev.processes import run_http_server
from tests.helpers import (
    DEVICE_ID,
    FailingMailSender,
    get_reply_path,
    post_inquiry,
    submit_inquiry,
)

PRIVATE_VALUES = [DEVICE_ID, "Marlene", "123-456", "Seestraße", "@example.com"]
WEBSOCKET_HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}


def find_private_values(log_text, reply_path):
    reply_token = reply_path.rsplit("/", 1)[-1]
    return [value for value in [*PRIVATE_VALUES, reply_token] if value in log_text]


@pytest.fixture
def failing_inserts(engine, remote_id):
    """PostgreSQL quotes the whole row in the message of a check violation."""
    with engine.begin() as connection:
        connection.execute(
            text("ALTER TABLE inquiries ADD CONSTRAINT fail CHECK (false) NOT VALID")
        )
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE inquiries DROP CONSTRAINT fail"))


def test_output_of_the_production_server_has_no_private_values(
    server_environment, session_factory, company_id, tmp_path
):
    log_path = tmp_path / "server.log"
    environment = {**server_environment, "REDIS_URL": "memory://"}

    with (
        run_http_server(environment, log_path) as base_url,
        Client(base_url=base_url, headers={"X-Device-Id": DEVICE_ID}, timeout=60) as client,
    ):
        reply_path = get_reply_path(session_factory, submit_inquiry(client))
        for suffix in ["", "/", "/unknown", "/photos/1"]:
            client.get(reply_path + suffix)
        client.get(reply_path, headers=WEBSOCKET_HANDSHAKE_HEADERS)
        client.get("/health")

    log_text = log_path.read_text()
    assert "GET /reply/{token} 200" in log_text
    assert find_private_values(log_text, reply_path) == []


def test_database_error_is_logged_without_the_row(client, reply_path, failing_inserts, caplog):
    assert post_inquiry(client).status_code == 500

    assert "IntegrityError" in caplog.text
    assert find_private_values(caplog.text, reply_path) == []


def test_mail_error_is_logged_without_the_message(deliver_mails, reply_path, caplog):
    with caplog.at_level(logging.WARNING):
        deliver_mails(FailingMailSender())

    assert "ConnectionError" in caplog.text
    assert find_private_values(caplog.text, reply_path) == []
