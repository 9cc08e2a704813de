from io import BytesIO

from PIL import Image

from crewday.files.settings import get_file_settings

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=edge"}
PART_START = b'--edge\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n'
PART_END = b"\r\n--edge--\r\n"


def build_image(size=(1200, 800), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, image_format, **options)
    return output.getvalue()


async def upload_file(client, content=b"Minutes of the meeting", name="minutes.txt", mime="text/plain"):
    return await client.fetch_json("POST", "/files", files={"file": (name, content, mime)})


async def upload_image(client):
    return await upload_file(client, build_image(), "photo.jpg", "image/jpeg")


def list_stored_objects(workspace):
    return list(get_file_settings().files_directory.glob(f"{workspace.id}/*"))
