"""Server configuration, read from environment variables."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from picot.schemas import normalize_email

DEFAULT_POOL_SIZE = 10
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class EnvironmentSettings(BaseSettings):
    """An empty variable counts as unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: SecretStr
    web_app_url: HttpUrl
    media_directory: Path
    cors_origins: Annotated[list[HttpUrl], NoDecode] = []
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
    media_megabytes_per_user: PositiveInt = 5000

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, as from `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: object) -> object:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @property
    def allowed_origins(self) -> list[str]:
        urls = [urlsplit(str(url)) for url in (self.web_app_url, *self.cors_origins)]
        return [f"{url.scheme}://{url.netloc}" for url in urls]


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str

    @field_validator("smtp_sender")
    @classmethod
    def check_sender_address(cls, sender: str) -> str:
        _display_name, address = parseaddr(sender)
        normalize_email(address)
        return sender


@contextmanager
def exit_on_invalid_settings() -> Iterator[None]:
    """Exits with one line per invalid variable. Pydantic's own message would quote the secrets."""
    try:
        yield
    except ValidationError as error:
        sys.exit("\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()))
