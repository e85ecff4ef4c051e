import pytest

from porchlight.policies.request_limits import MAX_JSON_BODY_BYTES, MEMBER_REQUEST_QUOTA
from porchlight.policies.sign_in import SESSION_LIFETIME
from tests.support.responses import get_error_code


async def test_health_responds_without_session(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_unknown_route_uses_error_envelope(anonymous_client):
    assert get_error_code(await anonymous_client.get("/unknown")) == "not_found"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged"}])
async def test_request_without_valid_token_is_unauthorized(anonymous_client, headers):
    response = await anonymous_client.get("/me", headers=headers)

    assert (response.status_code, get_error_code(response)) == (401, "unauthorized")


async def test_expired_session_is_unauthorized(create_member, advance_clock):
    member = await create_member()

    advance_clock(days=SESSION_LIFETIME.days)

    assert (await member.client.get("/me")).status_code == 401


async def test_oversized_body_is_refused_with_its_limit(create_member):
    member = await create_member()

    response = await member.client.put("/me/profile", json={"bio": "x" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, get_error_code(response)) == (413, "payload_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["error"]["message"]


async def test_request_over_rate_limit_gives_its_available_time(create_member, context):
    member = await create_member()
    for _ in range(MEMBER_REQUEST_QUOTA.count):
        await context.rate_limiter.consume("request", MEMBER_REQUEST_QUOTA, member.user_id)

    error = (await member.client.get("/me")).json()["error"]

    assert error["code"] == "rate_limited"
    assert error["details"]["availableAt"] is not None


async def test_responses_are_not_cacheable(create_member):
    member = await create_member()

    assert (await member.client.get("/me")).headers["Cache-Control"] == "no-store"
