from uuid import UUID, uuid4

import pytest

from tests.support.likes import create_match, rate_member, visit_member
from tests.support.members import MemberClient
from tests.support.responses import get_error_code


async def get_detail(viewer, member):
    return (await viewer.client.get(f"/profiles/{member.user_id}")).raise_for_status().json()


async def test_profile_holds_only_public_fields(create_member):
    detail = await get_detail(await create_member(), await create_member(geohash5="dn6m9"))

    assert set(detail["profile"]) == {
        *("userId", "displayName", "age", "leaning", "photoKey", "distanceBand"),
        *("gender", "religion", "education", "hobbies", "bio", "photoKeys"),
    }


async def test_common_traits_are_those_of_both_members(create_member):
    viewer = await create_member(leaning="libertarian", religion="catholic", hobbies=["golf", "dogs"])
    member = await create_member(leaning="republican", religion="catholic", hobbies=["dogs", "cars"])

    detail = await get_detail(viewer, member)

    assert detail["inCommon"] == {"leaning": None, "religion": "catholic", "hobbies": ["dogs"]}


async def test_unspecific_values_are_not_common_traits(create_member):
    fields = {"leaning": "other", "religion": "undisclosed"}

    detail = await get_detail(await create_member(**fields), await create_member(**fields))

    assert detail["inCommon"] == {"leaning": None, "religion": None, "hobbies": []}


async def test_detail_holds_the_own_verdict_and_the_match(create_member):
    viewer, member = await create_member(), await create_member()
    match = await create_match(member, viewer)

    detail = await get_detail(viewer, member)

    assert (detail["verdict"], detail["match"]) == ("hot", match)


@pytest.mark.parametrize(("is_upgraded", "verdict"), [(False, "hot"), (False, "not"), (True, "not")])
async def test_detail_is_unchanged_by_a_verdict_that_the_viewer_may_not_know(create_member, is_upgraded, verdict):
    viewer, member = await create_member(is_upgraded=is_upgraded), await create_member()
    expected_detail = await get_detail(viewer, member)

    await rate_member(member, viewer, verdict)

    assert await get_detail(viewer, member) == expected_detail


async def test_detail_shows_a_received_like_to_an_upgraded_viewer(create_member):
    viewer, member = await create_member(is_upgraded=True), await create_member()

    await rate_member(member, viewer)

    assert (await get_detail(viewer, member))["likesYou"] is True


async def test_hidden_photo_is_omitted(create_member, update_profile):
    member = await create_member(photos=["woman-01", "scene-01"])
    hidden_key, visible_key = (await member.get_profile())["photoKeys"]
    await update_profile(member, hidden_photo_keys=[UUID(hidden_key)])

    profile = (await get_detail(await create_member(), member))["profile"]

    assert (profile["photoKey"], profile["photoKeys"]) == (visible_key, [visible_key])


async def test_member_whose_only_photo_is_hidden_has_no_photo(viewer, member, update_profile):
    await update_profile(member, hidden_photo_keys=[UUID(await member.get_photo_key())])

    profile = (await get_detail(viewer, member))["profile"]

    assert (profile["photoKey"], profile["photoKeys"]) == (None, [])


async def test_forbidden_profile_is_indistinguishable_from_a_missing_one(create_member, create_block):
    viewer, blocker = await create_member(), await create_member()
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    await create_block(blocker, viewer)
    missing_response = await viewer.client.get(f"/profiles/{uuid4()}")

    for member in (blocker, hidden_member):
        response = await viewer.client.get(f"/profiles/{member.user_id}")

        assert (response.status_code, response.json()) == (404, missing_response.json())


@pytest.mark.parametrize("contact_viewer", [visit_member, rate_member, MemberClient.send_message])
async def test_hidden_profile_opens_for_a_member_whom_it_has_contacted(viewer, create_member, contact_viewer):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)

    await contact_viewer(hidden_member, viewer)

    assert (await get_detail(viewer, hidden_member))["profile"]["userId"] == hidden_member.user_id


async def test_not_verdict_does_not_open_a_hidden_profile(viewer, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)

    await rate_member(hidden_member, viewer, "not")

    assert get_error_code(await viewer.client.get(f"/profiles/{hidden_member.user_id}")) == "not_found"
