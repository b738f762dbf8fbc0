from datetime import UTC, date, datetime

import pytest

from test.api_client import get_invalid_fields
from test.factories.users import create_user, update_user
from topset.accounts.search import ACCOUNT_PAGINATOR
from topset.users.models import Role

NAMES = ["Tomás Barros", "Søren O'Neill", "100% Ana", "ana_b", "back\\slash"]


async def list_names(staff, **params):
    return [account["name"] for account in await staff.list_items("/users", **params)]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("TOMAS", ["Tomás Barros"]),
        ("toma\u0301s", ["Tomás Barros"]),
        (" bárros  tom ", ["Tomás Barros"]),
        ("user0@EXAMPLE", ["Tomás Barros"]),
        ("soren oneill", ["Søren O'Neill"]),
        ("o\u2019neill", ["Søren O'Neill"]),
        ("ba", ["back\\slash", "Tomás Barros"]),
        ("s", ["Søren O'Neill"]),
        ("%", ["100% Ana"]),
        ("_", ["ana_b"]),
        ("\\", ["back\\slash"]),
        ("xavier", []),
    ],
)
async def test_search_matches_every_word_as_folded_text(database, staff, search, expected):
    for index, name in enumerate(NAMES):
        await create_user(database, name=name, email=f"user{index}@example.com")

    assert await list_names(staff, search=search) == expected


async def test_search_follows_a_changed_name(database, staff, member):
    await update_user(database, member.user, name="Zoë Whitfield")

    assert await list_names(staff, search="zoe") == ["Zoë Whitfield"]


@pytest.mark.parametrize("search", ["a\x00", "a" * 255])
async def test_invalid_search_is_rejected(staff, search):
    assert get_invalid_fields(await staff.get("/users", params={"search": search})) == ["search"]


async def test_pages_list_each_member_once_in_name_order(database, staff):
    names = [f"Member {index:03}" for index in range(ACCOUNT_PAGINATOR.page_size + 2)]
    for name in reversed(names):
        await create_user(database, name=name)

    assert await list_names(staff) == names


@pytest.mark.parametrize(
    ("account_filter", "expected"),
    [
        ("active", ["Ends in 14 days", "Ends in 15 days", "Ends today", "No end"]),
        ("ending_soon", ["Ends in 14 days", "Ends today"]),
        ("inactive", ["Deactivated", "Ended", "Frozen"]),
        ("team", ["Former coach", "Test coach", "Test staff"]),
        ("active_coaches", ["Test coach"]),
    ],
)
@pytest.mark.usefixtures("coach")
async def test_filter_selects_its_accounts(database, staff, clock, account_filter, expected):
    clock.set_time(datetime(2027, 3, 10, 12, tzinfo=UTC))
    for name, end_day in {"Ended": 9, "Ends today": 10, "Ends in 14 days": 24, "Ends in 15 days": 25}.items():
        await create_user(database, name=name, membership={"end_date": date(2027, 3, end_day)})
    await create_user(database, name="No end")
    await create_user(database, name="Frozen", membership={"status": "frozen", "end_date": date(2027, 3, 12)})
    await create_user(database, name="Deactivated", is_active=False)
    await create_user(database, Role.COACH, name="Former coach", is_active=False)

    assert await list_names(staff, filter=account_filter) == expected
