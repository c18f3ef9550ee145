from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from raumfolio_server.dependencies import SessionFactory
from raumfolio_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session_factory: SessionFactory) -> HealthResponse:
    """Answer 200 if the database is reachable, otherwise 503."""
    with session_factory.begin() as session:
        session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
