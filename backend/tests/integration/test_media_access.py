from uuid import UUID, uuid4

from sqlalchemy import update

from porchlight.models.conversations import Message
from porchlight.models.profiles import Profile
from tests.support.images import create_upload, get_media_status, send_image


async def test_profile_photo_is_served_to_another_member(create_member):
    assert await get_media_status(await create_member(), await (await create_member()).get_photo_key()) == 200


async def test_profile_photo_requires_a_session(create_member, anonymous_client):
    response = await anonymous_client.get(f"/media/{await (await create_member()).get_photo_key()}")

    assert response.status_code == 401


async def test_profile_photo_is_missing_for_a_user_without_a_profile(create_member):
    viewer = await create_member(has_profile=False)

    assert await get_media_status(viewer, await (await create_member()).get_photo_key()) == 404


async def test_profile_photo_is_missing_for_a_blocked_member(create_member, create_block):
    owner, viewer = await create_member(), await create_member()
    await create_block(owner, viewer)

    assert await get_media_status(viewer, await owner.get_photo_key()) == 404


async def test_photo_of_a_hidden_profile_is_indistinguishable_from_an_unknown_key(create_member):
    owner, viewer = await create_member(is_upgraded=True, hide_profile=True), await create_member()

    hidden_response = await viewer.client.get(f"/media/{await owner.get_photo_key()}")
    unknown_response = await viewer.client.get(f"/media/{uuid4()}")

    assert (hidden_response.status_code, hidden_response.json()) == (404, unknown_response.json())


async def test_hidden_photo_is_served_only_to_its_owner(execute_statement, create_member):
    owner, viewer = await create_member(photos=["man-01", "scene-01"]), await create_member()
    key = await owner.get_photo_key()
    await execute_statement(update(Profile).values(hidden_photo_keys=[uuid4(), UUID(key)]))

    assert [await get_media_status(member, key) for member in (owner, viewer)] == [200, 404]


async def test_suspended_member_gets_only_their_own_photos(mark_suspended, create_member):
    viewer, other_member = await create_member(), await create_member()
    keys = [await member.get_photo_key() for member in (viewer, other_member)]
    await mark_suspended(viewer)

    assert [await get_media_status(viewer, key) for key in keys] == [200, 404]


async def test_unattached_upload_is_missing_for_another_member(create_member):
    assert await get_media_status(await create_member(), await create_upload(await create_member())) == 404


async def test_message_image_is_served_only_to_the_participants(create_member):
    sender, recipient, third_member = (
        await create_member(is_upgraded=True),
        await create_member(),
        await create_member(),
    )
    await sender.send_message(third_member)

    key = await send_image(sender, recipient)

    assert [await get_media_status(member, key) for member in (sender, recipient, third_member)] == [200, 200, 404]


async def test_message_image_is_missing_after_a_block(create_member, create_block):
    sender, recipient = await create_member(is_upgraded=True), await create_member()
    key = await send_image(sender, recipient)
    await create_block(sender, recipient)

    assert await get_media_status(recipient, key) == 404


async def test_image_of_a_hidden_message_is_missing(execute_statement, create_member):
    sender, recipient = await create_member(is_upgraded=True), await create_member()
    key = await send_image(sender, recipient)
    await execute_statement(update(Message).values(is_hidden=True))

    assert await get_media_status(recipient, key) == 404
