from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from sqlalchemy.orm import Session, sessionmaker

from raumfolio_server.body_limit import BodyLimitMiddleware
from raumfolio_server.companies.router import router as companies_router
from raumfolio_server.crashes.router import router as crashes_router
from raumfolio_server.errors import ErrorResponse, register_error_handlers
from raumfolio_server.health import router as health_router
from raumfolio_server.inquiries.router import router as inquiries_router
from raumfolio_server.jobs.queue import JobQueue
from raumfolio_server.logs import RequestLogMiddleware
from raumfolio_server.photos.router import router as photos_router
from raumfolio_server.rate_limits.middleware import RequestRateLimitMiddleware
from raumfolio_server.replies.middleware import ReplyErrorPageMiddleware
from raumfolio_server.replies.router import router as replies_router
from raumfolio_server.settings import Settings


def build_api() -> FastAPI:
    """Return the routes and middleware without their resources, which is all OpenAPI needs."""
    app = FastAPI(
        title="Raumfolio",
        version=version("raumfolio-server"),
        # The interactive documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {
                "model": ErrorResponse,
                "description": "The request was refused. Retry only a 429, after Retry-After.",
            },
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestRateLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ReplyErrorPageMiddleware)
    app.include_router(health_router)
    app.include_router(companies_router)
    app.include_router(inquiries_router)
    app.include_router(photos_router)
    app.include_router(crashes_router)
    app.include_router(replies_router)
    app.mount("/static", StaticFiles(packages=[("raumfolio_server", "static")]))
    return app


def create_app(
    *, settings: Settings, session_factory: sessionmaker[Session], job_queue: JobQueue
) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.job_queue = job_queue
    return app
