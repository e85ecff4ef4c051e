from typing import Literal, Self

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import DirectoryPath, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpSecurity = Literal["starttls", "tls", "none"]


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=20, ge=5)


class Settings(DatabaseSettings):
    """The server's settings, from the environment or `.env`. `.env.example` describes each one."""

    secret_key: SecretStr = Field(min_length=32)
    support_email: str
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=1, ge=1)
    redis_url: RedisDsn | None = None
    turn_urls: list[str] = []
    turn_secret: SecretStr | None = None
    public_url: HttpUrl | None = None
    font_directory: DirectoryPath | None = None
    app_redirect_uris: list[str] = ["porchlight://sign-in"]

    mail_from: str = Field(pattern="@")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    google_issuer: str = "https://accounts.google.com"
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    apple_issuer: str = "https://appleid.apple.com"
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    @field_validator("apple_private_key")
    @classmethod
    def check_private_key(cls, key: SecretStr | None) -> SecretStr | None:
        if key is not None:
            load_pem_private_key(key.get_secret_value().encode(), password=None)
        return key

    @model_validator(mode="after")
    def check_provider_settings(self) -> Self:
        google_names = ["google_client_id", "google_client_secret"]
        apple_names = ["apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"]
        for names in (google_names, apple_names):
            missing_names = [name for name in names if getattr(self, name) is None]
            if missing_names and missing_names != names:
                raise ValueError(f"provider is partly configured: set {', '.join(missing_names).upper()}")
        return self

    @model_validator(mode="after")
    def check_turn_settings(self) -> Self:
        if bool(self.turn_urls) != (self.turn_secret is not None):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return self

    @model_validator(mode="after")
    def check_worker_count(self) -> Self:
        if self.worker_count > 1 and self.redis_url is None:
            raise ValueError(f"WORKER_COUNT={self.worker_count} requires REDIS_URL")
        return self
