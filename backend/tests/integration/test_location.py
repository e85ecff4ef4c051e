from tests.support.responses import get_error_code
from tests.support.tables import find_tables_containing


async def save_location(member, geohash5):
    return await member.client.put("/me/location", json={"geohash5": geohash5})


async def exhaust_quota(member):
    for last_character in "12345":
        (await save_location(member, f"dn6m{last_character}")).raise_for_status()


async def test_precise_geohash_is_refused(create_member):
    assert get_error_code(await save_location(await create_member(), "dn6m9xyz")) == "invalid_request"


async def test_previous_location_is_not_stored(member, context):
    await save_location(member, "dn6m9")

    await save_location(member, "9vg4m")

    assert [await find_tables_containing(context, value) for value in ("dn6m9", "9vg4m")] == [set(), {"profiles"}]


async def test_sixth_location_change_in_a_day_is_refused(member):
    await exhaust_quota(member)

    assert get_error_code(await save_location(member, "dn6m6")) == "location_limit_reached"


async def test_location_can_change_again_after_a_day(member, advance_clock):
    await exhaust_quota(member)

    advance_clock(days=1)

    assert (await save_location(member, "dn6m6")).json()["profile"]["geohash5"] == "dn6m6"


async def test_location_can_be_removed_after_quota_is_used(member):
    await exhaust_quota(member)

    assert (await save_location(member, None)).json()["profile"]["geohash5"] is None
