def build_item(**fields):
    return {"title": "Lead a design review", "dueDate": "2027-05-03", **fields}


def get_items_path(member):
    return f"/members/{member.id}/development-plan/items"


async def create_item(client, member, **fields):
    return await client.fetch_json("POST", get_items_path(member), build_item(**fields))


async def patch_item(client, item, **fields):
    return await client.patch(
        f"/development-items/{item['id']}", json={"updatedAt": item["updatedAt"], **fields}
    )
