"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from picot.database import CONNECT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://localhost:5432/picot_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def execute_admin_statement(database_url: str, template: str) -> None:
    """Runs `template` on the maintenance database, with the database name of `database_url` as `{name}`."""
    quoted_name = '"' + str(make_url(database_url).database).replace('"', '""') + '"'
    connection = await asyncpg.connect(
        replace_database_name(database_url, "postgres"), timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(template.format(name=quoted_name))
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        await execute_admin_statement(
            database_url, "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        )
    else:
        await connection.close()


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    asyncio.run(execute_admin_statement(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yields the URL of a migrated, uniquely named database on the server of DATABASE_URL."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
