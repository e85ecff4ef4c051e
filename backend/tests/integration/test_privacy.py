import pytest

from tests.support.responses import get_error_code, get_user_ids
from tests.support.store import apply_store_action, buy_plan, submit_receipt

FLAGS = ["hideVisits", "hideProfile"]


async def save_privacy(member, **flags):
    return await member.client.put("/me/privacy", json={"hideVisits": False, "hideProfile": False, **flags})


@pytest.fixture
async def lapsed_member(create_member):
    member = await create_member(is_upgraded=True, hide_visits=True, hide_profile=True)
    await apply_store_action(member, "expire")
    return member


@pytest.mark.parametrize("flag", FLAGS)
async def test_upgraded_member_turns_on_a_flag(create_member, flag):
    member = await create_member(is_upgraded=True)

    await save_privacy(member, **{flag: True})

    assert (await member.get_profile())[flag] is True


@pytest.mark.parametrize("flag", FLAGS)
async def test_free_member_cannot_turn_on_a_flag(create_member, flag):
    member = await create_member()

    response = await save_privacy(member, **{flag: True})

    assert (response.status_code, get_error_code(response)) == (403, "upgrade_required")
    assert (await member.get_profile())[flag] is False


async def test_lapsed_member_keeps_one_flag_while_turning_off_the_other(lapsed_member):
    profile = (await save_privacy(lapsed_member, hideProfile=True)).json()["profile"]

    assert (profile["hideVisits"], profile["hideProfile"]) == (False, True)


async def test_lapse_keeps_profile_out_of_discover(lapsed_member, create_member):
    viewer = await create_member()

    assert get_user_ids(await viewer.client.post("/discover/search", json={})) == []


async def test_lapse_keeps_visits_hidden(lapsed_member, create_member):
    visited_member = await create_member()

    await lapsed_member.client.post("/visits", json={"visitedId": visited_member.user_id})

    assert (await visited_member.client.get("/visits")).json()["totalCount"] == 0


@pytest.mark.parametrize("flag", ["hide_visits", "hide_profile"])
@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/discover/search"), ("POST", "/swipe/candidates"), ("GET", "/profiles/{user_id}")]
)
async def test_lapse_with_either_flag_locks_browsing(create_member, other_member, flag, method, path):
    member = await create_member(is_upgraded=True, **{flag: True})
    await apply_store_action(member, "expire")

    response = await member.client.request(method, path.format(user_id=other_member.user_id))

    assert (response.status_code, get_error_code(response)) == (403, "browsing_locked")


async def test_lapse_keeps_messaging_open(lapsed_member, create_member):
    message = await lapsed_member.send_message(await create_member(), "Still here")

    assert message["body"] == "Still here"


async def test_turning_off_both_flags_unlocks_browsing(lapsed_member):
    await save_privacy(lapsed_member)

    assert (await lapsed_member.client.post("/discover/search")).status_code == 200


async def test_renewing_unlocks_browsing(lapsed_member):
    await submit_receipt(lapsed_member, await buy_plan(lapsed_member))

    assert (await lapsed_member.client.post("/discover/search")).status_code == 200
