from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.sign_in import Provider


class Identity(Base):
    """One way for a user to sign in. For the provider `email`, `subject` is the lower-case address."""

    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # Apple requires its revocation when the account is deleted.
    encrypted_refresh_token: Mapped[bytes | None]


class EmailCode(Base):
    """The newest code of an e-mail sign-in attempt. The client's PKCE challenge identifies the attempt."""

    __tablename__ = "email_codes"

    code_challenge: Mapped[str] = mapped_column(primary_key=True)
    address: Mapped[str]
    code_hash: Mapped[bytes]
    failure_count: Mapped[int]
    is_replacement: Mapped[bool]
    expires_at: Mapped[datetime]


class EmailCodeFailure(Base):
    __tablename__ = "email_code_failures"
    __table_args__ = (Index(None, "address_hash", "failed_at"),)

    id: Mapped[PrimaryId]
    address_hash: Mapped[bytes]
    failed_at: Mapped[datetime]


class SocialAttempt(Base):
    """A sign-in that is at the provider. It is a row because Apple calls back without cookies."""

    __tablename__ = "social_attempts"

    provider_state: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[Provider]
    nonce: Mapped[str]
    redirect_uri: Mapped[str]
    state: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    """A verified identity, until the client that holds the PKCE verifier exchanges it for a session."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    provider: Mapped[Provider]
    subject: Mapped[str]
    vouched_email: Mapped[str | None]
    encrypted_refresh_token: Mapped[bytes | None]
    expires_at: Mapped[datetime]


class TokenRevocation(Base):
    """A deleted account's refresh token, kept until its provider has revoked it."""

    __tablename__ = "token_revocations"

    id: Mapped[PrimaryId]
    provider: Mapped[Provider]
    encrypted_refresh_token: Mapped[bytes]
