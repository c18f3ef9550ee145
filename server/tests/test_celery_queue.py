import socket

from dev.processes import LOOPBACK_HOST
from raumfolio_server.jobs.celery_queue import CeleryJobQueue
from raumfolio_server.settings import BrokerSettings


def test_enqueue_returns_when_the_broker_does_not_respond(caplog):
    with socket.create_server((LOOPBACK_HOST, 0)) as unresponsive_socket:
        redis_url = f"redis://{LOOPBACK_HOST}:{unresponsive_socket.getsockname()[1]}"

        CeleryJobQueue(BrokerSettings(redis_url=redis_url)).enqueue_mail_delivery()

    assert "The broker is unreachable" in caplog.text
