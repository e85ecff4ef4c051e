from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from porchlight.core.schemas import ApiModel, Text
from porchlight.policies.sign_in import Provider


class AuthorizationRequest(BaseModel):
    """The query of an OAuth 2.0 authorization request with PKCE. Its names are those of RFC 7636."""

    redirect_uri: str
    state: Annotated[str, Field(pattern=r"^[\x20-\x7e]{1,256}$")]
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"] = "S256"


class ProviderResponse(BaseModel):
    """What Google or Apple sends to the callback."""

    state: Text = ""
    code: Text | None = None
    error: Text | None = None


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Provider
    subject: str
    vouched_email: str | None
    encrypted_refresh_token: bytes | None = None


class ProviderList(ApiModel):
    providers: list[Provider]


class SessionRequest(ApiModel):
    code: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")]
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class NewSession(ApiModel):
    token: str
    has_profile: bool
