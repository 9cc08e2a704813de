from tests.clients import factories
from tests.support.route_example import RouteExample


async def list_clients(workspace):
    await factories.create_client(workspace.admin)
    return RouteExample("/clients")


async def create_client(workspace):
    return RouteExample("/clients", {"name": "Baltic Foods"})


async def get_client(workspace):
    client = await factories.create_client(workspace.admin)
    return RouteExample(f"/clients/{client['id']}")


async def update_client(workspace):
    client = await factories.create_client(workspace.admin)
    return RouteExample(f"/clients/{client['id']}", {"notes": "Calls", "updatedAt": client["updatedAt"]})


async def list_contacts(workspace):
    client = await factories.create_client(workspace.admin)
    return RouteExample(f"/clients/{client['id']}/contacts")


async def create_contact(workspace):
    client = await factories.create_client(workspace.admin)
    return RouteExample(f"/clients/{client['id']}/contacts", {"name": "Alicja Sikora"})


async def update_contact(workspace):
    contact = await factories.create_contact(workspace.admin, await factories.create_client(workspace.admin))
    body = {"position": "Buyer", "updatedAt": contact["updatedAt"]}
    return RouteExample(factories.get_contact_path(contact), body)


delete_client = get_client
delete_contact = update_contact
