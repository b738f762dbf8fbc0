import re
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, String
from sqlalchemy.orm import Bundle
from sqlmodel import and_, col, func, not_, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.reads import summarize_accounts
from topset.accounts.schemas import AccountFilter, AccountPage
from topset.core.fields import Text
from topset.core.pagination import Paginator
from topset.memberships.models import Membership
from topset.memberships.service import build_valid_pass_condition
from topset.users.models import Role, User

SHORT_LATIN_WORD = re.compile(r"[0-9A-Za-z\u00c0-\u024f]{1,2}")
ENDING_SOON_PERIOD = timedelta(days=14)
ACCOUNT_PAGINATOR = Paginator([col(User.search_text), col(User.id)], TypeAdapter(tuple[Text, UUID]), page_size=20)


def build_filter_condition(account_filter: AccountFilter, today: date) -> ColumnElement[bool]:
    is_member = col(User.role) == Role.MEMBER
    has_valid_pass = build_valid_pass_condition(today)
    match account_filter:
        case AccountFilter.MEMBERS:
            return is_member
        case AccountFilter.ACTIVE:
            return has_valid_pass
        case AccountFilter.ENDING_SOON:
            return and_(has_valid_pass, col(Membership.end_date).between(today, today + ENDING_SOON_PERIOD))
        case AccountFilter.INACTIVE:
            return and_(is_member, not_(has_valid_pass))
        case AccountFilter.TEAM:
            return col(User.role).in_([Role.COACH, Role.STAFF])
        case AccountFilter.ACTIVE_COACHES:
            return and_(col(User.role) == Role.COACH, col(User.is_active))


def build_word_condition(word: str) -> ColumnElement[bool]:
    # Escaping follows folding, which turns full-width characters into LIKE wildcards.
    escaped_word = func.regexp_replace(func.fold_text(word), r"[%_\\]", r"\\\&", "g", type_=String)
    search_text = col(User.search_text)
    if SHORT_LATIN_WORD.fullmatch(word):
        # The trigram index can find one or two letters only at the start of a word.
        return or_(search_text.startswith(escaped_word), search_text.contains(" " + escaped_word))
    return search_text.contains(escaped_word)


async def search_accounts(
    session: AsyncSession,
    search_text: str,
    account_filter: AccountFilter,
    cursor: str | None,
    today: date,
    now: datetime,
) -> AccountPage:
    # Selecting only the sort key allows an index-only scan, however many rows the search passes over.
    sort_key: Bundle[Any] = Bundle("sort_key", col(User.search_text), col(User.id))
    statement = (
        select(sort_key)
        .select_from(User)
        .outerjoin(Membership)
        .where(build_filter_condition(account_filter, today), *map(build_word_condition, search_text.split()))
    )
    keys, next_cursor = await ACCOUNT_PAGINATOR.fetch_page(session, statement, cursor)
    return AccountPage(items=await summarize_accounts(session, [key.id for key in keys], now), next_cursor=next_cursor)
