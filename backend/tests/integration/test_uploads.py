import asyncio
import io

import pytest
from PIL import Image

from porchlight.policies.media import MAX_UPLOAD_BYTES, UPLOAD_QUOTA
from tests.support.images import create_upload, encode_image, get_media_status, upload_image
from tests.support.responses import get_error_code


async def test_user_without_a_profile_can_upload(create_member):
    assert (await upload_image(await create_member(has_profile=False))).status_code == 200


async def test_upload_is_served_at_its_reported_size(member):
    upload = (await upload_image(member, encode_image(Image.new("RGB", (3200, 2400))))).json()

    response = await member.client.get(f"/media/{upload['key']}")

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


async def test_job_deletes_only_old_unattached_uploads(create_member, advance_clock, run_jobs):
    member = await create_member()
    old_key = await create_upload(member)
    advance_clock(days=7)
    keys = [old_key, await create_upload(member), await member.get_photo_key()]

    await run_jobs()

    assert [await get_media_status(member, key) for key in keys] == [404, 200, 200]
