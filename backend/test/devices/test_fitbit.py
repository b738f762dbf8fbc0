from base64 import urlsafe_b64decode
from datetime import UTC, datetime
from hashlib import sha256

import httpx
import pytest

from test.factories.devices import (
    connect_provider,
    get_sync_outcome,
    get_values_by_id,
    grant_consent,
    send_callback,
    start_authorization,
)

SYNC_PATH = "/devices/fitbit/sync"
SAMPLE_TIME = {"physicalTime": "2027-01-05T06:30:00.250Z", "utcOffset": "3600s"}
NAME_PREFIX = "users/1/dataTypes/weight/dataPoints/"


def build_weight(point_id, grams):
    return {"name": NAME_PREFIX + point_id, "weight": {"weightGrams": grams, "sampleTime": SAMPLE_TIME}}


def build_heart_rate(beats_per_minute, platform):
    return {
        "dataSource": {"platform": platform},
        "dailyRestingHeartRate": {"beatsPerMinute": beats_per_minute, "date": {"year": 2027, "month": 1, "day": 5}},
    }


def build_error(code, status, *reasons):
    return code, {"error": {"code": code, "status": status, "details": [{"reason": reason} for reason in reasons]}}


UNAUTHENTICATED = build_error(401, "UNAUTHENTICATED")


@pytest.fixture(autouse=True)
async def connect_fitbit(provider_api, member, clock):
    clock.set_time(datetime(2027, 1, 31, 9, tzinfo=UTC))
    provider_api.responses["token"] = [{"access_token": "access-1", "refresh_token": "refresh-1", "expires_in": 3599}]
    await connect_provider(member, "fitbit")


async def test_code_exchange_sends_the_verifier_of_the_pkce_challenge(provider_api, member):
    params = await start_authorization(member, "fitbit")
    await send_callback(member, "fitbit", params["state"])

    form = provider_api.get_last_form("token")
    assert sha256(form["code_verifier"].encode()).digest() == urlsafe_b64decode(params["code_challenge"] + "=")
    assert form["redirect_uri"] == params["redirect_uri"] == "https://club.example.com/devices/fitbit/callback"


async def test_account_without_a_health_profile_is_not_connected(provider_api, member):
    provider_api.responses["identity"] = [build_error(400, "FAILED_PRECONDITION", "ACCOUNT_NOT_LINKED")]

    assert await grant_consent(member, "fitbit") == {"provider": "fitbit", "errorCode": "health_profile_missing"}


async def test_two_pages_of_grams_are_imported_as_kilograms(provider_api, member):
    first_page = {"dataPoints": [build_weight("1", 81250)], "nextPageToken": "page-2"}
    provider_api.responses["dataPoints"] = [first_page, {"dataPoints": [build_weight("2", 80900)]}, {}]

    await member.post(SYNC_PATH)

    assert await get_values_by_id(member) == {NAME_PREFIX + "1": 81.25, NAME_PREFIX + "2": 80.9}
    assert provider_api.requests["dataPoints"][1].url.params["pageToken"] == "page-2"


async def test_body_fat_is_already_a_percentage(provider_api, member):
    point = {"name": "fat", "bodyFat": {"percentage": 21.4, "sampleTime": SAMPLE_TIME}}
    provider_api.responses["dataPoints"] = [{}, {"dataPoints": [point]}, {}]

    await member.post(SYNC_PATH)

    assert await get_values_by_id(member) == {"fat": 21.4}


async def test_heart_rate_of_a_date_is_the_fitbit_value_at_noon_club_time(provider_api, member):
    points = [build_heart_rate("58", "FITBIT"), build_heart_rate("63", "HEALTH_KIT")]
    provider_api.responses["dataPoints"] = [{}, {}, {"dataPoints": points}]

    await member.post(SYNC_PATH)

    [item] = await member.list_items("/measurements")
    assert (item["externalId"], item["value"], item["takenAt"]) == ("restingHr:2027-01-05", 58, "2027-01-05T11:00:00Z")


async def test_first_sync_filters_from_30_days_ago(provider_api, member):
    await member.post(SYNC_PATH)

    assert [request.url.params["filter"].split("T")[0] for request in provider_api.requests["dataPoints"]] == [
        'weight.sample_time.physical_time >= "2027-01-01',
        'body_fat.sample_time.physical_time >= "2027-01-01',
        'daily_resting_heart_rate.date >= "2027-01-01"',
    ]


@pytest.mark.parametrize(("fields", "expected_token"), [({}, "refresh-1"), ({"refresh_token": "new"}, "new")])
async def test_refresh_token_is_replaced_only_by_a_new_one(provider_api, member, fields, expected_token):
    provider_api.responses["token"] = [{"access_token": "access-2"} | fields]
    for _ in range(2):
        provider_api.responses["dataPoints"] = [UNAUTHENTICATED, {}]
        await member.post(SYNC_PATH)

    assert provider_api.get_last_form("token")["refresh_token"] == expected_token
    assert provider_api.requests["dataPoints"][-1].headers["Authorization"] == "Bearer access-2"


async def test_rejected_refresh_token_expires_the_link(provider_api, member):
    provider_api.responses.update(dataPoints=[UNAUTHENTICATED], token=[(400, {"error": "invalid_grant"})])

    assert await get_sync_outcome(member, "fitbit") == ("link_expired", "expired", False)


@pytest.mark.parametrize(
    ("response", "expected_outcome"),
    [
        ({}, (None, "connected", True)),
        (UNAUTHENTICATED, ("link_expired", "expired", False)),
        (build_error(403, "PERMISSION_DENIED", "MISSING_OAUTH_SCOPE"), ("link_expired", "expired", False)),
        (build_error(403, "PERMISSION_DENIED", "SERVICE_DISABLED"), ("provider_error", "connected", False)),
        (build_error(429, "RESOURCE_EXHAUSTED"), ("provider_unavailable", "connected", False)),
        (httpx.ReadTimeout("Timeout"), ("provider_unavailable", "connected", False)),
        ({"dataPoints": "invalid"}, ("provider_error", "connected", False)),
    ],
)
async def test_second_page_determines_the_sync_outcome(provider_api, member, response, expected_outcome):
    provider_api.responses["dataPoints"] = [{"nextPageToken": "page-2"}, response]

    assert await get_sync_outcome(member, "fitbit") == expected_outcome


async def test_outage_is_retried_with_increasing_delays(provider_api, member):
    provider_api.responses["dataPoints"] = [build_error(503, "UNAVAILABLE")] * 2 + [{}]

    response = await member.post(SYNC_PATH)

    assert response.json() == {"importedCount": 0, "skippedCount": 0}
    assert provider_api.retry_delays[0] < provider_api.retry_delays[1]


async def test_disconnect_succeeds_when_the_revocation_fails(provider_api, member):
    provider_api.responses["revoke"] = [(400, {"error": "invalid_token"})]

    assert (await member.delete("/devices/fitbit")).status_code == 204
    assert provider_api.get_last_form("revoke") == {"token": "refresh-1"}
    assert await get_sync_outcome(member, "fitbit") == ("not_connected", "revoked", False)
