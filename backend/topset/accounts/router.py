from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from topset.access.dependencies import require_role
from topset.accounts import invitations, reads, search, service
from topset.accounts.schemas import (
    AccountEmailInput,
    AccountFilter,
    AccountInput,
    AccountOutput,
    AccountPage,
    CoachAssignmentInput,
    CreatedAccountOutput,
)
from topset.core.dependencies import AppGateways, CurrentTime, RequestSession
from topset.core.fields import Text
from topset.core.pagination import Cursor
from topset.memberships.dependencies import ClubToday
from topset.password_codes.dependencies import AppCodeIssuer
from topset.users.models import Role

SearchQuery = Annotated[
    Text, Query(alias="search", max_length=254, description="Words that the name or email must all contain")
]
FilterQuery = Annotated[AccountFilter, Query(alias="filter")]

router = APIRouter(tags=["accounts"], dependencies=[Depends(require_role(Role.STAFF))])


@router.get("/users")
async def search_accounts(
    session: RequestSession,
    today: ClubToday,
    now: CurrentTime,
    search_text: SearchQuery = "",
    account_filter: FilterQuery = AccountFilter.MEMBERS,
    cursor: Cursor = None,
) -> AccountPage:
    return await search.search_accounts(session, search_text, account_filter, cursor, today, now)


@router.post("/users", status_code=201)
async def invite_user(
    session: RequestSession, issuer: AppCodeIssuer, body: AccountInput, now: CurrentTime
) -> CreatedAccountOutput:
    """The account is kept even if the mail fails. When the response arrives, its `invitation` holds the result."""
    return CreatedAccountOutput.model_validate(await invitations.invite_user(session, issuer, body, now))


@router.get("/users/{user_id}")
async def get_account(session: RequestSession, user_id: UUID, now: CurrentTime) -> AccountOutput:
    return await reads.get_account(session, user_id, now)


@router.post("/users/{user_id}/invitation", status_code=204)
async def resend_invitation(session: RequestSession, issuer: AppCodeIssuer, user_id: UUID, now: CurrentTime) -> None:
    user = await service.get_user_for_update(session, user_id)
    await invitations.resend_invitation(session, issuer, user, now)


@router.put("/users/{user_id}/email", status_code=204)
async def correct_email(
    session: RequestSession, issuer: AppCodeIssuer, user_id: UUID, body: AccountEmailInput, now: CurrentTime
) -> None:
    """Replace a pending invitation with one to the new address."""
    user = await service.get_user_for_update(session, user_id)
    await invitations.correct_email(session, issuer, user, body.email, now)


@router.put("/users/{user_id}/coach", status_code=204)
async def assign_coach(
    session: RequestSession, gateways: AppGateways, user_id: UUID, body: CoachAssignmentInput
) -> None:
    await service.assign_coach(session, gateways, user_id, body.coach_id)


@router.post("/users/{user_id}/deactivate", status_code=204)
async def deactivate_account(session: RequestSession, gateways: AppGateways, user_id: UUID) -> None:
    await service.deactivate_account(session, gateways, user_id)


@router.post("/users/{user_id}/reactivate", status_code=204)
async def reactivate_account(session: RequestSession, user_id: UUID) -> None:
    await service.reactivate_account(session, user_id)
