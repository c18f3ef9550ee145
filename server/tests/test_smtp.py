from datetime import timedelta
from uuid import uuid4

import pytest
from aiosmtplib import SMTPDataError

from dev.processes import LOOPBACK_HOST
from raumfolio_server.mail.message import MailMessage
from raumfolio_server.mail.smtp import SmtpMailSender
from raumfolio_server.settings import SmtpSettings

MESSAGE = MailMessage(
    id=uuid4(),
    recipient="buero@example.com",
    subject="Sanitär",
    text_body="Grüße",
    html_body="<p>Grüße</p>",
)


@pytest.fixture
def mail_sender(smtp_server):
    return SmtpMailSender(
        SmtpSettings(
            host=LOOPBACK_HOST,
            port=smtp_server.port,
            security="none",
            from_address="anfragen@example.com",
        )
    )


def test_message_arrives_with_its_headers(mail_sender, smtp_server):
    mail_sender.send_message(MESSAGE)

    [received] = smtp_server.messages
    assert received["From"] == "Raumfolio <anfragen@example.com>"
    assert received["To"] == "buero@example.com"
    assert received["Subject"] == "Sanitär"


def test_message_arrives_with_text_and_html_alternatives(mail_sender, smtp_server):
    mail_sender.send_message(MESSAGE)

    [received] = smtp_server.messages
    [alternatives] = received.iter_parts()
    assert alternatives.get_body("plain").get_content() == "Grüße"
    assert alternatives.get_body("html").get_content() == "<p>Grüße</p>"


def test_rejected_message_raises(mail_sender, smtp_server):
    smtp_server.data_reply = "451 Try again later"

    with pytest.raises(SMTPDataError):
        mail_sender.send_message(MESSAGE)


def test_failed_quit_after_acceptance_counts_as_sent(mail_sender, smtp_server):
    smtp_server.quit_reply = "421 Shutting down"

    mail_sender.send_message(MESSAGE)

    assert len(smtp_server.messages) == 1


def test_multipart_containers_declare_no_transfer_encoding(mail_sender, smtp_server):
    mail_sender.send_message(MESSAGE)

    [received] = smtp_server.messages
    containers = [part for part in received.walk() if part.is_multipart()]
    assert {part["Content-Transfer-Encoding"] for part in containers} == {None}


def test_retry_keeps_the_message_id(mail_sender, smtp_server, remote_id, clock, deliver_mails):
    smtp_server.data_reply = "451 Try again later"
    deliver_mails(mail_sender)

    clock.shift(timedelta(seconds=30))
    deliver_mails(mail_sender)

    message_ids = [message["Message-ID"] for message in smtp_server.messages]
    assert message_ids == [f"<{remote_id}@example.com>"] * 2
