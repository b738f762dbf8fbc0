from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Return once the mail server has accepted `mail`, or raise MailDeliveryError."""
