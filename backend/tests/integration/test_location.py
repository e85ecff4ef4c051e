from tests.support.responses import get_error_code


async def save_location(member, geohash5):
    return await member.client.put("/me/location", json={"geohash5": geohash5})


async def test_precise_geohash_is_refused(create_member):
    assert get_error_code(await save_location(await create_member(), "dn6m9xyz")) == "invalid_request"


async def test_sixth_location_change_in_a_day_is_refused(create_member):
    member = await create_member()
    for last_character in "12345":
        (await save_location(member, f"dn6m{last_character}")).raise_for_status()

    assert get_error_code(await save_location(member, "dn6m6")) == "location_limit_reached"


async def test_location_can_be_removed_after_quota_is_used(create_member):
    member = await create_member()
    for last_character in "12345":
        await save_location(member, f"dn6m{last_character}")

    assert (await save_location(member, None)).json()["profile"]["geohash5"] is None
