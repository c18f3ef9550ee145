"""Replaces SMTP: stores each mail as a file and shows it at /dev/mailbox."""

import re
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from raumfolio_server.database import get_current_time
from raumfolio_server.errors import NotFoundError
from raumfolio_server.mail.message import MailMessage
from raumfolio_server.schemas import ApiModel


class MailboxEntry(ApiModel):
    id: UUID
    received_at: datetime
    recipient: str
    subject: str
    text_body: str
    html_body: str
    reply_path: str


class Mailbox:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    def send_message(self, message: MailMessage) -> None:
        entry = MailboxEntry(
            # Not message.id: a mail that is sent twice must appear twice.
            id=uuid4(),
            recipient=message.recipient,
            subject=message.subject,
            text_body=message.text_body,
            html_body=message.html_body,
            received_at=get_current_time(),
            reply_path=re.findall(r"/reply/\w+", message.text_body)[-1],
        )
        # Renamed after writing, so that list_entries never reads a partial file.
        temporary_path = self._directory / f"{entry.id}.tmp"
        temporary_path.write_text(entry.model_dump_json(), encoding="utf-8")
        temporary_path.rename(temporary_path.with_suffix(".json"))

    def list_entries(self) -> list[MailboxEntry]:
        """Return all mails, newest first."""
        paths = self._directory.glob("*.json")
        entries = [MailboxEntry.model_validate_json(path.read_bytes()) for path in paths]
        return sorted(entries, key=lambda entry: entry.received_at, reverse=True)


def create_mailbox_router(mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/dev/mailbox", include_in_schema=False)
    templates = Environment(loader=PackageLoader("dev"), autoescape=True)

    @router.get("", response_class=HTMLResponse)
    def get_mailbox_page() -> str:
        return templates.get_template("mailbox.html").render(entries=mailbox.list_entries())

    @router.get("/messages")
    def list_messages() -> list[MailboxEntry]:
        return mailbox.list_entries()

    @router.get("/messages/{entry_id}", response_class=HTMLResponse)
    def get_message_body(entry_id: UUID) -> str:
        for entry in mailbox.list_entries():
            if entry.id == entry_id:
                return entry.html_body
        raise NotFoundError(f"Mail entry_id={entry_id} was not found.")

    return router
