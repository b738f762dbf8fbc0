import logging
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.devices.context import ProviderContext
from topset.devices.encryption import decrypt_tokens
from topset.devices.errors import NotConnectedError, ProviderNotConfiguredError
from topset.devices.models import DeviceLink, LinkStatus
from topset.devices.schemas import DeviceLinkOutput
from topset.wearables.errors import GrantRejectedError, ProviderError
from topset.wearables.gateway import Provider, WearableGateway

logger = logging.getLogger(__name__)

INITIAL_RANGE = timedelta(days=30)
SYNC_OVERLAP = timedelta(days=7)


def get_sync_start(link: DeviceLink) -> datetime:
    if link.last_sync_at is None:
        return link.initial_range_start
    # Withings filters by modification time. The others filter by measurement time, so late uploads need an overlap.
    if link.provider is Provider.WITHINGS:
        return link.last_sync_at
    return max(link.last_sync_at - SYNC_OVERLAP, link.initial_range_start)


async def list_links(session: AsyncSession, member_id: UUID, wearables: WearableGateway) -> list[DeviceLinkOutput]:
    links = await session.exec(select(DeviceLink).filter_by(member_id=member_id))
    fields_by_provider = {
        link.provider: link.model_dump(exclude={"provider"}) | {"sync_since": get_sync_start(link)} for link in links
    }
    return [
        DeviceLinkOutput(
            provider=provider,
            is_configured=provider is Provider.HEALTH_STORE or provider in wearables.clients,
            **fields_by_provider.get(provider, {}),
        )
        for provider in Provider
    ]


async def find_link(
    session: AsyncSession, member_id: UUID, provider: Provider, *, for_update: bool
) -> DeviceLink | None:
    statement = select(DeviceLink).filter_by(member_id=member_id, provider=provider)
    return (await session.exec(statement.with_for_update() if for_update else statement)).first()


async def get_connected_link(
    session: AsyncSession, member_id: UUID, provider: Provider, *, for_update: bool
) -> DeviceLink:
    link = await find_link(session, member_id, provider, for_update=for_update)
    if link is None or link.status is LinkStatus.REVOKED:
        raise NotConnectedError(f"Provider {provider} is not connected")
    if link.status is LinkStatus.EXPIRED:
        raise GrantRejectedError(f"The link to {provider} has expired")
    return link


async def connect_link(
    session: AsyncSession, member_id: UUID, provider: Provider, now: datetime, encrypted_tokens: str | None = None
) -> None:
    """An expired link resumes at its last sync. A new or revoked link starts with `INITIAL_RANGE`."""
    link = await find_link(session, member_id, provider, for_update=True)
    changes: dict[str, Any] = {"status": LinkStatus.CONNECTED, "encrypted_tokens": encrypted_tokens}
    if link and link.status is not LinkStatus.REVOKED:
        link.sqlmodel_update(changes)
        return
    new_link = DeviceLink(member_id=member_id, provider=provider, initial_range_start=now - INITIAL_RANGE, **changes)
    await session.exec(
        insert(DeviceLink)
        .values(new_link.model_dump())
        .on_conflict_do_update(index_elements=["member_id", "provider"], set_=new_link.model_dump(exclude={"id"}))
    )


async def disconnect_link(context: ProviderContext, member_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        link = await find_link(session, member_id, context.provider, for_update=True)
        if link is None:
            return
        encrypted_tokens = link.encrypted_tokens
        link.sqlmodel_update({"status": LinkStatus.REVOKED, "encrypted_tokens": None})
    if encrypted_tokens:
        try:
            await context.get_client().revoke_tokens(decrypt_tokens(encrypted_tokens, context.settings))
        except (ProviderError, ProviderNotConfiguredError) as error:
            # The tokens are deleted at this point, so the link is disconnected regardless.
            logger.warning("Token revocation at %s failed: %s", context.provider, error)
