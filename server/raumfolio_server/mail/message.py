from dataclasses import dataclass
from typing import Protocol
from urllib.parse import urljoin
from uuid import UUID

from raumfolio_server.companies.models import Company
from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.localization import load_texts, render_template
from raumfolio_server.replies.service import get_reply_path


@dataclass(frozen=True)
class MailMessage:
    # The same for every attempt, so that the recipient's mail system can discard a duplicate.
    id: UUID
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailSender(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Return if message was accepted for delivery, and raise otherwise."""


def build_inquiry_message(inquiry: Inquiry, *, company: Company, public_url: str) -> MailMessage:
    texts = load_texts(company.language)
    # fastapi-mail does not validate headers, so the subject contains no user input.
    subject = texts["subjects"][inquiry.urgency].format(
        trade=texts["trades"][inquiry.trade_category], reference=inquiry.reference
    )
    context = {"inquiry": inquiry, "reply_url": urljoin(public_url, get_reply_path(inquiry))}
    return MailMessage(
        id=inquiry.id,
        recipient=company.email,
        subject=subject,
        text_body=render_template("mail/inquiry.txt", company.language, **context),
        html_body=render_template("mail/inquiry.html", company.language, **context),
    )
