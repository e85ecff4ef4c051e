import pytest
from pydantic import ValidationError

from dev.settings import DevSettings


def test_partly_configured_provider_names_the_missing_setting():
    with pytest.raises(ValidationError, match="set APPLE_TEAM_ID"):
        DevSettings(apple_team_id=None)


def test_malformed_apple_key_is_refused_at_startup():
    with pytest.raises(ValidationError, match="apple_private_key"):
        DevSettings(apple_private_key="not a key")
