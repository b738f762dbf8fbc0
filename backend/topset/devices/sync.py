import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel import update

from topset.devices.context import ProviderContext
from topset.devices.encryption import decrypt_tokens, encrypt_tokens
from topset.devices.imports import import_records
from topset.devices.links import get_connected_link, get_sync_start
from topset.devices.models import DeviceLink, LinkStatus
from topset.devices.schemas import DeviceSyncOutput
from topset.wearables.errors import (
    AccessTokenRejectedError,
    GrantRejectedError,
    ProviderError,
    ProviderUnavailableError,
)
from topset.wearables.gateway import WearableRecord

logger = logging.getLogger(__name__)

# Below the app's HTTP timeout of 15 seconds.
SYNC_TIMEOUT_SECONDS = 12


@asynccontextmanager
async def enforce_deadline(deadline: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout_at(deadline):
            yield
    except TimeoutError as error:
        raise ProviderUnavailableError(f"Sync exceeded its timeout of {SYNC_TIMEOUT_SECONDS} seconds") from error


async def pull_records(context: ProviderContext, link: DeviceLink, deadline: float) -> list[WearableRecord]:
    tokens = decrypt_tokens(link.encrypted_tokens, context.settings)
    source = context.get_client().create_source(tokens.access_token, is_first_sync=link.last_sync_at is None)
    async with enforce_deadline(deadline):
        return await source.pull_measurements(get_sync_start(link))


async def refresh_link(context: ProviderContext, stale_link: DeviceLink, deadline: float) -> DeviceLink:
    """Commit new tokens before their first use. `deadline` never cancels a refresh, which may rotate the token."""
    async with enforce_deadline(deadline):
        await context.wearables.refresh_semaphore.acquire()
    try:
        async with context.database.begin_transaction() as session:
            link = await get_connected_link(session, stale_link.member_id, context.provider, for_update=True)
            # The tokens differ if a concurrent sync has already refreshed them.
            if link.encrypted_tokens == stale_link.encrypted_tokens:
                stale_tokens = decrypt_tokens(link.encrypted_tokens, context.settings)
                tokens = await context.get_client().refresh_tokens(stale_tokens)
                link.encrypted_tokens = encrypt_tokens(tokens, context.settings)
        return link
    finally:
        context.wearables.refresh_semaphore.release()


async def expire_link(context: ProviderContext, link: DeviceLink) -> None:
    """Leave the row unchanged if its tokens were replaced or deleted after `link` was read."""
    statement = update(DeviceLink).filter_by(id=link.id, encrypted_tokens=link.encrypted_tokens)
    async with context.database.begin_transaction() as session:
        await session.exec(statement.values(status=LinkStatus.EXPIRED, encrypted_tokens=None))


async def save_records(
    context: ProviderContext, member_id: UUID, records: Sequence[WearableRecord], *, has_more: bool = False
) -> DeviceSyncOutput:
    async with context.database.begin_transaction() as session:
        link = await get_connected_link(session, member_id, context.provider, for_update=True)
        result = await import_records(session, link, records, context.now)
        if not has_more:
            link.last_sync_at = context.now
            link.last_imported_count = result.imported_count
            link.last_skipped_count = result.skipped_count
    return result


async def sync_provider(context: ProviderContext, member_id: UUID) -> DeviceSyncOutput:
    deadline = asyncio.get_running_loop().time() + SYNC_TIMEOUT_SECONDS
    async with context.database.begin_transaction() as session:
        link = await get_connected_link(session, member_id, context.provider, for_update=False)
    try:
        try:
            records = await pull_records(context, link, deadline)
        except AccessTokenRejectedError:
            link = await refresh_link(context, link, deadline)
            records = await pull_records(context, link, deadline)
    except (AccessTokenRejectedError, GrantRejectedError) as error:
        await expire_link(context, link)
        raise GrantRejectedError(str(error)) from error
    except ProviderError as error:
        logger.warning("Sync of link %s with %s failed: %s", link.id, context.provider, error)
        raise
    return await save_records(context, member_id, records)
