from typing import Literal

from sqlalchemy import select

from crewday.core.routing import Session, create_router
from crewday.core.schemas import Schema

router = create_router("health")


class HealthRead(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> HealthRead:
    await session.execute(select(1))
    return HealthRead(status="ok")
