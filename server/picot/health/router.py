from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from picot.context import DatabaseSession
from picot.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_health(session: DatabaseSession) -> Health:
    """Succeeds while the database answers."""
    await session.execute(select(1))
    return Health(status="ok")
