import logging

from fastapi import FastAPI

from dev.billing import FakeReceiptVerifier
from dev.mailer import ConsoleMailer
from dev.router import router
from dev.settings import DevSettings
from picot.app import create_app
from picot.request_log import configure_logging


def create_dev_app() -> FastAPI:
    # Lines for successful requests would scroll the sign-in codes out of the terminal.
    configure_logging(logging.WARNING)
    settings = DevSettings()
    app = create_app(settings, ConsoleMailer(settings), FakeReceiptVerifier())
    app.include_router(router)
    return app
