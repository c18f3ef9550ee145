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

    async def _build_mime_message(self, message: MailMessage) -> Message:
        schema = MessageSchema(
            recipients=[NameEmail(name="", email=message.recipient)],
            subject=message.subject,
            body=message.text_body,
            subtype=MessageType.plain,
            alternative_body=message.html_body,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        mime_message = cast(Message, await FastMail(self._config).get_message(schema))
        sender_domain = self._config.MAIL_FROM.rpartition("@")[2]
        mime_message.replace_header("Message-ID", f"<{message.id}@{sender_domain}>")
        # fastapi-mail declares its multipart containers as base64, which RFC 2045 forbids.
        for part in mime_message.walk():
            if part.is_multipart():
                del part["Content-Transfer-Encoding"]
        return mime_message

    async def _submit_message(self, message: MailMessage) -> None:
        mime_message = await self._build_mime_message(message)
        # FastMail.send_message also raises if only QUIT fails, and a retry would then
        # deliver the mail again.
        is_accepted = False
        try:
            async with Connection(self._config) as connection:
                await connection.session.send_message(mime_message)
                is_accepted = True
        except SMTPException:
            if not is_accepted:
                raise
