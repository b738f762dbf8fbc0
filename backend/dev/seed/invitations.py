import secrets
from datetime import timedelta

from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.accounts import SeedMember, insert_member
from dev.seed.club import SeedClub
from topset.auth.passwords import hash_password
from topset.core.settings import Settings
from topset.password_codes.codes import generate_code, hash_code
from topset.password_codes.models import PasswordCode
from topset.password_codes.purposes import INVITATION
from topset.users.models import User

INVITED_MEMBERS = [SeedMember("Bea Conti", "Monthly", -2, None), SeedMember("Ines Petit", "Student", -12, 170)]
MEMBER_WITH_UNSENT_INVITATION = SeedMember("Dario Marsh", "Off-peak", -1, None)


async def seed_invitations(session: AsyncSession, club: SeedClub, settings: Settings) -> None:
    """Mark the existing members as joined, with a password that nobody knows, then add pending invitations."""
    password_hash = await hash_password(secrets.token_urlsafe(), settings)
    await session.exec(update(User).filter_by(password_hash=None).values(password_hash=password_hash))

    await insert_member(session, MEMBER_WITH_UNSENT_INVITATION, None, club.now)
    for seed in INVITED_MEMBERS:
        member = await insert_member(session, seed, None, club.now)
        sent_at = club.now + timedelta(days=seed.start_day_offset)
        code_hash = hash_code(generate_code())
        session.add(
            PasswordCode(
                user_id=member.id, code_hash=code_hash, sent_at=sent_at, expires_at=sent_at + INVITATION.lifetime
            )
        )
