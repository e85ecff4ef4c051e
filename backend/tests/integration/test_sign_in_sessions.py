import asyncio

import pytest

from tests.support.responses import get_error_code

ADDRESS = "ruth@example.com"


@pytest.mark.parametrize("provider", ["email", "google", "apple"])
@pytest.mark.parametrize("redirect_uri", ["other://sign-in", "porchlight://sign-in/other", "//other.example"])
async def test_redirect_outside_the_allowlist_is_refused(create_attempt, provider, redirect_uri):
    response = await create_attempt(redirect_uri=redirect_uri).open(provider)

    assert (response.status_code, response.headers.get("location")) == (422, None)


async def test_plain_code_challenge_is_refused(attempt, anonymous_client):
    query = {**attempt.query, "code_challenge_method": "plain"}

    assert (await anonymous_client.get("/auth/email/authorize", params=query)).status_code == 422


async def test_returning_member_has_a_profile(attempt, create_member):
    await create_member(email=ADDRESS)

    assert (await attempt.sign_in("email", ADDRESS))["hasProfile"] is True


async def test_wrong_verifier_is_refused(create_attempt):
    code = (await create_attempt().authorize("email", ADDRESS))["code"]

    assert get_error_code(await create_attempt().exchange(code)) == "invalid_authorization_code"


async def test_replayed_authorization_code_is_refused(attempt):
    code = (await attempt.authorize("email", ADDRESS))["code"]
    await attempt.exchange(code)

    assert get_error_code(await attempt.exchange(code)) == "invalid_authorization_code"


async def test_expired_authorization_code_is_refused(attempt, advance_clock):
    code = (await attempt.authorize("email", ADDRESS))["code"]
    advance_clock(minutes=2)

    assert get_error_code(await attempt.exchange(code)) == "invalid_authorization_code"


async def test_simultaneous_first_sign_ins_both_succeed(create_attempt):
    attempts = [create_attempt(), create_attempt()]
    codes = [(await attempt.authorize("email", ADDRESS))["code"] for attempt in attempts]

    responses = await asyncio.gather(attempts[0].exchange(codes[0]), attempts[1].exchange(codes[1]))

    assert [response.status_code for response in responses] == [200, 200]


async def test_sign_out_revokes_only_its_own_token(sign_in):
    first_device, second_device = await sign_in("email", ADDRESS), await sign_in("email", ADDRESS)

    await first_device.client.delete("/auth/sessions/current")

    assert [(await device.client.get("/me")).status_code for device in (first_device, second_device)] == [401, 200]


async def test_sign_out_closes_the_socket(create_member):
    member = await create_member()
    socket = await member.connect()

    await member.client.delete("/auth/sessions/current")

    assert await socket.wait_for_close_code() == 4401
