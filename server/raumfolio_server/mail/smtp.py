import asyncio
from email.message import Message
from typing import cast

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from pydantic import NameEmail

from raumfolio_server.mail.message import MailMessage
from raumfolio_server.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 30


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._config = ConnectionConfig(
            MAIL_SERVER=settings.host,
            MAIL_PORT=settings.port,
            MAIL_STARTTLS=settings.security == "starttls",
            MAIL_SSL_TLS=settings.security == "tls",
            USE_CREDENTIALS=bool(settings.username),
            MAIL_USERNAME=settings.username,
            MAIL_PASSWORD=settings.password,
            MAIL_FROM=settings.from_address,
            MAIL_FROM_NAME="Raumfolio",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )

    def send_message(self, message: MailMessage) -> None:
        asyncio.run(self._submit_message(message))

    async def _submit_message(self, message: MailMessage) -> None:
        mime_message = await FastMail(self._config).get_message(
            MessageSchema(
                recipients=[NameEmail(name="", email=message.recipient)],
                subject=message.subject,
                body=message.text_body,
                subtype=MessageType.plain,
                alternative_body=message.html_body,
                multipart_subtype=MultipartSubtypeEnum.alternative,
            )
        )
        # FastMail.send_message also raises if only QUIT fails, and a retry would then
        # deliver the mail again.
        is_accepted = False
        try:
            async with Connection(self._config) as connection:
                await connection.session.send_message(cast(Message, mime_message))
                is_accepted = True
        except SMTPException:
            if not is_accepted:
                raise
