"""The OAuth flow: start (app), callback (browser), completion (app).

The callback cannot identify the browser's user, so it links nothing. It gives that browser a completion code, which
only the member who started the flow can redeem. A forwarded authorization URL therefore links no account.
"""

from datetime import timedelta
from hashlib import sha256
from secrets import token_urlsafe
from uuid import UUID, uuid4

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.devices.context import ProviderContext
from topset.devices.encryption import encrypt_tokens
from topset.devices.errors import ConsentDeniedError, InvalidAuthorizationError
from topset.devices.links import connect_link
from topset.devices.models import DeviceAuthorization
from topset.wearables.errors import GrantRejectedError
from topset.wearables.gateway import AuthorizationRequest

CALLBACK_PATH = "/devices/{provider}/callback"
AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def hash_secret(secret: str) -> str:
    return sha256(secret.encode()).hexdigest()


def build_request(context: ProviderContext, state: str, code_verifier: str) -> AuthorizationRequest:
    redirect_uri = context.settings.build_public_url(CALLBACK_PATH.format(provider=context.provider))
    return AuthorizationRequest(state, code_verifier, redirect_uri)


async def lock_authorization(session: AsyncSession, context: ProviderContext, **filters: object) -> DeviceAuthorization:
    statement = select(DeviceAuthorization).filter_by(provider=context.provider, **filters).with_for_update()
    authorization = (await session.exec(statement)).first()
    if authorization is None or authorization.expires_at <= context.now:
        raise InvalidAuthorizationError("Authorization is unknown, used, expired or started by another member")
    return authorization


async def start_authorization(session: AsyncSession, context: ProviderContext, member_id: UUID) -> str:
    """Return the URL of the consent page. Delete the member's previous flow with this provider."""
    request = build_request(context, state=token_urlsafe(32), code_verifier=token_urlsafe(64))
    await session.exec(delete(DeviceAuthorization).filter_by(member_id=member_id, provider=context.provider))
    session.add(
        DeviceAuthorization(
            id=uuid4(),
            member_id=member_id,
            provider=context.provider,
            expires_at=context.now + AUTHORIZATION_LIFETIME,
            code_verifier=request.code_verifier,
            state_hash=hash_secret(request.state),
        )
    )
    return context.get_client().build_authorization_url(request)


async def handle_callback(context: ProviderContext, state: str, code: str) -> str:
    """Consume `state`, exchange `code` and return the completion code. `code` is empty after a denied consent."""
    async with context.database.begin_transaction() as session:
        authorization = await lock_authorization(session, context, state_hash=hash_secret(state))
        authorization.state_hash = None
    if not code:
        raise ConsentDeniedError("Callback has no code parameter")

    request = build_request(context, state, authorization.code_verifier)
    try:
        tokens = await context.get_client().exchange_code(request, code)
    except GrantRejectedError as error:
        raise ConsentDeniedError(str(error)) from error

    completion_code = token_urlsafe(32)
    async with context.database.begin_transaction() as session:
        authorization = await lock_authorization(session, context, id=authorization.id)
        authorization.completion_code_hash = hash_secret(completion_code)
        authorization.encrypted_tokens = encrypt_tokens(tokens, context.settings)
    return completion_code


async def complete_authorization(
    session: AsyncSession, context: ProviderContext, member_id: UUID, completion_code: str
) -> None:
    authorization = await lock_authorization(
        session, context, member_id=member_id, completion_code_hash=hash_secret(completion_code)
    )
    await connect_link(session, member_id, context.provider, context.now, authorization.encrypted_tokens)
    await session.delete(authorization)
