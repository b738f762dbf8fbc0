from typing import Annotated

from fastapi import APIRouter, Body

from topset.access.dependencies import CurrentMember
from topset.core.dependencies import AppGateways, RequestSession
from topset.devices import authorization, links, sync
from topset.devices.context import DetachedMember, RequestedProvider
from topset.devices.schemas import (
    DeviceCompletionInput,
    DeviceConnectionOutput,
    DeviceLinkListOutput,
    DeviceSyncInput,
    DeviceSyncOutput,
)
from topset.wearables.gateway import Provider, WearableRecord

router = APIRouter(tags=["devices"])


@router.get("/devices")
async def list_device_links(
    session: RequestSession, member: CurrentMember, gateways: AppGateways
) -> DeviceLinkListOutput:
    return DeviceLinkListOutput(items=await links.list_links(session, member.id, gateways.wearables))


@router.post("/devices/{provider}/connect")
async def connect_device(
    session: RequestSession, member: CurrentMember, context: RequestedProvider
) -> DeviceConnectionOutput:
    if context.provider is Provider.HEALTH_STORE:
        await links.connect_link(session, member.id, context.provider, context.now)
        return DeviceConnectionOutput(authorization_url=None)
    authorization_url = await authorization.start_authorization(session, context, member.id)
    return DeviceConnectionOutput(authorization_url=authorization_url)


@router.post("/devices/{provider}/complete", status_code=204)
async def complete_device_connection(
    session: RequestSession, member: CurrentMember, context: RequestedProvider, body: DeviceCompletionInput
) -> None:
    await authorization.complete_authorization(session, context, member.id, body.completion_code)


@router.post("/devices/{provider}/sync")
async def sync_device(
    member: DetachedMember,
    context: RequestedProvider,
    body: Annotated[DeviceSyncInput, Body(default_factory=DeviceSyncInput)],
) -> DeviceSyncOutput:
    if context.provider is Provider.HEALTH_STORE:
        records = [WearableRecord(**record.model_dump()) for record in body.records]
        return await sync.save_records(context, member.id, records, has_more=body.has_more)
    return await sync.sync_provider(context, member.id)


@router.delete("/devices/{provider}", status_code=204)
async def disconnect_device(member: DetachedMember, context: RequestedProvider) -> None:
    await links.disconnect_link(context, member.id)
