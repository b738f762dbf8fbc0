import asyncio
import json
import unicodedata
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from topset.auth.passwords import hash_password
from topset.core.settings import Settings
from topset.memberships.models import Membership, MembershipStatus
from topset.users.models import Role, User

LOGINS = json.loads((Path(__file__).parent.parent / "logins.json").read_text())


class SeedMember(NamedTuple):
    name: str
    plan_name: str
    start_day_offset: int
    end_day_offset: int | None
    status: MembershipStatus = MembershipStatus.ACTIVE


MEMBER = SeedMember("Maya Okafor", "Unlimited annual", -250, 115)
NEW_MEMBER = SeedMember("Noah Bennett", "Monthly", 0, None)
CLIENTS = [
    SeedMember("Tomás Ferreira", "Unlimited annual", -310, 55),
    SeedMember("Priya Nair", "Monthly", -190, None),
    SeedMember("Lukas Brandt", "Unlimited annual", -120, 245),
    SeedMember("Amara Diallo", "Student", -140, 40),
    SeedMember("Chloé Martin", "Monthly", -420, None),
    SeedMember("Daniel Kim", "Off-peak", -95, None),
    SeedMember("Hannah Weiss", "Unlimited annual", -359, 6),
    SeedMember("Omar Haddad", "Monthly", -230, None),
    SeedMember("Sofia Rossi", "Unlimited annual", -160, 205),
    SeedMember("Erik Nyström", "Monthly", -510, None, MembershipStatus.FROZEN),
    SeedMember("Grace Mensah", "Student", -100, 80),
    SeedMember("Viktor Novak", "Off-peak", -275, None),
]
OTHER_COACH_CLIENTS = [
    SeedMember("Aiko Tanaka", "Unlimited annual", -80, 285),
    SeedMember("Ben Carter", "Monthly", -45, None),
    SeedMember("Leila Farouk", "Unlimited annual", -200, 165),
    SeedMember("Mateo Álvarez", "Student", -178, 2),
    SeedMember("Zoë Jansen", "Monthly", -330, None),
]
MEMBERS_WITHOUT_COACH = [
    SeedMember("Anna Kowalska", "Unlimited annual", -385, -20, MembershipStatus.EXPIRED),
    SeedMember("Felix Müller", "Off-peak", -60, None),
    SeedMember("Isla O'Connor", "Monthly", -290, -50, MembershipStatus.CANCELLED),
    SeedMember("Kwame Boateng", "Unlimited annual", -15, 350),
    SeedMember("Mei Lin Chen", "Monthly", -130, None, MembershipStatus.FROZEN),
    SeedMember("Rafael Costa", "Student", -183, -3),
    SeedMember("Alexandra Papadopoulou-Whitfield", "Unlimited annual", -70, 295),
    SeedMember("Yusuf Demir", "Monthly", -8, None),
]


def build_user(name: str, role: Role, created_at: datetime) -> User:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    local_part = ascii_name.lower().replace(" ", ".").replace("'", "")
    return User(role=role, name=name, email=f"{local_part}@example.com", created_at=created_at)


async def insert_member(session: AsyncSession, seed: SeedMember, coach: User | None, now: datetime) -> User:
    member = build_user(seed.name, Role.MEMBER, now + timedelta(days=seed.start_day_offset))
    member.coach_id = coach.id if coach else None
    session.add(member)
    await session.flush()
    session.add(
        Membership(
            member_id=member.id,
            plan_name=seed.plan_name,
            start_date=member.created_at.date(),
            end_date=None if seed.end_day_offset is None else now.date() + timedelta(days=seed.end_day_offset),
            status=seed.status,
        )
    )
    return member


async def assign_login(user: User, login_name: str, settings: Settings) -> None:
    user.email = LOGINS[login_name]["email"]
    user.password_hash = await hash_password(LOGINS[login_name]["password"], settings)


async def seed_accounts(session: AsyncSession, settings: Settings) -> SeedClub:
    now = datetime.now(settings.club_time_zone)
    opened_at = now - timedelta(days=600)
    coach = build_user("Jonas Lind", Role.COACH, opened_at)
    other_coach = build_user("Elena Petrova", Role.COACH, opened_at)
    staff = build_user("Sam Whitaker", Role.STAFF, opened_at)
    session.add_all([coach, other_coach, staff])
    await session.flush()

    member = await insert_member(session, MEMBER, coach, now)
    member.phone = "+44 7700 900142"
    member.birth_date = date(1994, 3, 18)
    member.emergency_contact = "Chidi Okafor, +44 7700 900871"
    new_member = await insert_member(session, NEW_MEMBER, None, now)
    clients = [await insert_member(session, seed, coach, now) for seed in CLIENTS]
    for seed in OTHER_COACH_CLIENTS:
        await insert_member(session, seed, other_coach, now)
    for seed in MEMBERS_WITHOUT_COACH:
        await insert_member(session, seed, None, now)

    users_by_login = {
        "member": member,
        "newMember": new_member,
        "coach": coach,
        "otherCoach": other_coach,
        "staff": staff,
    }
    await asyncio.gather(*(assign_login(user, name, settings) for name, user in users_by_login.items()))
    return SeedClub(now, member, new_member, coach, other_coach, staff, clients)
