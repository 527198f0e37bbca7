from pathlib import Path
from typing import Any

from pydantic import Field, HttpUrl, SecretStr
from sqlalchemy import make_url

from dev.database import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from picot.settings import DatabaseUrl, Settings

LOCAL_ORIGIN_REGEX = r"https?://(localhost|\[::1\]|[\w-]+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?"
# End-to-end tests send every request from one address.
REQUESTS_PER_IP = 1_000_000


def get_default_media_directory(validated_settings: dict[str, Any]) -> Path:
    return SERVER_DIRECTORY / "var" / str(make_url(validated_settings["database_url"]).database)


class DevSettings(Settings):
    """Adds a local default for every required variable."""

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("picot-development-only-secret-key")
    web_app_url: HttpUrl = HttpUrl("http://localhost:8081")
    media_directory: Path = Field(default_factory=get_default_media_directory)
    cors_origin_regex: str | None = LOCAL_ORIGIN_REGEX
    code_requests_per_ip: int = REQUESTS_PER_IP
    sign_in_failures_per_ip: int = REQUESTS_PER_IP
    share_lookup_failures_per_ip: int = REQUESTS_PER_IP
