"""Invite a staff account, such as the club's first. Repeating the command resends a pending invitation."""

import argparse
import asyncio
from contextlib import aclosing

from pydantic import ValidationError

from topset.accounts.errors import AccountConflictError
from topset.accounts.invitations import invite_user, resend_invitation
from topset.accounts.schemas import AccountInput
from topset.core.clock import SystemClock
from topset.core.database import Database
from topset.core.settings import Settings
from topset.mail.gateway import Mailer
from topset.mail.smtp import SmtpMailer, SmtpSettings
from topset.password_codes.issuing import CodeIssuer
from topset.password_codes.models import PasswordCode
from topset.users.models import Role, User
from topset.users.service import find_user_for_update


async def invite_staff(account: AccountInput, settings: Settings, mailer: Mailer) -> bool:
    """Return whether the mail server accepted the invitation."""
    now = SystemClock().get_time()
    async with aclosing(Database(settings.database_url)) as database:
        issuer = CodeIssuer(database, mailer, settings)
        async with database.begin_transaction() as session:
            user = await find_user_for_update(session, User.email == account.email, User.role == Role.STAFF)
            if user is None:
                user = await invite_user(session, issuer, account, now)
            else:
                await resend_invitation(session, issuer, user, now)
        async with database.begin_transaction() as session:
            return (await session.get_one(PasswordCode, user.id)).sent_at is not None


def parse_arguments() -> AccountInput:
    parser = argparse.ArgumentParser(prog="python -m topset.accounts.invite_staff", description=__doc__)
    parser.add_argument("--name", required=True)
    parser.add_argument("--email", required=True)
    try:
        return AccountInput(role=Role.STAFF, **vars(parser.parse_args()))
    except ValidationError as error:
        parser.error("; ".join(f"--{details['loc'][0]}: {details['msg']}" for details in error.errors()))


def main() -> None:
    account = parse_arguments()
    settings = Settings()
    try:
        is_sent = asyncio.run(invite_staff(account, settings, SmtpMailer(SmtpSettings(), settings.club_name)))
    except AccountConflictError as error:
        raise SystemExit(f"Cannot invite {account.email}: {error}") from None
    if not is_sent:
        raise SystemExit("The invitation was not sent. Check the SMTP_* settings and repeat the command.")
    print(f"Invitation sent to {account.email}")


if __name__ == "__main__":
    main()
