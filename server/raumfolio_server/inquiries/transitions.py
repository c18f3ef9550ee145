"""The status state machine, shared by the API, the reply page and the CLI."""

from datetime import datetime

from raumfolio_server.database import get_current_time
from raumfolio_server.errors import ConflictError
from raumfolio_server.inquiries.models import DeclineReason, Inquiry, InquiryStatus, StatusRecord

NEXT_STATUSES: dict[InquiryStatus, set[InquiryStatus]] = {
    InquiryStatus.SENT: {InquiryStatus.ACCEPTED, InquiryStatus.DECLINED},
    InquiryStatus.ACCEPTED: {InquiryStatus.SCHEDULED},
    InquiryStatus.SCHEDULED: {InquiryStatus.DONE},
    InquiryStatus.DONE: set(),
    InquiryStatus.DECLINED: set(),
}


def is_transition_allowed(current: InquiryStatus, target: InquiryStatus) -> bool:
    return target == current or target in NEXT_STATUSES[current]


def change_status(
    inquiry: Inquiry,
    *,
    status: InquiryStatus,
    message: str | None = None,
    appointment: datetime | None = None,
    decline_reason: DeclineReason = DeclineReason.DECLINED_BY_COMPANY,
) -> None:
    """Move inquiry to status, or raise ConflictError. The caller holds the row lock.

    Repeating the current status changes nothing, except that SCHEDULED replaces the appointment
    and the message. message=None keeps the previous message, and message="" removes it.
    """
    if not is_transition_allowed(inquiry.status, status):
        raise ConflictError(f"status={inquiry.status} cannot change to status={status}.")
    is_repeated = status == inquiry.status
    if is_repeated and status != InquiryStatus.SCHEDULED:
        return

    now = get_current_time()
    inquiry.updated_at = now
    if not is_repeated:
        inquiry.status = status
        record = StatusRecord(status=status, at=now.isoformat())
        inquiry.status_history = [*inquiry.status_history, record]
    if message is not None:
        inquiry.company_message = message or None
    if status == InquiryStatus.SCHEDULED:
        inquiry.appointment = appointment
    if status == InquiryStatus.DECLINED:
        inquiry.decline_reason = decline_reason
    if not NEXT_STATUSES[status]:
        inquiry.closed_at = now
