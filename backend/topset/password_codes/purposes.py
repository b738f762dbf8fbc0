from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class CodePurpose:
    template_name: str
    subject: str
    lifetime: timedelta
    lifetime_text: str


INVITATION = CodePurpose("invitation", "Your invitation to {club_name}", timedelta(days=7), "7 days")
PASSWORD_RESET = CodePurpose("password_reset", "Reset your {club_name} password", timedelta(hours=1), "1 hour")
