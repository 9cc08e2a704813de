from tests.files.factories import upload_file


async def attach_new_file(client, task):
    file = await upload_file(client)
    return await client.fetch_json("POST", f"/tasks/{task['id']}/attachments", {"fileKey": file["fileKey"]})
