import asyncio
from datetime import datetime

import httpx
import pytest

from test.factories.devices import connect_provider, get_link, get_sync_outcome, get_values_by_id

SYNC_PATH = "/devices/withings/sync"
MEMBER_COUNT_ABOVE_POOL_SIZE = 12


def build_tokens(number):
    body = {"userid": 1, "access_token": f"access-{number}", "refresh_token": f"refresh-{number}", "expires_in": 10800}
    return {"status": 0, "body": body}


def build_group(group_id, measures=((1, 81250, -3),), **overrides):
    items = [dict(zip(("type", "value", "unit"), measure, strict=True)) for measure in measures]
    return {"grpid": group_id, "attrib": 0, "category": 1, "date": 1767225600, "measures": items} | overrides


def build_page(*groups, **fields):
    return {"status": 0, "body": {"timezone": "Europe/Berlin", "measuregrps": groups} | fields}


async def reject_first_access_token(request):
    return {"status": 401} if request.headers["Authorization"] == "Bearer access-1" else build_page(build_group(1))


@pytest.fixture(autouse=True)
async def connect_withings(provider_api, member):
    provider_api.responses.update(oauth2=[build_tokens(1), build_tokens(2)], measure=[build_page()])
    await connect_provider(member, "withings")


async def test_two_pages_are_imported_as_value_times_ten_to_the_unit(provider_api, member):
    second_group = build_group(2, [(1, 809, -1), (6, 2145, -2), (8, 17, 0), (11, 70, 0)])
    provider_api.responses["measure"] = [build_page(build_group(1), more=1, offset=7), build_page(second_group)]

    await member.post(SYNC_PATH)

    assert await get_values_by_id(member) == {"1:1": 81.25, "2:1": 80.9, "2:6": 21.45}
    assert provider_api.get_last_form("measure")["offset"] == "7"


async def test_targets_and_ambiguous_users_are_not_imported(provider_api, member):
    provider_api.responses["measure"] = [build_page(build_group(1, category=2), build_group(2, attrib=1))]

    assert (await member.post(SYNC_PATH)).json()["importedCount"] == 0


async def test_first_sync_selects_30_days_by_measurement_time(provider_api, member):
    await member.post(SYNC_PATH)

    form = provider_api.get_last_form("measure")
    assert (int(form["enddate"]) - int(form["startdate"])) // 86400 == 30
    assert "lastupdate" not in form


async def test_later_sync_selects_by_modification_time(provider_api, member):
    await member.post(SYNC_PATH)
    last_sync_at = datetime.fromisoformat((await get_link(member, "withings"))["lastSyncAt"])

    await member.post(SYNC_PATH)

    expected_form = {"action": "getmeas", "meastypes": "1,6", "category": "1"}
    assert provider_api.get_last_form("measure") == expected_form | {"lastupdate": str(int(last_sync_at.timestamp()))}


@pytest.mark.parametrize(
    ("response", "expected_outcome"),
    [
        (build_page(), (None, "connected", True)),
        ({"status": 601}, ("provider_unavailable", "connected", False)),
        ((429, {}), ("provider_unavailable", "connected", False)),
        (httpx.ReadTimeout("Timeout"), ("provider_unavailable", "connected", False)),
        ({"status": 2554}, ("provider_error", "connected", False)),
    ],
)
async def test_only_a_successful_response_advances_last_sync_at(provider_api, member, response, expected_outcome):
    await member.post(SYNC_PATH)
    provider_api.responses["measure"] = [response]

    assert await get_sync_outcome(member, "withings") == expected_outcome


@pytest.mark.parametrize(
    ("response", "expected_status"),
    [
        ({"status": 401}, "expired"),
        ({"status": 503, "error": "Invalid Params: invalid refresh_token"}, "expired"),
        ({"status": 503, "error": "Invalid Params: invalid client id/secret"}, "connected"),
        ({"status": 601}, "connected"),
    ],
)
async def test_only_a_rejected_refresh_token_expires_the_link(provider_api, member, response, expected_status):
    provider_api.responses.update(measure=[{"status": 401}], oauth2=[response])

    assert (await get_sync_outcome(member, "withings")).link_status == expected_status


async def test_rotated_token_is_kept_when_the_sync_then_fails(provider_api, member):
    for _ in range(2):
        provider_api.responses["measure"] = [{"status": 401}, {"status": 601}]
        await member.post(SYNC_PATH)

    assert provider_api.get_last_form("oauth2") == {
        "action": "requesttoken",
        "client_id": "id",
        "client_secret": "secret",
        "grant_type": "refresh_token",
        "refresh_token": "refresh-2",
    }


async def test_simultaneous_syncs_refresh_once_and_import_each_record_once(provider_api, member):
    provider_api.requests.clear()
    provider_api.responses["measure"] = [reject_first_access_token]

    responses = await asyncio.gather(member.post(SYNC_PATH), member.post(SYNC_PATH))

    assert sorted(response.json()["importedCount"] for response in responses) == [0, 1]
    assert len(provider_api.requests["oauth2"]) == 1


async def test_stalled_provider_does_not_exhaust_the_connection_pool(provider_api, member, create_client):
    members = [await create_client() for _ in range(MEMBER_COUNT_ABOVE_POOL_SIZE)]
    for client in members:
        await connect_provider(client, "withings")
    pull_barrier, refresh_started, refresh_released = asyncio.Barrier(len(members)), asyncio.Event(), asyncio.Event()

    async def stall_pull(_request):
        await pull_barrier.wait()
        return {"status": 401}

    async def stall_refresh(_request):
        refresh_started.set()
        await refresh_released.wait()
        return {"status": 522}

    provider_api.responses.update(measure=[stall_pull], oauth2=[stall_refresh])
    syncs = asyncio.gather(*(client.post(SYNC_PATH) for client in members))
    await asyncio.wait_for(refresh_started.wait(), timeout=30)

    response = await member.get("/me")

    refresh_released.set()
    await syncs
    assert response.status_code == 200
