from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.database import begin_transaction
from crewday.core.errors import ApiError, ErrorBody
from crewday.core.requests import LimitedRequest
from crewday.idempotency.service import get_idempotency_key, replay_response, store_response


def has_caller(request: Request) -> bool:
    return hasattr(request.state, "caller")


class TransactionalRoute(APIRoute):
    """Runs each write in one transaction, and makes it safe to repeat with an Idempotency-Key."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        run_endpoint = super().get_route_handler()

        async def handle_request(original_request: Request) -> Response:
            request = LimitedRequest(original_request.scope, original_request.receive)
            key = get_idempotency_key(request)
            try:
                async with begin_transaction(autocommit=request.method == "GET") as session:
                    request.state.session = session
                    response = await run_endpoint(request)
                    if key and has_caller(request):
                        await store_response(session, request, key, response)
                    return response
            except ApiError as error:
                if not (key and has_caller(request)):
                    raise
                async with begin_transaction() as session:
                    return await replay_response(session, request, key, error)

        return handle_request


def create_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=TransactionalRoute,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
    )


async def get_session(request: Request) -> AsyncSession:
    session: AsyncSession = request.state.session
    return session


Session = Annotated[AsyncSession, Depends(get_session)]
