"""Gives each end-to-end test a fresh workspace. It runs beside the real server, on the same database."""

from typing import Any

from benchmarks.app_workspace import fill_workspace
from fastapi import FastAPI

from crewday.core.domains import import_domain_modules
from tests.support.workspace import PASSWORD, create_workspace

import_domain_modules("models")
app = FastAPI()


@app.post("/workspaces")
async def create_test_workspace(is_large: bool = False) -> dict[str, Any]:
    workspace = await create_workspace(app)
    if is_large:
        await fill_workspace(workspace)
    members = {role: getattr(workspace, role) for role in ("admin", "manager", "member", "colleague")}
    return {
        "id": workspace.id,
        "departmentId": workspace.department_id,
        "boardId": workspace.board_id,
        "members": {
            role: {
                "id": member.id,
                "email": member.email,
                "password": PASSWORD,
                "accessToken": member.access_token,
            }
            for role, member in members.items()
        },
    }
