from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.users.models import User


async def find_user(session: AsyncSession, *conditions: ColumnElement[bool] | bool) -> User | None:
    return (await session.exec(select(User).where(*conditions))).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize writes to one user's data until the transaction ends. FOR NO KEY UPDATE blocks no foreign key check."""
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def find_user_for_update(session: AsyncSession, *conditions: ColumnElement[bool] | bool) -> User | None:
    """Take the lock of `lock_user` on the user who matches `conditions`, and return their current row."""
    statement = select(User).where(*conditions).with_for_update(key_share=True)
    return (await session.exec(statement.execution_options(populate_existing=True))).first()
