"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Literal
from urllib.parse import urlsplit

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings

DEFAULT_POOL_SIZE = 10
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr
    web_app_url: HttpUrl
    media_directory: Path
    cors_origins: list[str] = []
    cors_origin_regex: str | None = None
    # The purge job holds two connections at once.
    database_pool_size: int = Field(default=DEFAULT_POOL_SIZE, ge=2)

    code_requests_per_email: PositiveInt = 5
    code_requests_per_ip: PositiveInt = 30
    password_failures_per_email: PositiveInt = 10
    sign_in_failures_per_ip: PositiveInt = 50
    share_lookup_failures_per_ip: PositiveInt = 30
    invites_per_user: PositiveInt = 50
    uploads_per_user: PositiveInt = 500

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, as from `openssl rand -hex 32`"
            )
        return secret_key

    @property
    def allowed_origins(self) -> list[str]:
        """The origin of `web_app_url`, followed by `cors_origins`."""
        url = urlsplit(str(self.web_app_url))
        return [f"{url.scheme}://{url.netloc}", *(origin.rstrip("/") for origin in self.cors_origins)]


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
