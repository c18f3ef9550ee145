import logging

from celery import Celery
from kombu.exceptions import OperationalError

from raumfolio_server.settings import BrokerSettings

SEND_DUE_MAILS_TASK = "send_due_mails"

logger = logging.getLogger(__name__)


class CeleryJobQueue:
    def __init__(self, settings: BrokerSettings) -> None:
        self._celery = Celery(broker=settings.redis_url)
        # With Celery's defaults, publishing to an unresponsive broker blocks indefinitely.
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "socket_timeout": 1,
                "socket_connect_timeout": 1,
                "max_retries": 0,
            },
        )

    def enqueue_mail_delivery(self) -> None:
        try:
            self._celery.send_task(SEND_DUE_MAILS_TASK)
        except OperationalError:
            logger.warning("The broker is unreachable; pending mail waits for the next poll.")
