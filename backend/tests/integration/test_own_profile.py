from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.photos import build_photo
from porchlight.models.media import Media, MediaUsage
from porchlight.policies.profile import Hobby
from tests.support.members import PROFILE_FIELDS
from tests.support.responses import get_error_code


@pytest.fixture
async def new_user(create_member):
    return await create_member(has_profile=False)


@pytest.fixture
def store_upload(context, insert_rows):
    async def insert_upload(member):
        photo = build_photo(UUID(member.user_id), "man-01", MediaUsage.UNATTACHED, context.now())
        await insert_rows(photo)
        return str(photo.key)

    return insert_upload


@pytest.fixture
async def save_profile(new_user, store_upload):
    valid_fields = {**PROFILE_FIELDS, "photoKeys": [await store_upload(new_user)]}
    return lambda **fields: new_user.client.put("/me/profile", json={**valid_fields, **fields})


async def test_saved_profile_is_returned_by_me(new_user, save_profile):
    await save_profile()

    assert (await new_user.get_profile())["bio"] == "Builds bookshelves."


async def test_user_without_profile_cannot_use_member_routes(new_user):
    assert get_error_code(await new_user.client.get("/conversations")) == "profile_required"


async def test_underage_birth_date_is_refused(save_profile, context):
    birth_date = context.now().date() - timedelta(days=17 * 366)

    assert get_error_code(await save_profile(birthDate=birth_date.isoformat())) == "underage"


async def test_birth_date_cannot_change_after_onboarding(save_profile):
    await save_profile()

    assert get_error_code(await save_profile(birthDate="1990-01-01")) == "birth_date_locked"


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("  Mary \n Ann ", "Mary Ann"), ("李明", "李明"), ("محمد", "محمد"), ("𠮷" * 30, "𠮷" * 30)],
)
async def test_name_in_any_script_is_stored_without_extra_spaces(save_profile, typed_name, expected_name):
    response = await save_profile(displayName=typed_name)

    assert response.json()["profile"]["displayName"] == expected_name


async def test_bio_limit_counts_code_points(save_profile):
    assert (await save_profile(bio="🌻" * 500)).json()["profile"]["bio"] == "🌻" * 500


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " D "),
        ("displayName", "D" * 31),
        ("displayName", "\u200b\u200b"),
        ("displayName", "Dan\u202eiel"),
        ("bio", "x" * 501),
        ("bio", "a\x00b"),
        ("seeking", []),
        ("photoKeys", []),
        ("photoKeys", [str(uuid4()) for _ in range(7)]),
        ("hobbies", list(Hobby)[:11]),
        ("religion", "unknown"),
        ("birthDate", "1899-12-31"),
        ("isModerator", True),
    ],
)
async def test_invalid_field_is_named_in_error(save_profile, field, value):
    response = await save_profile(**{field: value})

    assert [error["field"] for error in response.json()["error"]["details"]["fields"]] == [field]


async def test_lone_surrogate_is_refused(new_user):
    headers = {"Content-Type": "application/json"}

    response = await new_user.client.put("/me/profile", content=rb'{"bio": "\ud83d", "\ud83d": 1}', headers=headers)

    assert get_error_code(response) == "invalid_request"


async def test_upload_of_another_member_cannot_be_attached(save_profile, store_upload, create_member):
    foreign_key = await store_upload(await create_member())

    assert get_error_code(await save_profile(photoKeys=[foreign_key])) == "media_unavailable"


async def test_removed_photo_is_deleted(new_user, save_profile, store_upload, context):
    [removed_key] = (await save_profile()).json()["profile"]["photoKeys"]

    await save_profile(photoKeys=[await store_upload(new_user)])

    async with context.database.read() as session:
        assert await session.get(Media, UUID(removed_key)) is None
