"""Each test pauses one transaction until a concurrent request waits for its locks, and then lets it finish."""

import asyncio

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from test.database_control import wait_for_blocked_transaction
from test.factories.auth import post_login
from topset.auth.service import log_in_user
from topset.auth.token_families import revoke_user_tokens
from topset.users.models import User
from topset.users.service import find_user_for_update


async def revoke_tokens(app, session, user_id):
    user = await find_user_for_update(session, User.id == user_id)
    await revoke_user_tokens(session, app.state.gateways.sockets, user)
    return user


async def test_handshake_during_a_token_revocation_is_refused(app, database, member, connect_socket):
    async with database.begin_transaction() as session:
        await revoke_tokens(app, session, member.user.id)
        handshake = asyncio.create_task(connect_socket(member.user))
        await wait_for_blocked_transaction(database)

    with pytest.raises(SocketConnectionError):
        await handshake


async def test_login_with_the_old_password_during_a_reset_is_refused(app, database, clock, member, anonymous_client):
    async with database.begin_transaction() as session:
        user = await revoke_tokens(app, session, member.user.id)
        login = asyncio.create_task(post_login(anonymous_client, user.email))
        await wait_for_blocked_transaction(database)
        await log_in_user(session, user, app.state.settings, clock.get_time())

    assert (await login).status_code == 401
