from sqlmodel import col, delete

from topset.core.context import TransactionContext
from topset.devices.models import DeviceAuthorization


async def prune_device_authorizations(context: TransactionContext) -> None:
    await context.session.exec(delete(DeviceAuthorization).where(col(DeviceAuthorization.expires_at) <= context.now))
