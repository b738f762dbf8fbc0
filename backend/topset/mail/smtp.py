import asyncio
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal, Self

import aiosmtplib
from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from topset.mail.gateway import Mail, MailDeliveryError

# Shorter than the app's request timeout, because a request that sends an invitation waits for the result.
DELIVERY_TIMEOUT_SECONDS = 10


class SmtpSettings(BaseSettings):
    """Each field is read from the environment variable SMTP_<FIELD>."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, sender_name: str) -> None:
        self._settings = settings
        self._sender_name = sender_name

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(mail),
                    recipients=[mail.recipient],
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"Delivery through {settings.host}:{settings.port} failed: {error!r}") from error

    def _build_message(self, mail: Mail) -> MIMEMultipart:
        # In Python 3.11, EmailMessage splits a non-ASCII sender name at a comma into two addresses.
        message = MIMEMultipart("alternative")
        message["From"] = formataddr((self._sender_name, self._settings.sender))
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.sender.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.attach(MIMEText(mail.text, "plain", "utf-8"))
        message.attach(MIMEText(mail.html, "html", "utf-8"))
        return message
