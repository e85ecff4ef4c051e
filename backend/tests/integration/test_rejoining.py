"""A member deletes their account and signs in with the same address."""

from uuid import UUID

import pytest

from tests.support.images import create_upload
from tests.support.members import PROFILE_FIELDS
from tests.support.reports import create_report, create_reports, get_report

ADDRESS = "victor@gmail.com"


@pytest.fixture
async def offender(create_member):
    return await create_member(email=ADDRESS)


async def test_same_address_creates_a_new_user(offender, sign_in):
    await offender.delete_account()

    account = await (await sign_in("email", ADDRESS)).get_me()

    assert account["userId"] != offender.user_id
    assert (account["status"], account["profile"]) == ("active", None)


@pytest.mark.parametrize("provider", ["email", "google", "apple"])
async def test_new_user_inherits_a_suspension(mark_suspended, offender, sign_in, provider):
    await mark_suspended(offender)
    await offender.delete_account()

    assert (await (await sign_in(provider, ADDRESS)).get_me())["status"] == "suspended"


async def test_new_user_inherits_an_open_report(context, offender, reporter, sign_in):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()

    new_user = await sign_in("email", ADDRESS)

    assert (await get_report(context, report_id)).reported_id == UUID(new_user.user_id)


async def test_new_user_inherits_a_suspension_decided_after_deletion(moderator, offender, reporter, sign_in):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()
    await moderator.decide(report_id, "suspend", suspension_reason="scam")

    account = await (await sign_in("email", ADDRESS)).get_me()

    assert (account["status"], account["suspensionReason"]) == ("suspended", "scam")


async def test_decision_on_an_inherited_report_applies_to_the_new_user(moderator, offender, reporter, sign_in):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()
    new_user = await sign_in("email", ADDRESS)

    await moderator.decide(report_id, "suspend", suspension_reason="spam")

    assert (await new_user.client.get("/me")).status_code == 401


async def test_new_user_inherits_an_auto_hide(offender, create_member, sign_in):
    await create_reports(create_member, "profile", offender.user_id)
    await offender.delete_account()
    new_user = await sign_in("email", ADDRESS)
    fields = {**PROFILE_FIELDS, "photoKeys": [await create_upload(new_user)]}

    response = await new_user.client.put("/me/profile", json=fields)

    assert response.json()["profile"]["isUnderReview"] is True
