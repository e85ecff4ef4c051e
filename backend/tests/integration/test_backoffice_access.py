import re
from uuid import UUID, uuid4

import httpx2
import pytest

from porchlight.backoffice import sign_in
from porchlight.backoffice.roles import UnknownAddressError, set_moderator_role
from porchlight.backoffice.routers import BACKOFFICE_ROUTERS
from tests.support.backoffice import ModeratorClient
from tests.support.reports import create_report, get_report

SIGN_IN_PATH = "/backoffice/sign-in"
PROTECTED_OPERATIONS = [
    (method, re.sub(r"{\w+}", str(UUID(int=0)), route.path))
    for router in BACKOFFICE_ROUTERS
    if router is not sign_in.router
    for route in router.routes
    for method in sorted(route.methods)
]


@pytest.fixture
def sign_in_by_email(anonymous_client, stand_ins):
    """A function that goes through the e-mail pages in `anonymous_client` and returns the callback's response."""

    async def complete_sign_in(address):
        query = httpx2.URL((await anonymous_client.get(f"{SIGN_IN_PATH}/email")).headers["location"]).params
        await anonymous_client.post("/auth/email/send", params=query, data={"address": address})
        code = stand_ins.mail_inbox.mail[0].code
        response = await anonymous_client.post("/auth/email/verify", params=query, data={"code": code})
        return await anonymous_client.get(response.headers["location"])

    return complete_sign_in


async def request_every_operation(client):
    responses = [await client.request(method, path) for method, path in PROTECTED_OPERATIONS]
    return {(response.status_code, response.headers.get("location")) for response in responses}


async def test_moderator_signs_in_by_email_code(create_member, anonymous_client, sign_in_by_email):
    await create_member(email="staff@example.com", is_moderator=True)

    await sign_in_by_email("staff@example.com")

    assert (await anonymous_client.get("/backoffice")).status_code == 200


async def test_session_cookie_is_limited_to_the_back_office(create_member, sign_in_by_email):
    await create_member(email="staff@example.com", is_moderator=True)

    response = await sign_in_by_email("staff@example.com")

    [cookie] = [header for header in response.headers.get_list("set-cookie") if "backoffice_session" in header]
    assert {"HttpOnly", "SameSite=lax", "Path=/backoffice"} <= set(cookie.split("; "))


@pytest.mark.parametrize("address", ["member@example.com", "unknown@example.com"])
async def test_other_addresses_get_no_session(create_member, anonymous_client, sign_in_by_email, address):
    await create_member(email="member@example.com")

    response = await sign_in_by_email(address)

    assert response.status_code == 403
    assert await request_every_operation(anonymous_client) == {(303, SIGN_IN_PATH)}


async def test_app_token_opens_no_page_or_image(moderator):
    client = moderator.member.client
    client.cookies.set("backoffice_session", moderator.member.token)

    assert await request_every_operation(client) == {(303, SIGN_IN_PATH)}


async def test_revoked_role_opens_no_page_or_image(settings, moderator):
    await set_moderator_role(settings, "margaret@example.com", is_moderator=False)

    assert await request_every_operation(moderator.browser) == {(403, None)}


async def test_granted_address_signs_in_without_a_profile(settings, anonymous_client, sign_in_by_email):
    await set_moderator_role(settings, "new@example.com", is_moderator=True)

    await sign_in_by_email("new@example.com")

    assert "Granted moderator role" in await ModeratorClient(None, anonymous_client).get_text("/audit")


async def test_revoking_an_unknown_address_fails(app, settings):
    with pytest.raises(UnknownAddressError):
        await set_moderator_role(settings, "unknown@example.com", is_moderator=False)


async def test_session_ends_after_12_hours(moderator, advance_clock):
    advance_clock(hours=12)

    assert (await moderator.get()).headers["location"] == SIGN_IN_PATH


async def test_sign_out_revokes_the_cookie(moderator):
    cookies = dict(moderator.browser.cookies)
    await moderator.submit("/sign-out")
    moderator.browser.cookies.update(cookies)

    assert (await moderator.get()).headers["location"] == SIGN_IN_PATH


async def test_form_with_a_wrong_csrf_token_changes_nothing(context, moderator, create_member):
    report_id = await create_report(await create_member(), "profile", (await create_member()).user_id)

    response = await moderator.decide(report_id, "dismiss", csrf_token="wrong")

    assert (response.status_code, (await get_report(context, report_id)).status) == (403, "open")


async def test_moderator_cannot_see_or_decide_a_report_about_themselves(moderator, create_member):
    report_id = await create_report(await create_member(), "profile", moderator.member.user_id)

    responses = [
        await moderator.get(f"/reports/{report_id}"),
        await moderator.decide(report_id, "dismiss"),
        await moderator.act_on(moderator.member, "restore"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert report_id not in await moderator.get_text()


async def test_pages_allow_no_script(moderator):
    policy = (await moderator.get()).headers["content-security-policy"]

    assert policy.startswith("default-src 'none'; style-src 'self';")
    assert "script-src" not in policy


async def test_pages_are_not_cacheable(moderator):
    assert (await moderator.get()).headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "expected_status"), [(f"/reports/{uuid4()}", 404), ("?page=0", 422)], ids=["id", "page"]
)
async def test_invalid_path_gives_an_error_page(moderator, path, expected_status):
    response = await moderator.get(path)

    assert response.status_code == expected_status
    assert "Back to the queue" in response.text


async def test_audit_log_omits_decisions_about_its_viewer(moderator, create_moderator):
    other_moderator = await create_moderator()

    await other_moderator.act_on(moderator.member, "hide", reason="Reported by Anna")

    assert "Reported by Anna" in await other_moderator.get_text("/audit")
    assert "Reported by Anna" not in await moderator.get_text("/audit")
