"""Entry point of the worker and the scheduler: celery -A raumfolio_server.worker worker|beat"""

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.orm import sessionmaker

from raumfolio_server.database import create_database_engine
from raumfolio_server.jobs import retention
from raumfolio_server.jobs.celery_queue import SEND_DUE_MAILS_TASK
from raumfolio_server.logs import log_job_error
from raumfolio_server.mail import delivery
from raumfolio_server.mail.smtp import SmtpMailSender
from raumfolio_server.settings import BrokerSettings, Settings, SmtpSettings

settings = Settings()
session_factory = sessionmaker(create_database_engine(settings))
mail_sender = SmtpMailSender(SmtpSettings())

app = Celery("raumfolio", broker=BrokerSettings().redis_url)
app.conf.update(
    broker_connection_max_retries=None,
    broker_transport_options={"socket_timeout": 30, "socket_connect_timeout": 5},
)


@app.task(name=SEND_DUE_MAILS_TASK)
def send_due_mails() -> None:
    with log_job_error(send_due_mails.name):
        delivery.send_due_mails(session_factory, mail_sender=mail_sender, settings=settings)


@app.task(name="delete_expired_data")
def delete_expired_data() -> None:
    with log_job_error(delete_expired_data.name):
        retention.delete_expired_data(session_factory, photo_directory=settings.photo_directory)


app.conf.beat_schedule = {
    "mail": {"task": send_due_mails.name, "schedule": settings.mail_poll_interval_seconds},
    "retention": {"task": delete_expired_data.name, "schedule": crontab(minute="15")},
}
