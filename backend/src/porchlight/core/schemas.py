"""Base classes and field types of everything that the API sends or receives."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_control_characters(text: str) -> str:
    if match := _CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError(f"text contains the control character U+{ord(match.group()):04X}")
    return text


# Text from a client. Add limits with `Annotated[Text, Field(max_length=...)]`; they count code points after trimming.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_control_characters)]
