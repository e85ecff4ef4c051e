import pytest

from porchlight.core.logging import summarize_exception


def test_exception_is_logged_by_type_without_its_message():
    with pytest.raises(ValueError, match="private text") as error:
        int("private text")

    event = summarize_exception(None, "error", {"event": "request_failed", "exc_info": error.value})

    assert event["exception"] == "ValueError"
    assert "private text" not in str(event)
