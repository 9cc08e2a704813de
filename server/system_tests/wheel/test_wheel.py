"""Installs the wheel with its declared dependencies alone, outside the checkout, and runs its command."""

import os
import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

import pytest

from system_tests.support.deployment import ApiProcess
from system_tests.support.processes import Process, wait_until
from tests.accounts.factories import generate_email
from tests.invoices.factories import create_issued_invoice
from tests.support.workspace import PASSWORD

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("wheel")


@pytest.fixture(scope="module")
def wheel_path(output_directory):
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [path] = output_directory.glob("crewday-*.whl")
    return path


@pytest.fixture(scope="module")
def command_path(wheel_path, output_directory):
    subprocess.run([sys.executable, "-m", "venv", output_directory / "venv"], check=True)
    programs = output_directory / "venv" / "bin"
    subprocess.run([programs / "pip", "install", "--quiet", "--no-compile", wheel_path], check=True)
    return programs / "crewday"


@pytest.fixture(scope="module", autouse=True)
def without_the_checkout():
    with pytest.MonkeyPatch.context() as patch:
        patch.delenv("PYTHONPATH", raising=False)
        yield


@pytest.fixture(scope="module")
async def api(command_path, output_directory):
    process = ApiProcess(output_directory, command=[command_path])
    try:
        await process.start()
        yield process
    finally:
        process.kill()


def run_command(command_path, settings, *arguments):
    subprocess.run([command_path, *arguments], cwd=command_path.parent, env=os.environ | settings, check=True)


def test_wheel_holds_every_file_of_the_package(wheel_path):
    source_paths = {
        str(path.relative_to(SERVER_DIRECTORY))
        for path in (SERVER_DIRECTORY / "crewday").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == source_paths


async def test_command_sets_up_an_empty_database_for_a_first_sign_in(
    command_path, postgres, start_process, tmp_path
):
    settings = {"DATABASE_URL": postgres.create_database(), "ADMIN_PASSWORD": PASSWORD}
    email = generate_email()

    run_command(command_path, settings, "migrate")
    run_command(
        command_path,
        settings,
        "create-workspace",
        "--name=Studio",
        "--admin-name=Olena",
        f"--admin-email={email}",
    )
    api = await start_process(ApiProcess(tmp_path, settings, command=[command_path]))

    response = await api.send_request(None, "POST", "/auth/login", {"email": email, "password": PASSWORD})
    assert response.status_code == 200


async def test_installed_server_renders_a_web_page(api):
    response = await api.send_request(None, "GET", "/sign-up")

    assert (response.status_code, "<form" in response.text) == (200, True)


async def test_installed_server_embeds_its_font_in_an_invoice(api, workspace):
    invoice = await create_issued_invoice(workspace.admin)

    response = await api.send_request(workspace.admin, "GET", f"/invoices/{invoice['id']}/pdf")

    assert response.content.startswith(b"%PDF")
    assert b"Roboto" in response.content


async def test_installed_worker_sends_mail(command_path, api, workspace, mailbox, start_process, tmp_path):
    await start_process(Process([command_path, "worker", "--concurrency=1"], tmp_path / "worker.log"))
    email = generate_email()
    body = {"email": email, "departmentId": workspace.department_id}

    await api.send_request(workspace.admin, "POST", "/invitations", body)

    async def list_messages():
        return [message for message in mailbox.messages if message["To"] == email]

    [message] = await wait_until(list_messages, "the invitation")
    assert "/accept-invitation/" in message.get_body("plain").get_content()
