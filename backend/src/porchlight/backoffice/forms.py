"""Validates a submitted form and keeps what was typed, so that a refused form can be shown again."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from porchlight.backoffice.labels import ERROR_TEXTS
from porchlight.core.errors import ApiError

ModelT = TypeVar("ModelT", bound=BaseModel)

# The key of an error that concerns the whole form.
FORM_ERROR_KEY = "form"


@dataclass
class FormState:
    values: Mapping[str, object] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)
    status_code: int = 200

    def add_error(self, field_name: str, text: str, status_code: int = 422) -> None:
        self.errors.setdefault(field_name, text)
        self.status_code = status_code

    def add_refusal(self, error: ApiError) -> None:
        """Show a service's refusal on the form. One that has no text for moderators is raised again."""
        if error.body.code not in ERROR_TEXTS:
            raise error
        self.add_error(FORM_ERROR_KEY, ERROR_TEXTS[error.body.code], error.status_code)

    def validate(self, model: type[ModelT]) -> ModelT | None:
        """Return the values as `model`, or record an error for each invalid field and return None."""
        try:
            return model.model_validate({name: value for name, value in self.values.items() if value != ""})
        except ValidationError as error:
            for details in error.errors():
                self.add_error(str(details["loc"][0]), _get_error_text(details))
            return None


def _get_error_text(details: ErrorDetails) -> str:
    match details["type"]:
        case "missing" | "string_too_short" | "too_short":
            return "This is required."
        case "string_too_long" | "too_long":
            return f"Keep it to {details['ctx']['max_length']} characters."
        case _:
            return details["msg"].removeprefix("Value error, ")


async def read_form(request: Request) -> FormState:
    """Return the text fields of the request's form. Browsers send line breaks as CRLF, which would count twice."""
    fields = (await request.form()).items()
    return FormState({name: value.replace("\r\n", "\n") for name, value in fields if isinstance(value, str)})
