import pytest
from sqlalchemy import update

from dev.billing import FakeReceiptVerifier
from dev.database import create_temporary_database
from picot.accounts.models import UserRow
from picot.app import create_app
from picot.database import Base
from picot.settings import Settings
from tests.api_client import ApiClient
from tests.constants import EMAIL, SECRET_KEY, WEB_APP_ORIGIN
from tests.recording_mailer import RecordingMailer


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("picot_test") as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    """The app reads its rate limits from this object on each request, so a test may lower them."""
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        web_app_url=WEB_APP_ORIGIN,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
async def app(settings, mailer):
    """The app on empty tables, without its background tasks."""
    app = create_app(settings, mailer, FakeReceiptVerifier())
    async with app.state.context.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    yield app
    await app.state.context.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def execute_sql(context):
    async def execute_sql(statement):
        async with context.engine.begin() as connection:
            return await connection.execute(statement)

    return execute_sql


@pytest.fixture
def backdate_column(execute_sql):
    async def backdate_column(column, duration):
        await execute_sql(update(column.class_).values({column: column - duration}))

    return backdate_column


@pytest.fixture
def set_plan(execute_sql):
    async def set_plan(client, plan, expires_at=None):
        await execute_sql(
            update(UserRow).filter_by(email=client.email).values(plan=plan, plan_expires_at=expires_at)
        )

    return set_plan


@pytest.fixture
def sign_in(app, mailer):
    async def sign_in(email=EMAIL):
        client = ApiClient(app)
        await client.request_code(email)
        client.set_session((await client.verify_code(mailer.get_last_code(), email)).json())
        return client

    return sign_in


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
async def user(sign_in):
    """A signed-in user on the Free plan."""
    return await sign_in()


@pytest.fixture
async def other_user(sign_in):
    return await sign_in("weaver@example.com")


@pytest.fixture
async def pro_user(user, set_plan):
    await set_plan(user, "pro")
    return user


@pytest.fixture
async def pattern_id(user):
    """A pattern of `user` at version 1."""
    return await user.create_pattern()


@pytest.fixture
async def share(user, pattern_id):
    return await user.create_share(pattern_id)


@pytest.fixture
async def invite(user, other_user, pattern_id):
    return await user.create_share(pattern_id, kind="email", recipientEmail=other_user.email)
