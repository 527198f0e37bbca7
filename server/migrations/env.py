"""Alembic environment. The database is the `database_url` config attribute, or else DATABASE_URL."""

import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy.orm import Session

from picot.database import Base, open_standalone_session
from picot.settings import DatabaseSettings, exit_on_invalid_settings

# Importing the application registers every feature's tables on `Base.metadata`.
import_module("picot.app")


def run_migrations(session: Session) -> None:
    context.configure(connection=session.connection(), target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with open_standalone_session(database_url) as session:
        await session.run_sync(run_migrations)


with exit_on_invalid_settings():
    asyncio.run(migrate_database())
