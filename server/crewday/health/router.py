from fastapi import Response

from crewday.core.routing import create_router
from crewday.health.schemas import HealthRead
from crewday.health.service import check_health

router = create_router("health")


@router.get("/health", responses={503: {"model": HealthRead, "description": "The database is unreachable."}})
async def get_health(response: Response) -> HealthRead:
    """A degraded process answers 200, so that a load balancer keeps it: it still saves tasks and timers."""
    health = await check_health()
    if not health.database:
        response.status_code = 503
    return health
