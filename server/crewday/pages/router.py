"""The HTML pages. They are not part of the API, so the OpenAPI document leaves them out."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse, RedirectResponse

from crewday.pages import invitation, password_reset, sign_up

ASSETS_DIRECTORY = Path(__file__).parent / "assets"

router = APIRouter(include_in_schema=False)
router.include_router(sign_up.router)
router.include_router(invitation.router)
router.include_router(password_reset.router)


@router.get("/")
async def redirect_to_sign_up() -> RedirectResponse:
    return RedirectResponse("/sign-up")


@router.get("/assets/{name}")
async def get_asset(name: Literal["pages.css", "pages.js", "logo.svg", "chevron.svg"]) -> FileResponse:
    return FileResponse(ASSETS_DIRECTORY / name, headers={"Cache-Control": "public, max-age=3600"})
