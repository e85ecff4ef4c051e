from datetime import timedelta

import pygeohash
import pytest

from porchlight.policies.discovery import get_latest_birth_date
from tests.support.responses import get_error_code, get_items, get_user_ids

# Each case is (filters, the fields of a member who passes, the fields of one who does not).
ADVANCED_CASES = [
    ({"leanings": ["libertarian", "other"]}, {"leaning": "libertarian"}, {"leaning": "republican"}),
    ({"religions": ["catholic"]}, {"religion": "catholic"}, {"religion": "jewish"}),
    ({"educations": ["master"]}, {"education": "master"}, {"education": "bachelor"}),
    ({"hobbies": ["golf", "dogs"]}, {"hobbies": ["dogs", "cars"]}, {"hobbies": ["cars"]}),
    ({"isRecentlyActive": True}, {"inactive_minutes": 6 * 24 * 60}, {"inactive_minutes": 8 * 24 * 60}),
    ({"isNewMember": True}, {"account_age_days": 6}, {"account_age_days": 8}),
]


async def search_members(viewer, **filters):
    return await viewer.client.post("/discover/search", json=filters)


async def test_gender_filter_defaults_to_the_viewers_seeking(create_member):
    viewer = await create_member(seeking=["man"])
    man = await create_member(gender="man")
    woman = await create_member(gender="woman")

    assert get_user_ids(await search_members(viewer)) == [man.user_id]
    assert get_user_ids(await search_members(viewer, genders=["man", "woman"])) == [woman.user_id, man.user_id]


@pytest.mark.usefixtures("frozen_clock")
async def test_age_range_includes_both_ends_to_the_day(context, create_member):
    viewer = await create_member()
    today, one_day = context.now().date(), timedelta(days=1)
    for age in (25, 28):
        for birth_date in (get_latest_birth_date(age, today), get_latest_birth_date(age, today) + one_day):
            await create_member(birth_date=birth_date.isoformat())

    response = await search_members(viewer, minAge=25, maxAge=27)

    assert sorted(item["profile"]["age"] for item in get_items(response)) == [25, 27]


@pytest.mark.parametrize("filters", [{"minAge": 40, "maxAge": 30}, {"minAge": 17}, {"distanceBand": "under_3_km"}])
async def test_invalid_filter_is_refused(create_member, filters):
    viewer = await create_member(geohash5="dn6m9")

    assert get_error_code(await search_members(viewer, **filters)) == "invalid_request"


@pytest.mark.parametrize(
    ("distance_band", "expected_bands"),
    [
        ("under_10_km", ["under_10_km"]),
        ("under_50_km", ["under_10_km", "under_50_km"]),
        ("under_200_km", ["under_10_km", "under_50_km", "under_200_km"]),
        (None, ["under_10_km", "under_50_km", "under_200_km", "over_200_km", None]),
        ("over_200_km", ["under_10_km", "under_50_km", "under_200_km", "over_200_km", None]),
    ],
)
async def test_distance_filter_admits_its_band_and_nearer_ones(create_member, distance_band, expected_bands):
    viewer = await create_member(geohash5="dn6m9")
    for index, geohash5 in enumerate(["dn6m9", "dn6hr", "dn5r6", "9vg4m", None]):
        await create_member(geohash5=geohash5, inactive_minutes=index)

    response = await search_members(viewer, distanceBand=distance_band)

    assert [item["profile"]["distanceBand"] for item in get_items(response)] == expected_bands


async def test_distance_does_not_affect_the_order(create_member):
    viewer = await create_member(geohash5="dn6m9")
    cells = ["dn6hr", "dn6m9", "dn5r6"]
    members = [await create_member(geohash5=cell, inactive_minutes=index) for index, cell in enumerate(cells)]

    response = await search_members(viewer, distanceBand="under_200_km")

    assert get_user_ids(response) == [member.user_id for member in members]


async def test_swipe_applies_the_same_filters(create_member):
    viewer, member = await create_member(geohash5="dn6m9"), await create_member(geohash5="dn6m9")
    await create_member(geohash5="9vg4m")
    await create_member(geohash5="dn6m9", gender="man")

    response = await viewer.client.post("/swipe/candidates", json={"genders": ["woman"], "distanceBand": "under_10_km"})

    assert get_user_ids(response) == [member.user_id]


async def test_distance_filter_crosses_longitude_180(create_member):
    viewer = await create_member(geohash5=pygeohash.encode(52, 179.99, 5))
    await create_member(geohash5=pygeohash.encode(52, -179.99, 5))

    [result] = get_items(await search_members(viewer, distanceBand="under_10_km"))

    assert result["profile"]["distanceBand"] == "under_10_km"


async def test_distance_filter_follows_a_member_who_moves(create_member):
    viewer = await create_member(geohash5="dn6m9")
    member = await create_member(geohash5="9vg4m")

    await member.client.put("/me/location", json={"geohash5": "dn6m8"})

    assert get_user_ids(await search_members(viewer, distanceBand="under_10_km")) == [member.user_id]


async def test_distance_filter_without_a_location_is_refused(create_member):
    viewer = await create_member(geohash5=None)

    response = await search_members(viewer, distanceBand="under_50_km")

    assert response.json()["error"]["details"]["fields"][0]["field"] == "distanceBand"


@pytest.mark.parametrize(("filters", "passing_fields", "failing_fields"), ADVANCED_CASES)
async def test_advanced_filter_narrows_the_results(create_member, filters, passing_fields, failing_fields):
    viewer = await create_member(is_upgraded=True)
    member = await create_member(**passing_fields)
    await create_member(**failing_fields)

    assert get_user_ids(await search_members(viewer, **filters)) == [member.user_id]


@pytest.mark.parametrize("filters", [filters for filters, _, _ in ADVANCED_CASES])
async def test_advanced_filter_requires_an_upgrade(create_member, filters):
    viewer = await create_member()

    assert get_error_code(await search_members(viewer, **filters)) == "upgrade_required"
    assert get_error_code(await viewer.client.post("/swipe/candidates", json=filters)) == "upgrade_required"
