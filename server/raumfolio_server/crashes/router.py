from fastapi import APIRouter

from raumfolio_server.crashes import service
from raumfolio_server.crashes.schemas import CrashReportRequest
from raumfolio_server.dependencies import AppSettings, ClientAddress, SessionFactory
from raumfolio_server.rate_limits.service import enforce_hourly_limits

router = APIRouter(tags=["crashes"])


@router.post("/crash", status_code=204)
def create_crash_report(
    body: CrashReportRequest,
    client_address: ClientAddress,
    settings: AppSettings,
    session_factory: SessionFactory,
) -> None:
    """Store an anonymous crash report. X-Device-Id is not read."""
    with session_factory.begin() as session:
        enforce_hourly_limits(
            session, {f"crashes:address:{client_address}": settings.hourly_crashes_per_address}
        )
        service.create_crash_report(session, request=body)
