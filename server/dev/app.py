from functools import partial
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl
from sqlalchemy.orm import sessionmaker

from dev.job_queue import InProcessJobQueue
from dev.mailbox import Mailbox, create_mailbox_router
from raumfolio_server.app import create_app
from raumfolio_server.companies.csv_import import import_companies
from raumfolio_server.database import create_database_engine
from raumfolio_server.mail.delivery import send_due_mails
from raumfolio_server.settings import Settings

SAMPLE_COMPANIES_PATH = Path(__file__).parent / "sample-companies.csv"


def create_dev_app(*, database_url: str, data_directory: Path, public_url: str) -> FastAPI:
    """Return the real app with sample companies, a mailbox page and an in-process job queue."""
    settings = Settings(
        database_url=database_url,
        public_url=HttpUrl(public_url),
        photo_directory=data_directory / "photos",
    )
    session_factory = sessionmaker(create_database_engine(settings))
    with session_factory.begin() as session:
        import_companies(session, csv_text=SAMPLE_COMPANIES_PATH.read_text(encoding="utf-8"))

    mailbox = Mailbox(data_directory / "mailbox")
    job_queue = InProcessJobQueue(
        partial(send_due_mails, session_factory, mail_sender=mailbox, settings=settings),
        settings.mail_poll_interval_seconds,
    )
    app = create_app(settings=settings, session_factory=session_factory, job_queue=job_queue)
    app.include_router(create_mailbox_router(mailbox))
    # Metro serves the browser preview from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|[0-9.]+):8081",
        allow_methods=["GET", "POST"],
        allow_headers=["X-Device-Id"],
        expose_headers=["Retry-After"],
    )
    return app
