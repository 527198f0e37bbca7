from fastapi import APIRouter
from sqlalchemy import select

from picot.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: DatabaseSession) -> dict[str, str]:
    await session.execute(select(1))
    return {"status": "ok"}
