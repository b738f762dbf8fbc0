from datetime import timedelta

import pytest
from sqlmodel import select, update

from test.api_client import get_error
from test.factories.devices import (
    connect_provider,
    get_link,
    get_sync_outcome,
    grant_consent,
    send_callback,
    start_authorization,
)
from test.factories.jobs import run_all_jobs
from topset.devices.authorization import AUTHORIZATION_LIFETIME
from topset.devices.models import DeviceAuthorization, DeviceLink
from topset.wearables.settings import build_credentials

COMPLETION_PATH = "/devices/fitbit/complete"


@pytest.fixture
async def state(member):
    return (await start_authorization(member, "fitbit"))["state"]


async def get_stored_tokens(database):
    async with database.begin_transaction() as session:
        return (await session.exec(select(DeviceLink.encrypted_tokens))).one()


async def test_state_is_single_use(anonymous_client, state):
    await send_callback(anonymous_client, "fitbit", state)

    assert (await send_callback(anonymous_client, "fitbit", state))["errorCode"] == "invalid_authorization"


async def test_state_expires(anonymous_client, state, clock):
    clock.advance_time(timedelta(minutes=16))

    assert (await send_callback(anonymous_client, "fitbit", state))["errorCode"] == "invalid_authorization"


async def test_state_is_bound_to_its_provider(anonymous_client, state):
    assert (await send_callback(anonymous_client, "withings", state))["errorCode"] == "invalid_authorization"


async def test_forwarded_authorization_url_links_neither_member(member, create_client, state):
    recipient = await create_client()

    response = await recipient.post(COMPLETION_PATH, json=await send_callback(recipient, "fitbit", state))

    assert get_error(response) == (409, "invalid_authorization")
    assert [(await get_link(client, "fitbit"))["status"] for client in (member, recipient)] == [None, None]


async def test_completion_code_is_single_use(member):
    body = await grant_consent(member, "fitbit")
    await member.post(COMPLETION_PATH, json=body)

    assert get_error(await member.post(COMPLETION_PATH, json=body)) == (409, "invalid_authorization")


async def test_tokens_are_encrypted_at_rest(member, database):
    await connect_provider(member, "fitbit")

    assert "refresh-1" not in await get_stored_tokens(database)


async def test_disconnect_deletes_the_tokens(member, database):
    await connect_provider(member, "fitbit")

    await member.delete("/devices/fitbit")

    assert await get_stored_tokens(database) is None


async def test_undecryptable_tokens_expire_the_link(member, database):
    await connect_provider(member, "fitbit")
    async with database.begin_transaction() as session:
        await session.exec(update(DeviceLink).values(encrypted_tokens="encrypted-with-another-key"))

    assert (await get_sync_outcome(member, "fitbit")).link_status == "expired"


async def test_unconfigured_provider_cannot_be_connected(app, member):
    del app.state.gateways.wearables.clients["withings"]

    assert (await get_link(member, "withings"))["isConfigured"] is False
    assert get_error(await member.post("/devices/withings/connect")) == (409, "provider_not_configured")


def test_client_id_without_a_secret_is_a_configuration_error():
    with pytest.raises(ValueError, match="FITBIT_CLIENT_SECRET"):
        build_credentials("FITBIT", "id", None)


async def test_nightly_job_deletes_only_expired_authorizations(app, database, clock, member):
    await grant_consent(member, "fitbit")
    clock.advance_time(AUTHORIZATION_LIFETIME)
    await start_authorization(member, "withings")

    await run_all_jobs(app)

    async with database.begin_transaction() as session:
        assert (await session.exec(select(DeviceAuthorization.provider))).all() == ["withings"]
