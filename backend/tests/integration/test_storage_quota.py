import asyncio
from datetime import datetime
from uuid import UUID

import pytest

from porchlight.models.media import MediaUsage
from porchlight.modules.media.queries import build_media
from porchlight.modules.media.renditions import create_renditions
from porchlight.policies.media import STORAGE_QUOTA
from tests.support.images import create_upload, encode_image, upload_image
from tests.support.members import PROFILE_FIELDS
from tests.support.responses import get_error_code


@pytest.fixture
async def uploader(create_member, context, insert_rows):
    """A member whose profile photo and sent images leave one use of `STORAGE_QUOTA`."""
    member = await create_member()
    renditions = create_renditions(encode_image())
    owner_id, row_count = UUID(member.user_id), STORAGE_QUOTA.count - 2
    await insert_rows(*(build_media(owner_id, renditions, MediaUsage.MESSAGE, context.now()) for _ in range(row_count)))
    return member


async def test_upload_over_the_quota_is_refused_with_its_available_time(uploader, context):
    await create_upload(uploader)

    response = await upload_image(uploader)

    assert (response.status_code, get_error_code(response)) == (429, "storage_limit_reached")
    remaining_time = datetime.fromisoformat(response.json()["error"]["details"]["availableAt"]) - context.now()
    assert remaining_time / STORAGE_QUOTA.window == pytest.approx(1, abs=0.001)


async def test_refusal_precedes_decoding(uploader):
    await create_upload(uploader)

    assert get_error_code(await upload_image(uploader, b"not an image")) == "storage_limit_reached"


async def test_refusal_deletes_no_upload(uploader):
    key = await create_upload(uploader)

    await upload_image(uploader)

    assert (await uploader.client.get(f"/media/{key}")).status_code == 200


async def test_concurrent_uploads_share_the_last_use(uploader):
    responses = await asyncio.gather(*(upload_image(uploader) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


async def test_quota_is_available_again_after_its_window(uploader, advance_clock):
    await create_upload(uploader)

    advance_clock(days=STORAGE_QUOTA.window.days)

    assert (await upload_image(uploader)).status_code == 200


async def test_removed_profile_photo_does_not_count(uploader):
    fields = {**PROFILE_FIELDS, "photoKeys": [await create_upload(uploader)]}

    (await uploader.client.put("/me/profile", json=fields)).raise_for_status()

    assert (await upload_image(uploader)).status_code == 200


async def test_quota_is_per_member(uploader, create_member):
    await create_upload(uploader)

    assert (await upload_image(await create_member())).status_code == 200
