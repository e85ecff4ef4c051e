import pytest

from dev.photos import IMAGE_DIRECTORY
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids

AD_FIELDS = {"title": "County fair", "subtitle": "This Saturday", "destination": "community", "is_active": "on"}
ROOM_FIELDS = {"name": "Gardening", "topic": "Tomatoes", "banner": "front_porch", "sort_index": "99"}
IMAGE_FILES = {"image": ("ad.jpg", (IMAGE_DIRECTORY / "scene-01.jpg").read_bytes())}


async def list_ads(member):
    return {ad["title"]: ad for ad in get_items(await member.client.get("/ads"))}


async def test_new_ad_reaches_members(moderator, member):
    fields = {**AD_FIELDS, "destination": "link", "link_url": "https://fair.example/tickets"}

    await moderator.submit("/ads/editor", IMAGE_FILES, **fields)

    assert (await list_ads(member))["County fair"]["linkUrl"] == "https://fair.example/tickets"


async def test_saved_ad_is_in_the_audit_log(moderator):
    await moderator.submit("/ads/editor", IMAGE_FILES, **AD_FIELDS)

    assert "Saved ad: County fair" in await moderator.get_text("/audit")


@pytest.fixture
async def paused_ad_id(moderator, member):
    await moderator.submit("/ads/editor", IMAGE_FILES, **AD_FIELDS)
    ad_id = (await list_ads(member))["County fair"]["id"]
    await moderator.submit(f"/ads/editor?ad_id={ad_id}", **{**AD_FIELDS, "is_active": ""})
    return ad_id


async def test_paused_ad_is_not_listed(member, paused_ad_id):
    assert paused_ad_id not in [ad["id"] for ad in (await list_ads(member)).values()]


async def test_paused_ad_keeps_its_image(moderator, paused_ad_id):
    assert (await moderator.get(f"/ads/{paused_ad_id}/image")).headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize(
    ("fields", "files", "expected_error"),
    [
        ({}, None, "Choose an image."),
        ({}, {"image": ("ad.jpg", b"not an image")}, "We couldn’t read that image."),
        ({"title": "x" * 21}, IMAGE_FILES, "Keep it to 20 characters."),
        ({"destination": "link"}, IMAGE_FILES, "A link needs a web address."),
        ({"destination": "link", "link_url": "http://fair.example"}, IMAGE_FILES, "URL scheme should be"),
    ],
)
async def test_invalid_ad_is_shown_again_with_its_error(moderator, fields, files, expected_error):
    response = await moderator.submit("/ads/editor", files, **{**AD_FIELDS, **fields})

    assert response.status_code == 422
    assert expected_error in response.text
    assert 'value="This Saturday"' in response.text


async def test_new_chatroom_reaches_members(moderator, member):
    await moderator.submit("/chatrooms/editor", **ROOM_FIELDS, is_active="on")

    assert get_items(await member.client.get("/chatrooms"))[-1]["name"] == "Gardening"


async def test_closing_a_chatroom_notifies_its_members(moderator, member):
    room_id = (await list_room_ids(member))[0]
    await join_room(member, room_id)

    await moderator.submit(f"/chatrooms/editor?room_id={room_id}", **ROOM_FIELDS)

    assert len(await (await member.get_socket()).drain("room.closed")) == 1
    assert room_id not in await list_room_ids(member)
