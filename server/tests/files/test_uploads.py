from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from crewday.core.database import get_engine
from crewday.files import service
from crewday.files.thumbnails import encode_thumbnail
from tests.files.factories import (
    MULTIPART_HEADERS,
    PART_END,
    PART_START,
    build_image,
    list_stored_objects,
    upload_file,
    upload_image,
)
from tests.files.large_transfer import measure_large_transfer


def get_bright_area(image):
    return image.convert("L").point(lambda value: value > 128).getbbox()


@pytest.mark.parametrize("content", [b"", b"\r\n--", bytes(range(256)) * 50_000], ids=len)
async def test_download_returns_the_uploaded_bytes(workspace, content):
    file = await upload_file(workspace.member, content)

    response = await workspace.member.get(f"/files/{file['fileKey']}")

    assert (file["size"], response.content) == (len(content), content)


async def test_non_ascii_name_downloads_intact(workspace):
    file = await upload_file(workspace.member, name="Ї ż.txt")

    response = await workspace.member.get(f"/files/{file['fileKey']}")

    assert response.headers["content-disposition"] == "attachment; filename*=UTF-8''%D0%87%20%C5%BC.txt"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("../../reports/plan.pdf", "plan.pdf"),
        ("line\r\nbreak\x00.txt", "linebreak.txt"),
        ("..", "file"),
        ("a" * 300 + ".docx", "a" * 195 + ".docx"),
    ],
)
async def test_name_is_cleaned(workspace, name, expected):
    file = await workspace.member.fetch_json("POST", "/files", params={"name": name}, files={"file": b"1"})

    assert file["name"] == expected


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml"])
async def test_upload_is_never_served_as_active_content(workspace, mime):
    file = await upload_file(workspace.member, b"<script>alert(1)</script>", "page", mime)

    response = await workspace.member.get(f"/files/{file['fileKey']}")

    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["x-content-type-options"] == "nosniff"


async def test_declared_size_past_the_limit_is_refused_before_the_body_is_read(workspace):
    sent_chunks = []

    async def generate_body():
        sent_chunks.append(PART_START)
        yield PART_START

    headers = MULTIPART_HEADERS | {"Content-Length": str(101 * 1024 * 1024)}
    response = await workspace.member.post("/files", content=generate_body(), headers=headers)

    assert (response.status_code, sent_chunks) == (413, [])


@pytest.mark.parametrize(("size", "expected_status"), [(1000, 201), (1001, 413)])
async def test_limit_applies_to_the_file_itself(workspace, monkeypatch, size, expected_status):
    monkeypatch.setattr(service, "MAX_FILE_BYTES", 1000)

    async def generate_body():
        for chunk in (PART_START, b"x" * size, PART_END):
            yield chunk

    response = await workspace.member.post("/files", content=generate_body(), headers=MULTIPART_HEADERS)

    assert response.status_code == expected_status


async def test_interrupted_upload_stores_nothing(workspace):
    response = await workspace.member.post(
        "/files", content=PART_START + b"x" * 6_000_000, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, list_stored_objects(workspace)) == (422, [])


@pytest.mark.parametrize(
    "options",
    [
        {"json": {"file": "text"}},
        {"files": {"document": b"1"}},
        {"content": b"not multipart", "headers": MULTIPART_HEADERS},
        {"content": b"", "headers": {"Content-Type": f"multipart/form-data; boundary={'x' * 5000}"}},
    ],
)
async def test_body_without_a_file_field_gets_422(workspace, options):
    response = await workspace.member.post("/files", **options)

    assert response.status_code == 422


async def test_upload_in_progress_holds_no_database_connection(workspace):
    connection_counts = []

    async def generate_body():
        for chunk in (PART_START, b"first", b"second", PART_END):
            connection_counts.append(get_engine().pool.checkedout())
            yield chunk

    await workspace.member.fetch_json("POST", "/files", content=generate_body(), headers=MULTIPART_HEADERS)

    assert set(connection_counts) == {0}


async def test_retry_with_the_same_idempotency_key_returns_the_first_file_key(workspace):
    options = {"files": {"file": b"1"}, "headers": {"Idempotency-Key": "upload"}}

    first_file = await workspace.member.fetch_json("POST", "/files", **options)
    second_file = await workspace.member.fetch_json("POST", "/files", **options)

    assert second_file == first_file


async def test_photo_gets_a_reduced_thumbnail(workspace):
    file = await upload_image(workspace.member)

    response = await workspace.member.get(f"/files/{file['fileKey']}/thumbnail")

    assert (file["isImage"], file["width"], file["height"]) == (True, 1200, 800)
    assert Image.open(BytesIO(response.content)).size == (640, 427)


async def test_thumbnail_of_a_rotated_photo_is_upright(workspace):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file = await upload_file(workspace.member, build_image(exif=exif), "portrait.jpg", "image/jpeg")

    response = await workspace.member.get(f"/files/{file['fileKey']}/thumbnail")

    assert (file["width"], file["height"]) == (800, 1200)
    assert Image.open(BytesIO(response.content)).size == (427, 640)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_thumbnail_is_oriented_like_the_photo(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    photo = Image.new("RGB", (60, 40))
    photo.paste("white", (0, 0, 20, 20))
    source = BytesIO()
    photo.save(source, "PNG", exif=exif)

    thumbnail = Image.open(BytesIO(encode_thumbnail(source).content))

    expected = ImageOps.exif_transpose(Image.open(source))
    assert get_bright_area(thumbnail) == get_bright_area(expected)


async def test_rotated_photo_with_a_mistyped_exif_tag_gets_a_thumbnail(workspace):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renumbers the text tag Make (0x010F) as the integer tag ResolutionUnit (0x0128).
    damaged_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x28\x00\x02")

    file = await upload_file(workspace.member, build_image(exif=damaged_exif), "portrait.jpg", "image/jpeg")

    assert (file["width"], file["height"]) == (800, 1200)


@pytest.mark.parametrize(
    "content",
    [b"not a picture", build_image(image_format="PNG")[:200], build_image((6000, 5000), "PNG")],
    ids=len,
)
async def test_picture_that_cannot_be_decoded_is_kept_as_a_document(workspace, content):
    file = await upload_file(workspace.member, content, "scan.png", "image/png")

    response = await workspace.member.get(f"/files/{file['fileKey']}/thumbnail")

    assert (file["isImage"], response.status_code) == (False, 404)


async def test_largest_file_passes_through_in_under_30_megabytes_of_memory(workspace):
    result = await measure_large_transfer(workspace.member)

    assert result.is_intact
    assert result.memory_growth_megabytes < 30
