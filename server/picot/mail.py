"""Outgoing plain-text mail."""

import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from picot.errors import ApiError, ErrorReason
from picot.settings import SmtpSettings

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, so that the app receives `service_down`.
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str


class MailDeliveryError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.SERVICE_DOWN, "The mail server did not accept the message.")


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Raises `MailDeliveryError` if `message` was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: MailMessage) -> None:
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_mime_message(message),
                    hostname=self._settings.smtp_host,
                    port=self._settings.smtp_port,
                    username=self._settings.smtp_username,
                    password=self._settings.smtp_password.get_secret_value(),
                    use_tls=self._settings.smtp_security == "tls",
                    start_tls=self._settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # SMTP replies quote the recipient, so only the exception type is logged.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailDeliveryError from error

    def _build_mime_message(self, message: MailMessage) -> EmailMessage:
        mime_message = EmailMessage()
        mime_message["From"] = self._settings.smtp_sender
        mime_message["To"] = message.to
        mime_message["Subject"] = message.subject
        mime_message["Date"] = formatdate()
        mime_message["Message-ID"] = make_msgid(domain=mime_message["From"].addresses[0].domain)
        mime_message.set_content(message.text, cte="quoted-printable")
        return mime_message
