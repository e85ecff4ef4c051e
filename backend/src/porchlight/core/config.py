from typing import Self

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=2)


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
