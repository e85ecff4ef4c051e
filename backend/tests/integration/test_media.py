import asyncio
import io
from uuid import UUID, uuid4

import pytest
from PIL import Image
from sqlalchemy import update

from porchlight.models.conversations import Message
from porchlight.models.profiles import Profile
from porchlight.policies.media import MAX_UPLOAD_BYTES, UPLOAD_QUOTA
from tests.support.images import create_upload, encode_image, upload_image
from tests.support.responses import get_error_code


async def get_media_status(viewer, key):
    return (await viewer.client.get(f"/media/{key}")).status_code


async def send_image(sender, recipient):
    key = await create_upload(sender)
    await sender.send_message(recipient, "", kind="image", mediaKey=key)
    return key


async def test_user_without_a_profile_uploads_an_image(create_member):
    user = await create_member(has_profile=False)

    upload = (await upload_image(user, encode_image(Image.new("RGB", (3200, 2400))))).json()

    response = await user.client.get(f"/media/{upload['key']}")
    assert (upload["width"], upload["height"]) == Image.open(io.BytesIO(response.content)).size == (1600, 1200)


async def test_size_parameter_selects_the_thumbnail(create_member):
    member = await create_member()

    response = await member.client.get(f"/media/{await member.get_photo_key()}", params={"size": "thumbnail"})

    assert max(Image.open(io.BytesIO(response.content)).size) == 640


async def test_file_that_is_not_an_image_is_refused(create_member):
    assert get_error_code(await upload_image(await create_member(), b"plain text")) == "invalid_image"


async def test_request_without_a_file_is_refused(create_member):
    member = await create_member()

    assert get_error_code(await member.client.post("/media", json={})) == "invalid_request"


async def test_file_of_the_maximum_size_is_accepted(create_member):
    response = await upload_image(await create_member(), encode_image().ljust(MAX_UPLOAD_BYTES, b"\0"))

    assert response.status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_oversized_file_is_refused(create_member, excess_bytes):
    response = await upload_image(await create_member(), encode_image().ljust(MAX_UPLOAD_BYTES + excess_bytes, b"\0"))

    assert (response.status_code, get_error_code(response)) == (413, "payload_too_large")


async def test_anonymous_upload_is_refused_before_its_body_is_sent(anonymous_client):
    reader, writer = await asyncio.open_connection(anonymous_client.base_url.host, anonymous_client.base_url.port)
    writer.write(
        b"POST /media HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000\r\n"
        b"Content-Type: multipart/form-data; boundary=x\r\n\r\n"
    )

    status_line = await asyncio.wait_for(reader.readline(), timeout=10)
    writer.close()

    assert status_line.startswith(b"HTTP/1.1 401")


async def test_uploads_are_rate_limited(context, create_member):
    member = await create_member()
    for _ in range(UPLOAD_QUOTA.count):
        await context.rate_limiter.consume("upload", UPLOAD_QUOTA, member.user_id)

    assert get_error_code(await upload_image(member)) == "rate_limited"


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


async def test_photo_of_a_hidden_profile_looks_like_an_unknown_key(create_member):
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


async def test_job_deletes_only_old_unattached_uploads(create_member, advance_clock, run_jobs):
    member = await create_member()
    old_key = await create_upload(member)
    advance_clock(days=7)
    keys = [old_key, await create_upload(member), await member.get_photo_key()]

    await run_jobs()

    assert [await get_media_status(member, key) for key in keys] == [404, 200, 200]
