from datetime import UTC, date, datetime
from uuid import uuid4

import bcrypt

from topset.memberships.models import Membership, MembershipStatus
from topset.users.models import Role, User

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(4)).decode()
MEMBERSHIP_DEFAULTS = {"plan_name": "Monthly", "start_date": date(2020, 1, 1), "status": MembershipStatus.ACTIVE}


async def create_user(database, role=Role.MEMBER, membership=None, **overrides):
    """Insert a user who can sign in with PASSWORD. A member gets an active membership, updated by `membership`."""
    defaults = {
        "name": f"Test {role}",
        "email": f"{role}-{uuid4().hex[:12]}@example.com",
        "password_hash": PASSWORD_HASH,
        "created_at": datetime.now(UTC),
    }
    user = User(role=role, **(defaults | overrides))
    async with database.begin_transaction() as session:
        session.add(user)
        await session.flush()
        if role is Role.MEMBER:
            session.add(Membership(member_id=user.id, **(MEMBERSHIP_DEFAULTS | (membership or {}))))
    return user


async def update_user(database, user, **changes):
    async with database.begin_transaction() as session:
        (await session.get_one(User, user.id)).sqlmodel_update(changes)
