from fastapi import APIRouter

from topset.auth import service, token_families
from topset.auth.schemas import LoginInput, LoginOutput, RefreshTokenInput, TokenPairOutput
from topset.core.dependencies import AppDatabase, AppSettings, CurrentTime, RequestSession

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def log_in_user(
    session: RequestSession, database: AppDatabase, body: LoginInput, settings: AppSettings, now: CurrentTime
) -> LoginOutput:
    user = await service.verify_credentials(database, body, settings, now)
    return await service.log_in_user(session, await service.lock_verified_user(session, user), settings, now)


@router.post("/auth/refresh")
async def refresh_tokens(
    session: RequestSession, body: RefreshTokenInput, settings: AppSettings, now: CurrentTime
) -> TokenPairOutput:
    return await token_families.rotate_refresh_token(session, body.refresh_token, settings, now)


@router.post("/auth/logout", status_code=204)
async def log_out_user(
    session: RequestSession, body: RefreshTokenInput, settings: AppSettings, now: CurrentTime
) -> None:
    await token_families.revoke_token_family(session, body.refresh_token, settings, now)
