from pydantic import PostgresDsn, SecretStr

from porchlight.core.config import Settings


class DevSettings(Settings):
    """Defaults that let the server start with no configuration."""

    database_url: PostgresDsn = PostgresDsn("postgresql://postgres:postgres@127.0.0.1:5432/porchlight_dev")
    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    support_email: str = "support@porchlight.example"
    # A phone reaches the server over the local network.
    host: str = "0.0.0.0"
