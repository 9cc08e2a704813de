async def create_client(admin, **fields):
    return await admin.fetch_json("POST", "/clients", {"name": "Baltic Foods", **fields})


async def patch_client(member, client, **fields):
    return await member.patch(f"/clients/{client['id']}", json={"updatedAt": client["updatedAt"], **fields})


async def create_contact(member, client, **fields):
    body = {"name": "Alicja Sikora", **fields}
    return await member.fetch_json("POST", f"/clients/{client['id']}/contacts", body)


def get_contact_path(contact):
    return f"/clients/{contact['clientId']}/contacts/{contact['id']}"
