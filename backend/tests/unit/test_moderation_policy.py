from uuid import uuid4

import pytest

from porchlight.policies.moderation import ReportTargetType, should_auto_hide

REPORTER_IDS = [uuid4() for _ in range(4)]


@pytest.mark.parametrize("target_type", list(ReportTargetType))
def test_only_profiles_and_photos_are_auto_hidden(target_type):
    assert should_auto_hide(target_type, set(REPORTER_IDS), set()) == (target_type in ("profile", "photo"))


@pytest.mark.parametrize(("dismissed_count", "expected"), [(1, True), (2, False)])
def test_dismissed_reporters_do_not_count(dismissed_count, expected):
    dismissed_ids = set(REPORTER_IDS[:dismissed_count])

    assert should_auto_hide(ReportTargetType.PHOTO, set(REPORTER_IDS), dismissed_ids) == expected
