"""Production entry point of the HTTP server: uvicorn raumfolio_server.main:app"""

from sqlalchemy.orm import sessionmaker

from raumfolio_server.app import create_app
from raumfolio_server.database import create_database_engine
from raumfolio_server.jobs.celery_queue import CeleryJobQueue
from raumfolio_server.logs import configure_logging
from raumfolio_server.settings import BrokerSettings, Settings

configure_logging()
settings = Settings()
app = create_app(
    settings=settings,
    session_factory=sessionmaker(create_database_engine(settings)),
    job_queue=CeleryJobQueue(BrokerSettings()),
)
