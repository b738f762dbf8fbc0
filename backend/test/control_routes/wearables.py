from fastapi import APIRouter

from topset.core.dependencies import AppGateways
from topset.devices.schemas import DeviceSyncInput
from topset.wearables.errors import GrantRejectedError, ProviderUnavailableError
from topset.wearables.gateway import Provider, WearableRecord

ERROR_CLASSES = {error_class.code: error_class for error_class in (GrantRejectedError, ProviderUnavailableError)}

router = APIRouter()


class ProviderStateInput(DeviceSyncInput):
    error_code: str | None = None


@router.put("/wearables/{provider}", status_code=204)
async def set_provider_state(gateways: AppGateways, provider: Provider, body: ProviderStateInput):
    client = gateways.wearables.clients[provider]
    client.records = [WearableRecord(**record.model_dump()) for record in body.records]
    client.error = body.error_code and ERROR_CLASSES[body.error_code]("Simulated provider failure")
