"""Typed aliases for route parameters. The getters are async so that they occupy no thread."""

from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Header, Path, Request
from sqlalchemy.orm import Session, sessionmaker

from raumfolio_server.jobs.queue import JobQueue
from raumfolio_server.rate_limits.addresses import normalize_client_address
from raumfolio_server.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    return cast(sessionmaker[Session], request.app.state.session_factory)


async def get_job_queue(request: Request) -> JobQueue:
    return cast(JobQueue, request.app.state.job_queue)


async def get_client_address(request: Request) -> str:
    return normalize_client_address(request.client.host) if request.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
# Routes open the transaction themselves: a yielded session would commit after the response.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
AppJobQueue = Annotated[JobQueue, Depends(get_job_queue)]
ClientAddress = Annotated[str, Depends(get_client_address)]
DeviceId = Annotated[UUID, Header(alias="X-Device-Id")]
RemoteId = Annotated[UUID, Path(alias="remoteId")]
