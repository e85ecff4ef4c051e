from pathlib import Path

from joserfc.jwk import ECKey
from pydantic import Field, PostgresDsn, SecretStr

from porchlight.core.config import Settings

APP_FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules" / "@expo-google-fonts"
# Metro takes the next port when 8081 is in use.
PREVIEW_URLS = [f"http://{host}:{port}" for host in ("localhost", "127.0.0.1") for port in range(8081, 8091)]


class DevSettings(Settings):
    """Defaults that let the server start with no configuration."""

    database_url: PostgresDsn = PostgresDsn("postgresql://postgres:postgres@127.0.0.1:5432/porchlight_dev")
    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    support_email: str = "support@porchlight.example"
    # A phone reaches the server over the local network.
    host: str = "0.0.0.0"
    font_directory: Path | None = APP_FONT_DIRECTORY if APP_FONT_DIRECTORY.is_dir() else None
    app_redirect_uris: list[str] = ["porchlight://sign-in", *PREVIEW_URLS]

    mail_from: str = "no-reply@porchlight.example"
    smtp_host: str = "127.0.0.1"

    google_issuer: str = Field(default_factory=lambda values: f"http://127.0.0.1:{values['port']}/dev/openid/google")
    google_client_id: str | None = "local-google-client"
    google_client_secret: SecretStr | None = SecretStr("local-google-secret")
    apple_issuer: str = Field(default_factory=lambda values: f"http://127.0.0.1:{values['port']}/dev/openid/apple")
    apple_client_id: str | None = "local-apple-client"
    apple_team_id: str | None = "local-team"
    apple_key_id: str | None = "local-key"
    apple_private_key: SecretStr | None = SecretStr(ECKey.generate_key("P-256").as_pem(private=True).decode())
