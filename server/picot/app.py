"""Application factory."""

from fastapi import FastAPI

from picot.database import create_engine
from picot.health.router import router as health_router
from picot.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(title="Picot", version="1.0.0")
    app.state.engine = create_engine(settings.database_url)
    app.include_router(health_router)
    return app
