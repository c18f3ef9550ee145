import logging

from sqlalchemy.orm import Session, sessionmaker

from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.logs import format_redacted_error
from raumfolio_server.mail import outbox
from raumfolio_server.mail.message import MailSender, build_inquiry_message
from raumfolio_server.settings import Settings

# Bounds one run during an SMTP outage, when retries can become due faster than they fail.
MAX_ATTEMPTS_PER_RUN = 200

logger = logging.getLogger(__name__)


def send_due_mails(
    session_factory: sessionmaker[Session], *, mail_sender: MailSender, settings: Settings
) -> None:
    """Send each due mail in its own transaction. Any number of workers can run this at once."""
    for _ in range(MAX_ATTEMPTS_PER_RUN):
        with session_factory.begin() as session:
            pending_mail = outbox.lock_next_due_mail(session)
            if pending_mail is None:
                return
            inquiry = session.get_one(Inquiry, pending_mail.inquiry_id)
            try:
                _send_inquiry_mail(inquiry, mail_sender, str(settings.public_url))
            # Whatever the cause, one failing mail must not block the others.
            except Exception as error:
                logger.warning(
                    "Mail for inquiry_id=%s failed: %s", inquiry.id, format_redacted_error(error)
                )
                outbox.schedule_retry(
                    pending_mail, base_delay_seconds=settings.mail_poll_interval_seconds
                )
            else:
                session.delete(pending_mail)


def _send_inquiry_mail(inquiry: Inquiry, mail_sender: MailSender, public_url: str) -> None:
    """Mail the company, unless the operator closed inquiry while the mail was pending."""
    if inquiry.company is not None and inquiry.closed_at is None:
        message = build_inquiry_message(inquiry, company=inquiry.company, public_url=public_url)
        mail_sender.send_message(message)
