from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from raumfolio_server.crashes.models import CrashReport
from raumfolio_server.crashes.schemas import CrashReportRequest


def create_crash_report(session: Session, *, request: CrashReportRequest) -> None:
    session.add(CrashReport(**request.model_dump()))


def list_crash_reports(session: Session, *, limit: int) -> Sequence[CrashReport]:
    query = select(CrashReport).order_by(CrashReport.created_at.desc()).limit(limit)
    return session.scalars(query).all()
