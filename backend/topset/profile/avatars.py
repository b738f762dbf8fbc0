from typing import BinaryIO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import AccessDeniedError, NotFoundError
from topset.core.settings import Settings
from topset.images.service import delete_image, store_image
from topset.users.models import Role, User
from topset.users.service import lock_user


def build_avatar_url(user_id: UUID, image_id: UUID) -> str:
    """Each upload gets a new URL, so a cached copy is never stale."""
    return f"/users/{user_id}/avatars/{image_id}"


def parse_image_id(avatar_url: str) -> UUID:
    return UUID(avatar_url.rpartition("/")[2])


async def remove_avatar(session: AsyncSession, settings: Settings, user: User) -> None:
    # Re-read under the lock, so that concurrent uploads each delete the image that they replace.
    await lock_user(session, user.id)
    await session.refresh(user, ["avatar_url"])
    if user.avatar_url:
        delete_image(session, settings, parse_image_id(user.avatar_url))
    user.avatar_url = None


async def replace_avatar(session: AsyncSession, settings: Settings, user: User, file: BinaryIO) -> None:
    image = await store_image(session, settings, file)
    await remove_avatar(session, settings, user)
    user.avatar_url = build_avatar_url(user.id, image.id)


def can_view_avatar(viewer: User, owner: User) -> bool:
    return viewer.role is Role.STAFF or viewer.id in (owner.id, owner.coach_id) or viewer.coach_id == owner.id


async def require_avatar_access(session: AsyncSession, viewer: User, owner_id: UUID, image_id: UUID) -> None:
    owner = await session.get(User, owner_id)
    if owner is None or not can_view_avatar(viewer, owner):
        raise AccessDeniedError(f"User {viewer.id} may not view the avatar of user {owner_id}")
    if owner.avatar_url != build_avatar_url(owner_id, image_id):
        raise NotFoundError(f"Image {image_id} is not the avatar of user {owner_id}")
