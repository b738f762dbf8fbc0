from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query
from fastapi.responses import HTMLResponse

from topset.auth.rate_limit import RateLimit
from topset.auth.schemas import LoginOutput
from topset.auth.service import log_in_user
from topset.core.dependencies import AppGateways, AppSettings, CurrentTime, RequestSession
from topset.password_codes import redemption
from topset.password_codes.dependencies import AppCodeIssuer
from topset.password_codes.rendering import LANDING_PAGE_PATH, render_landing_page
from topset.password_codes.schemas import MAX_CODE_INPUT_LENGTH, PasswordResetInput, SetPasswordInput

RESET_RATE_LIMIT = RateLimit(action="password_reset", max_attempts=3, window=timedelta(minutes=15))

LANDING_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(tags=["auth"])


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(
    session: RequestSession, body: PasswordResetInput, issuer: AppCodeIssuer, tasks: BackgroundTasks, now: CurrentTime
) -> None:
    """Mail a reset code, or a new invitation if the user has no password yet."""
    await RESET_RATE_LIMIT.record_attempt(session, body.email, now)
    # The lookup runs after the response, so that the response time does not reveal which accounts exist.
    tasks.add_task(issuer.issue_code_by_email, body.email, now)


@router.post("/auth/set-password")
async def set_password(
    session: RequestSession, gateways: AppGateways, body: SetPasswordInput, settings: AppSettings, now: CurrentTime
) -> LoginOutput:
    user = await redemption.set_password(session, gateways.sockets, body, settings, now)
    return await log_in_user(session, user, settings, now)


@router.get(LANDING_PAGE_PATH, include_in_schema=False)
async def get_landing_page(
    settings: AppSettings, code: Annotated[str, Query(max_length=MAX_CODE_INPUT_LENGTH)] = ""
) -> HTMLResponse:
    """Mail scanners open links, so this page neither checks nor consumes `code`."""
    return HTMLResponse(render_landing_page(code, settings), headers=LANDING_PAGE_HEADERS)
