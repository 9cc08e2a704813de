import json
from io import BytesIO
from pathlib import Path

from openpyxl import Workbook

from crewday.core.jobs import run_job
from crewday.imports.jobs import run_import

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
CLIENTS_CSV = (SAMPLES_DIRECTORY / "clients.csv").read_text(encoding="utf-8")
CLIENT_FIELDS = ("name", "notes", "legalName", "taxId", "address", "isArchived")
CONTACT_FIELDS = ("name", "phone", "email", "position")


def load_trello_board():
    return json.loads((SAMPLES_DIRECTORY / "trello.json").read_bytes())


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def post_clients(member, content=CLIENTS_CSV, name="clients.csv", **params):
    return await member.post("/imports/clients", params=params, files={"file": (name, content)})


async def post_trello(member, board, **params):
    return await member.post("/imports/trello", params=params, files={"file": ("b.json", json.dumps(board))})


async def finish_import(member, response):
    """Run the job that `response` started, as a worker would, and return its final state."""
    assert response.status_code == 202, response.text
    await run_job(run_import, response.json()["id"])
    return await member.fetch_json("GET", f"/imports/{response.json()['id']}")


async def import_clients(admin, *arguments, **params):
    return await finish_import(admin, await post_clients(admin, *arguments, **params))


async def import_trello(member, board, **params):
    """Import `board`, and return the Crewday board with its `tasks`."""
    job = await finish_import(member, await post_trello(member, board, **params))
    path = f"/boards/{job['result']['boardId']}"
    tasks = (await member.fetch_json("GET", f"{path}/tasks"))["items"]
    return await member.fetch_json("GET", path) | {"tasks": tasks}


async def list_clients_with_contacts(admin):
    """Return the values of all clients and their contacts, without ids and timestamps."""
    clients = []
    for is_archived in (False, True):
        for client in (await admin.fetch_json("GET", "/clients", params={"isArchived": is_archived}))[
            "items"
        ]:
            contacts = (await admin.fetch_json("GET", f"/clients/{client['id']}/contacts"))["items"]
            contact_values = [tuple(contact[field] for field in CONTACT_FIELDS) for contact in contacts]
            clients.append({field: client[field] for field in CLIENT_FIELDS} | {"contacts": contact_values})
    return clients
