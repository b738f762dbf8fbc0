import logging
from datetime import datetime
from uuid import UUID

from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.database import Database, run_after_commit
from topset.core.settings import Settings
from topset.mail.gateway import Mail, MailDeliveryError, Mailer
from topset.password_codes.codes import generate_code, hash_code
from topset.password_codes.models import PasswordCode
from topset.password_codes.purposes import INVITATION, PASSWORD_RESET
from topset.password_codes.rendering import render_code_mail
from topset.users.models import User
from topset.users.service import find_user_for_update

logger = logging.getLogger(__name__)


class CodeIssuer:
    def __init__(self, database: Database, mailer: Mailer, settings: Settings) -> None:
        self._database = database
        self._mailer = mailer
        self._settings = settings

    async def issue_code(self, session: AsyncSession, user: User, now: datetime) -> None:
        """Replace the code of `user`, whose row the caller has locked, and mail it after the commit."""
        purpose = INVITATION if user.password_hash is None else PASSWORD_RESET
        code = generate_code()
        record = PasswordCode(user_id=user.id, code_hash=hash_code(code), expires_at=now + purpose.lifetime)
        await revoke_code(session, user.id)
        session.add(record)
        mail = render_code_mail(user, code, purpose, self._settings)
        run_after_commit(session, lambda: self._deliver_mail(mail, record, now))

    async def issue_code_by_email(self, email: str, now: datetime) -> None:
        async with self._database.begin_transaction() as session:
            user = await find_user_for_update(session, User.email == email)
            if user and user.is_active:
                await self.issue_code(session, user, now)

    async def _deliver_mail(self, mail: Mail, record: PasswordCode, now: datetime) -> None:
        try:
            await self._mailer.send_mail(mail)
        except MailDeliveryError as error:
            logger.error("Mail to user %s was not sent: %s", record.user_id, error)
            return
        async with self._database.begin_transaction() as session:
            await session.exec(update(PasswordCode).filter_by(code_hash=record.code_hash).values(sent_at=now))


async def revoke_code(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(PasswordCode).filter_by(user_id=user_id))
