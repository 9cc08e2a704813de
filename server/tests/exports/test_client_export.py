import pytest

from crewday.core.schemas import Locale
from crewday.members.models import Role
from tests.clients.factories import create_client, create_contact, patch_client
from tests.imports.factories import import_clients, list_clients_with_contacts


@pytest.mark.parametrize("locale", Locale)
async def test_exported_clients_import_back_unchanged(workspace, other_workspace, locale):
    admin = await workspace.add_member(Role.ADMIN, locale=locale)
    await import_clients(admin)
    client = await create_client(
        admin, name="=1+1", notes="One\n\nTwo", legalName='ТОВ "Один"', taxId="0012", address="Kyiv,\nPodil"
    )
    await create_contact(admin, client, name="Lena", phone="007")
    await create_contact(admin, client, name="Marek")
    await patch_client(admin, client, isArchived=True)

    response = await admin.get("/exports/clients")
    await import_clients(other_workspace.admin, response.content, "clients.xlsx")

    expected_clients = await list_clients_with_contacts(workspace.admin)
    assert await list_clients_with_contacts(other_workspace.admin) == expected_clients


async def test_manager_cannot_export_clients(workspace):
    assert (await workspace.manager.get("/exports/clients")).status_code == 403
