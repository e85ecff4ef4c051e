from typing import Annotated

from pydantic import Field

from porchlight.core.schemas import ApiModel, Text
from porchlight.policies.subscriptions import MAX_RECEIPT_LENGTH


class ReceiptSubmission(ApiModel):
    receipt: Annotated[Text, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]
