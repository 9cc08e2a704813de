from tests.accounts.factories import generate_email


async def create_invitation(client, **fields):
    return await client.fetch_json("POST", "/invitations", {"email": generate_email(), **fields})


async def patch_invitation(client, invitation, **fields):
    body = {"updatedAt": invitation["updatedAt"], **fields}
    return await client.patch(f"/invitations/{invitation['id']}", json=body)
