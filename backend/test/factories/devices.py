from datetime import UTC, datetime
from typing import NamedTuple

from httpx import URL


def build_record(external_id="a", value=81.2, metric="weightKg"):
    return {"externalId": external_id, "metric": metric, "value": value, "takenAt": datetime.now(UTC).isoformat()}


async def start_authorization(member, provider):
    """Return the query parameters of the authorization URL."""
    return URL((await member.post(f"/devices/{provider}/connect")).json()["authorizationUrl"]).params


async def send_callback(client, provider, state, code="code-1"):
    """Return the query parameters of the link to the app."""
    response = await client.get(f"/devices/{provider}/callback", params={"state": state, "code": code}, auth=None)
    return dict(URL(response.headers["Refresh"].removeprefix("0; url=")).params)


async def grant_consent(member, provider):
    return await send_callback(member, provider, (await start_authorization(member, provider))["state"])


async def connect_provider(member, provider):
    response = await member.post(f"/devices/{provider}/complete", json=await grant_consent(member, provider))
    assert response.status_code == 204, response.text


async def get_link(member, provider):
    return next(link for link in (await member.get_json("/devices"))["items"] if link["provider"] == provider)


async def get_values_by_id(member):
    return {item["externalId"]: item["value"] for item in await member.list_items("/measurements")}


class SyncOutcome(NamedTuple):
    error_code: str | None
    link_status: str
    has_last_sync_changed: bool


async def get_sync_outcome(member, provider):
    previous_link = await get_link(member, provider)
    response = await member.post(f"/devices/{provider}/sync")
    link = await get_link(member, provider)
    return SyncOutcome(response.json().get("code"), link["status"], link["lastSyncAt"] != previous_link["lastSyncAt"])
