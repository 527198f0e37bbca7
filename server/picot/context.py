"""The long-lived objects of one worker process, and the dependencies that expose them to routes."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from picot.billing.verifier import ReceiptVerifier
from picot.database import create_engine
from picot.mail import Mailer
from picot.media.storage import FileStorage
from picot.settings import Settings
from picot.sync.notifications import ChangeListener


class AppContext:
    def __init__(self, settings: Settings, mailer: Mailer, receipt_verifier: ReceiptVerifier) -> None:
        self.settings = settings
        self.mailer = mailer
        self.receipt_verifier = receipt_verifier
        self.engine = create_engine(settings.database_url, settings.database_pool_size)
        # Shares the pool of `engine`. A single SELECT on it saves the BEGIN and ROLLBACK round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.storage = FileStorage(settings.media_directory)
        self.change_listener = ChangeListener(settings.database_url)

    async def close(self) -> None:
        await self.engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


# The "function" scope returns the connection to the pool before the response is sent to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
