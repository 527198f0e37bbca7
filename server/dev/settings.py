import os
from pathlib import Path

from pydantic import HttpUrl, SecretStr
from sqlalchemy import make_url

from dev.database import SERVER_DIRECTORY, get_database_url
from picot.settings import Settings

LOCAL_ORIGIN_REGEX = r"https?://(localhost|\[::1\]|[\w-]+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?"
# End-to-end tests send every request from one address.
REQUESTS_PER_IP = 1_000_000


def load_dev_settings() -> Settings:
    database_url = get_database_url()
    default_media_directory = SERVER_DIRECTORY / "var" / str(make_url(database_url).database)
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("picot-development-only-secret-key"),
        web_app_url=HttpUrl(os.environ.get("WEB_APP_URL", "http://localhost:8081")),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY", default_media_directory)),
        cors_origin_regex=LOCAL_ORIGIN_REGEX,
        code_requests_per_ip=REQUESTS_PER_IP,
        sign_in_failures_per_ip=REQUESTS_PER_IP,
        share_lookup_failures_per_ip=REQUESTS_PER_IP,
    )
