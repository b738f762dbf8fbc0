import logging
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, PackageLoader

from topset.core.errors import ApiError
from topset.devices.authorization import CALLBACK_PATH, handle_callback
from topset.devices.context import RequestedProvider
from topset.password_codes.rendering import TEMPLATES
from topset.password_codes.router import LANDING_PAGE_HEADERS

logger = logging.getLogger(__name__)

CallbackParameter = Annotated[str, Query(max_length=2048)]
CALLBACK_TEMPLATES = TEMPLATES.overlay(
    loader=ChoiceLoader([PackageLoader("topset.devices"), PackageLoader("topset.password_codes")])
)

router = APIRouter(include_in_schema=False)


@router.head(CALLBACK_PATH)
async def confirm_callback_url() -> None:
    """Answer a provider's reachability check without consuming a `state`."""


@router.get(CALLBACK_PATH)
async def receive_callback(
    context: RequestedProvider, state: CallbackParameter = "", code: CallbackParameter = ""
) -> HTMLResponse:
    """Return to the app. The page has a button because a browser can block an automatic redirect to an app."""
    try:
        result = {"completionCode": await handle_callback(context, state, code)}
    except ApiError as error:
        logger.warning("Authorization with %s failed: %s", context.provider, error)
        result = {"errorCode": error.code}
    app_url = f"topset://connections?{urlencode({'provider': context.provider.value} | result)}"
    page = CALLBACK_TEMPLATES.get_template("callback.html").render(
        title="Not connected" if "errorCode" in result else "Almost done",
        club_name=context.settings.club_name,
        app_url=app_url,
    )
    return HTMLResponse(page, headers=LANDING_PAGE_HEADERS | {"Refresh": f"0; url={app_url}"})
