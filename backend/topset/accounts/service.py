from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.errors import LastStaffAccountError
from topset.auth.token_families import revoke_user_tokens
from topset.chat.reassignment import publish_reassignment
from topset.core.errors import FieldError, InvalidInputError, NotFoundError
from topset.core.gateways import Gateways
from topset.password_codes.issuing import revoke_code
from topset.users.models import Role, User
from topset.users.service import find_user_for_update


async def get_user_for_update(session: AsyncSession, user_id: UUID) -> User:
    user = await find_user_for_update(session, User.id == user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user


async def assign_coach(session: AsyncSession, gateways: Gateways, member_id: UUID, coach_id: UUID | None) -> None:
    """The only writer of `User.coach_id`. A `coach_id` of None clears the assignment."""
    if coach_id is not None:
        # Locking the coach first excludes a concurrent deactivation, which takes its locks in the same order.
        coach = await find_user_for_update(session, User.id == coach_id, User.role == Role.COACH)
        if coach is None or not coach.is_active:
            message = f"coachId must identify an active coach, got {coach_id}"
            raise InvalidInputError(FieldError(field="coachId", code="coach_unavailable", message=message))
    member = await find_user_for_update(session, User.id == member_id, User.role == Role.MEMBER)
    if member is None:
        raise NotFoundError(f"Member {member_id} does not exist")
    member.coach_id = coach_id
    await publish_reassignment(session, gateways, member_id, coach_id)


async def lock_active_staff(session: AsyncSession) -> list[UUID]:
    """Lock the staff accounts that can sign in, and return their ids. A pending invitation may never be accepted."""
    statement = select(User.id).filter_by(role=Role.STAFF, is_active=True).where(col(User.password_hash).is_not(None))
    return list(await session.exec(statement.order_by(col(User.id)).with_for_update(key_share=True)))


async def deactivate_account(session: AsyncSession, gateways: Gateways, user_id: UUID) -> None:
    # The locks serialize deactivations, so two staff users cannot deactivate each other concurrently.
    if await lock_active_staff(session) == [user_id]:
        raise LastStaffAccountError(f"User {user_id} is the last active staff account")
    user = await get_user_for_update(session, user_id)
    # A deactivated coach cannot answer, so their clients return to having no coach.
    for client_id in (await session.exec(select(User.id).filter_by(coach_id=user_id))).all():
        await assign_coach(session, gateways, client_id, None)
    user.is_active = False
    await revoke_user_tokens(session, gateways.sockets, user)
    await revoke_code(session, user_id)


async def reactivate_account(session: AsyncSession, user_id: UUID) -> None:
    user = await get_user_for_update(session, user_id)
    user.is_active = True
