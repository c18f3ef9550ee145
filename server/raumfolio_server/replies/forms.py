"""The reply form. Its fields stay strings, so that rejected input can be displayed again."""

from datetime import UTC, date, datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, BaseModel

from raumfolio_server.inquiries.models import Inquiry, InquiryStatus
from raumfolio_server.schemas import Storable

MAX_MESSAGE_LENGTH = 1000
MAX_SCHEDULING_PERIOD = timedelta(days=730)
DATE_FORMAT = "%Y-%m-%d"
TIME_FORMAT = "%H:%M"


def normalize_form_text(value: str) -> str:
    # Browsers submit a line break as CRLF, but count it as one character for maxlength.
    return value.replace("\r\n", "\n").strip()


FormText = Annotated[str, Storable, AfterValidator(normalize_form_text)]


class ReplyForm(BaseModel):
    status: InquiryStatus
    message: FormText = ""
    date: FormText = ""
    time: FormText = ""


def build_initial_form(inquiry: Inquiry) -> ReplyForm:
    form = ReplyForm(status=inquiry.status, message=inquiry.company_message or "")
    if inquiry.appointment is not None:
        form.date = inquiry.appointment.strftime(DATE_FORMAT)
        form.time = inquiry.appointment.strftime(TIME_FORMAT)
    return form


def get_date_range(inquiry: Inquiry) -> tuple[date, date]:
    """Return the first and last plausible appointment date, to catch a mistyped year."""
    created_date = inquiry.created_at.astimezone(UTC).date()
    # The site's local date can be one day behind UTC.
    return created_date - timedelta(days=1), created_date + MAX_SCHEDULING_PERIOD


def validate_form(form: ReplyForm, inquiry: Inquiry) -> dict[str, str]:
    """Return a key of the locale table "errors" for each invalid field."""
    errors = {}
    if len(form.message) > MAX_MESSAGE_LENGTH:
        errors["message"] = "message_too_long"
    if form.status == InquiryStatus.DECLINED and not form.message:
        errors["message"] = "reason_required"
    if form.status == InquiryStatus.SCHEDULED:
        min_date, max_date = get_date_range(inquiry)
        parsed_date = _parse_datetime(form.date, DATE_FORMAT)
        if parsed_date is None:
            errors["date"] = "date_required"
        elif not min_date <= parsed_date.date() <= max_date:
            errors["date"] = "date_out_of_range"
        if _parse_datetime(form.time, TIME_FORMAT) is None:
            errors["time"] = "time_required"
    return errors


def parse_appointment(form: ReplyForm) -> datetime | None:
    return _parse_datetime(f"{form.date} {form.time}", f"{DATE_FORMAT} {TIME_FORMAT}")


def _parse_datetime(value: str, format_string: str) -> datetime | None:
    try:
        return datetime.strptime(value, format_string)
    except ValueError:
        return None
