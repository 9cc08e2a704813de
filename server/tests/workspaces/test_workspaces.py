import asyncio
import os
import sys

from tests.accounts.factories import NEW_PASSWORD, generate_email, sign_in


async def run_create_workspace(email, password=NEW_PASSWORD):
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "crewday"],
        *["create-workspace", "--name", "Wisła", "--admin-name", "Marek", "--admin-email", email],
        env=os.environ | {"ADMIN_PASSWORD": password, "MAIL_SERVER": ""},
    )
    return await process.wait()


async def test_admin_edits_the_workspace(workspace):
    changes = {"name": "Northlight", "defaultLocale": "pl", "timeZone": "Europe/Warsaw"}
    version = (await workspace.admin.fetch_json("GET", "/workspace"))["updatedAt"]

    await workspace.admin.fetch_json("PATCH", "/workspace", {**changes, "updatedAt": version})

    assert (await workspace.member.fetch_json("GET", "/workspace")).items() >= changes.items()


async def test_time_zones_are_labelled_in_the_readers_language(workspace):
    reader = await workspace.add_member(locale="pl")

    time_zones = (await reader.fetch_json("GET", "/time-zones"))["items"]

    assert {"name": "Europe/Warsaw", "label": "Warszawa"} in time_zones


async def test_command_creates_a_workspace_without_mail(anonymous_client):
    email = generate_email()

    await run_create_workspace(email)

    [membership] = (await sign_in(anonymous_client, email, NEW_PASSWORD)).json()["workspaces"]
    assert (membership["name"], membership["role"]) == ("Wisła", "admin")


async def test_command_keeps_the_password_of_an_existing_account(workspace, anonymous_client):
    await run_create_workspace(workspace.member.email)

    assert len((await sign_in(anonymous_client, workspace.member.email)).json()["workspaces"]) == 2
