from tests.files import factories
from tests.support.route_example import RouteExample


async def upload_file(workspace):
    return RouteExample("/files", options={"files": {"file": ("brief.txt", b"Brief")}})


async def download_file(workspace):
    file = await factories.upload_file(workspace.admin)
    return RouteExample(f"/files/{file['fileKey']}")


async def download_thumbnail(workspace):
    file = await factories.upload_image(workspace.admin)
    return RouteExample(f"/files/{file['fileKey']}/thumbnail")
