import httpx2
import pytest

from dev.openid_provider import create_signing_key
from tests.support.sign_in import get_redirect_parameters

ADDRESS = "ruth@gmail.com"

for_each_provider = pytest.mark.parametrize("provider", ["google", "apple"])


async def test_configured_providers_are_offered(anonymous_client):
    assert (await anonymous_client.get("/auth/providers")).json() == {"providers": ["apple", "google", "email"]}


async def test_unconfigured_provider_is_not_offered(anonymous_client, settings):
    settings.apple_client_id = None

    assert (await anonymous_client.get("/auth/providers")).json() == {"providers": ["google", "email"]}


@for_each_provider
async def test_second_sign_in_finds_the_same_user(sign_in, provider):
    first_session, second_session = await sign_in(provider, ADDRESS), await sign_in(provider, ADDRESS)

    assert first_session.user_id == second_session.user_id


async def test_browser_stays_on_the_host_that_it_used(attempt, anonymous_client):
    headers = {"Host": "laptop.example:8000"}

    response = await anonymous_client.get("/auth/google/authorize", params=attempt.query, headers=headers)

    assert httpx2.URL(response.headers["location"]).is_relative_url
    assert get_redirect_parameters(response)["redirect_uri"] == "http://laptop.example:8000/auth/google/callback"


async def test_public_url_sets_the_callback(attempt, settings):
    settings.public_url = "https://api.example.com/"

    parameters = get_redirect_parameters(await attempt.open("google"))

    assert parameters["redirect_uri"] == "https://api.example.com/auth/google/callback"


async def test_google_issuer_is_accepted_without_its_scheme(attempt, settings, stand_ins):
    stand_ins.openid_provider.claim_overrides = {"iss": settings.google_issuer.removeprefix("http://")}

    assert "code" in await attempt.authorize("google", ADDRESS)


@for_each_provider
@pytest.mark.parametrize("claims", [{"iss": "https://other.example"}, {"aud": "other"}, {"nonce": "other"}, {"exp": 1}])
async def test_id_token_with_a_wrong_claim_is_refused(attempt, stand_ins, provider, claims):
    stand_ins.openid_provider.claim_overrides = claims

    assert await attempt.authorize(provider, ADDRESS) == {"error": "server_error", "state": attempt.state}


@for_each_provider
async def test_id_token_with_a_wrong_signature_is_refused(attempt, stand_ins, provider):
    stand_ins.openid_provider.signing_key = create_signing_key()

    assert await attempt.authorize(provider, ADDRESS) == {"error": "server_error", "state": attempt.state}


@for_each_provider
async def test_callback_with_a_wrong_state_is_refused(attempt, provider):
    parameters = await attempt.get_provider_response(provider, email=ADDRESS)

    assert (await attempt.send_callback(provider, {**parameters, "state": "other"})).status_code == 400


async def test_state_of_another_provider_is_refused(attempt):
    parameters = await attempt.get_provider_response("google", email=ADDRESS)

    assert (await attempt.send_callback("apple", parameters)).status_code == 400


async def test_replayed_callback_is_refused(attempt):
    parameters = await attempt.get_provider_response("google", email=ADDRESS)
    await attempt.send_callback("google", parameters)

    assert (await attempt.send_callback("google", parameters)).status_code == 400


async def test_provider_code_of_another_attempt_is_refused(create_attempt):
    first_parameters = await create_attempt().get_provider_response("google", email=ADDRESS)
    attempt = create_attempt()
    parameters = await attempt.get_provider_response("google", email="other@gmail.com")

    response = await attempt.send_callback("google", {**parameters, "code": first_parameters["code"]})

    assert get_redirect_parameters(response)["error"] == "server_error"


async def test_expired_attempt_is_refused(attempt, advance_clock):
    parameters = await attempt.get_provider_response("google", email=ADDRESS)
    advance_clock(minutes=30)

    assert "This sign-in has expired" in (await attempt.send_callback("google", parameters)).text


@for_each_provider
async def test_cancelled_flow_returns_to_the_app(attempt, provider):
    parameters = await attempt.get_provider_response(provider, is_cancelled=True)

    response = await attempt.send_callback(provider, parameters)

    assert get_redirect_parameters(response) == {"error": "access_denied", "state": attempt.state}


async def test_outage_at_the_start_is_reported_as_temporary(attempt, stand_ins):
    stand_ins.openid_provider.is_available = False

    assert get_redirect_parameters(await attempt.open("google"))["error"] == "temporarily_unavailable"


async def test_outage_at_the_callback_is_reported_as_temporary(attempt, stand_ins):
    parameters = await attempt.get_provider_response("apple", email=ADDRESS)
    stand_ins.openid_provider.is_available = False

    response = await attempt.send_callback("apple", parameters)

    assert get_redirect_parameters(response)["error"] == "temporarily_unavailable"


async def test_sign_in_works_after_an_outage(attempt, stand_ins):
    stand_ins.openid_provider.is_available = False
    await attempt.open("google")
    stand_ins.openid_provider.is_available = True

    assert "code" in await attempt.authorize("google", ADDRESS)


@pytest.mark.parametrize(
    ("provider", "address", "claims", "is_linked"),
    [
        ("google", "ruth@gmail.com", {}, True),
        ("google", "ruth@example.com", {"hd": "example.com"}, True),
        ("google", "ruth@example.com", {}, False),
        ("google", "ruth@example.com", {"hd": "example.com", "email_verified": False}, False),
        ("apple", "ruth@example.com", {}, True),
        ("apple", "ruth@example.com", {"email_verified": "false"}, False),
    ],
)
async def test_identity_is_linked_only_by_a_vouched_address(
    create_member, sign_in, stand_ins, provider, address, claims, is_linked
):
    member = await create_member(email=address)
    stand_ins.openid_provider.claim_overrides = claims

    session = await sign_in(provider, address)

    assert (session.user_id == member.user_id) is is_linked


@pytest.mark.parametrize(("address", "is_linked"), [("ruth@gmail.com", True), ("ruth@example.com", False)])
async def test_later_email_sign_in_finds_the_user_only_by_a_vouched_address(sign_in, address, is_linked):
    social_session = await sign_in("google", address)

    email_session = await sign_in("email", address)

    assert (email_session.user_id == social_session.user_id) is is_linked
