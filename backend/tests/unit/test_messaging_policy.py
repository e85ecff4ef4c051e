import pytest

from porchlight.policies.messaging import is_payment_request


@pytest.mark.parametrize(
    "body",
    ["Could you wire me $400?", "just buy a GIFT CARD", "I can teach you Bitcoin", "I need some money by Friday"],
)
def test_payment_request_is_recognized(body):
    assert is_payment_request(body)


@pytest.mark.parametrize("body", ["Tickets are $20, my treat.", "Send me a photo of your dog!", "I love Johnny Cash"])
def test_ordinary_text_is_not_a_payment_request(body):
    assert not is_payment_request(body)
