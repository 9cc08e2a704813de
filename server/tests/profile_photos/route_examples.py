from tests.files.factories import upload_image
from tests.support.route_example import RouteExample


async def set_profile_photo(workspace):
    file = await upload_image(workspace.admin)
    return RouteExample("/me/photo", {"fileKey": file["fileKey"]})


async def delete_profile_photo(workspace):
    return RouteExample("/me/photo")
