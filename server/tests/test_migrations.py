import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from dev.database import build_alembic_config, create_temporary_database
from picot.database import Base, open_standalone_session


async def inspect_database(database_url, inspect_connection):
    async with open_standalone_session(database_url) as session:
        return await session.run_sync(lambda sync_session: inspect_connection(sync_session.connection()))


async def test_migrated_schema_matches_the_models(database_url):
    differences = await inspect_database(
        database_url,
        lambda connection: compare_metadata(MigrationContext.configure(connection), Base.metadata),
    )

    assert differences == []


def test_downgrade_removes_every_table():
    with create_temporary_database("picot_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        table_names = asyncio.run(
            inspect_database(database_url, lambda connection: inspect(connection).get_table_names())
        )

    assert table_names == ["alembic_version"]


def test_media_stored_at_revision_0002_is_kept():
    def execute_scalar(database_url, sql):
        return asyncio.run(inspect_database(database_url, lambda connection: connection.scalar(text(sql))))

    with create_temporary_database("picot_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "0002")
        key = execute_scalar(
            database_url,
            "INSERT INTO media (file_id, key, content_type) "
            "VALUES (gen_random_uuid(), gen_random_uuid(), 'image/png') RETURNING key",
        )

        command.upgrade(build_alembic_config(database_url), "head")

        assert execute_scalar(database_url, "SELECT key FROM media") == key
