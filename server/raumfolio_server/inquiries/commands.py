from datetime import datetime
from uuid import UUID

import click

from raumfolio_server.console import open_session, print_table
from raumfolio_server.inquiries import service
from raumfolio_server.inquiries.models import Inquiry, InquiryStatus
from raumfolio_server.inquiries.transitions import change_status

STATUS_CHOICE = click.Choice(InquiryStatus, case_sensitive=False)


@click.group("inquiries")
def inquiries_group() -> None:
    """Inspect inquiries, and answer on behalf of a company."""


@inquiries_group.command("list")
@click.option("--status", type=STATUS_CHOICE)
@click.option("--limit", type=click.IntRange(min=1), default=50, show_default=True)
def list_inquiries(status: InquiryStatus | None, limit: int) -> None:
    """List inquiries, most recently changed first, without contact details."""
    with open_session() as session:
        print_table(
            ["ID", "CHANGED", "STATUS", "TRADE", "URGENCY", "POSTAL CODE", "COMPANY", "MAIL"],
            [
                [
                    inquiry.id,
                    inquiry.updated_at,
                    inquiry.status,
                    inquiry.trade_category,
                    inquiry.urgency,
                    inquiry.postal_code,
                    inquiry.company.name if inquiry.company else None,
                    _format_pending_mail(inquiry),
                ]
                for inquiry in service.list_inquiries(session, status=status, limit=limit)
            ],
        )


def _format_pending_mail(inquiry: Inquiry) -> str | None:
    if inquiry.pending_mail is None:
        return None
    return f"pending (failures: {inquiry.pending_mail.failure_count})"


@inquiries_group.command("set-status")
@click.argument("remote_id", type=click.UUID)
@click.argument("status", type=STATUS_CHOICE)
@click.option(
    "--appointment",
    type=click.DateTime(["%Y-%m-%d %H:%M", "%Y-%m-%dT%H:%M"]),
    help="Local date and time at the site. Required for scheduled.",
)
@click.option("--message", help="Shown in the app as the company's message.")
def set_inquiry_status(
    remote_id: UUID, status: InquiryStatus, appointment: datetime | None, message: str | None
) -> None:
    """Change a status. The transitions are those of the reply page."""
    if (status == InquiryStatus.SCHEDULED) != (appointment is not None):
        raise click.UsageError("--appointment is required for scheduled, and invalid otherwise.")
    with open_session() as session:
        inquiry = service.lock_inquiry(session, remote_id=remote_id)
        change_status(inquiry, status=status, message=message, appointment=appointment)
    click.echo(f"Inquiry {remote_id} is {status}.")
