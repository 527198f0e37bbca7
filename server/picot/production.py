"""The production entry: SMTP mail and no store billing."""

import logging

from fastapi import FastAPI

from picot.app import create_app
from picot.billing.verifier import UnavailableReceiptVerifier
from picot.mail import SmtpMailer
from picot.request_log import configure_logging
from picot.settings import Settings, SmtpSettings


class ProductionSettings(SmtpSettings, Settings):
    pass


def create_production_app() -> FastAPI:
    configure_logging(logging.INFO)
    settings = ProductionSettings()
    return create_app(settings, SmtpMailer(settings), UnavailableReceiptVerifier())
