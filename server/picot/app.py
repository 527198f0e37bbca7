"""Application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from zlib import Z_BEST_SPEED

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from picot.accounts.router import router as accounts_router
from picot.auth.router import router as auth_router
from picot.billing.router import router as billing_router
from picot.billing.verifier import ReceiptVerifier
from picot.body_limit import BodyLimitMiddleware
from picot.concurrency import cancel_tasks
from picot.context import AppContext
from picot.error_handlers import register_error_handlers
from picot.errors import ErrorBody
from picot.health.router import router as health_router
from picot.library.router import router as library_router
from picot.mail import Mailer
from picot.media.router import router as media_router
from picot.purge import purge_periodically
from picot.request_log import RequestLogMiddleware
from picot.settings import Settings
from picot.shares.router import router as shares_router
from picot.sync.router import router as sync_router
from picot.unhandled_errors import UnhandledErrorMiddleware

ROUTERS = (
    sync_router,
    auth_router,
    accounts_router,
    billing_router,
    media_router,
    shares_router,
    library_router,
    health_router,
)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    tasks = [
        asyncio.create_task(context.change_listener.listen_forever()),
        asyncio.create_task(purge_periodically(context)),
    ]
    try:
        yield
    finally:
        await cancel_tasks(tasks)
        await context.close()


def create_unconfigured_app() -> FastAPI:
    """Returns the routes without settings or services, which suffices to generate the OpenAPI document."""
    app = FastAPI(
        title="Picot",
        version="1.1.0",
        lifespan=run_background_tasks,
        responses={"default": {"model": ErrorBody, "description": "An error."}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, receipt_verifier: ReceiptVerifier) -> FastAPI:
    app = create_unconfigured_app()
    app.state.context = AppContext(settings, mailer, receipt_verifier)
    register_error_handlers(app)
    # The middleware added last is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    # Uncompressed, a 1 MB pull page exceeds the app's 15 s timeout on a connection below 0.5 Mbit/s.
    app.add_middleware(GZipMiddleware, compresslevel=Z_BEST_SPEED)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
