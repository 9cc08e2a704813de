async def fetch_member(client, member):
    return await client.fetch_json("GET", f"/members/{member.id}")


async def patch_member(client, member, **fields):
    """Send a PATCH with the member's current version, and return the response whatever its status."""
    version = (await fetch_member(client, member))["updatedAt"]
    return await client.patch(f"/members/{member.id}", json={"updatedAt": version, **fields})


async def deactivate_colleagues(workspace):
    """Leave `workspace.admin` as the only active member."""
    for member in (workspace.manager, workspace.member, workspace.colleague):
        await patch_member(workspace.admin, member, active=False)
