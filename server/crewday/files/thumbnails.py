import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image

THUMBNAIL_SIZE = (640, 640)
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_DECODED_PIXEL_COUNT = 25_000_000
QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}
# `ImageOps.exif_transpose` also rewrites the other EXIF tags, and raises if a camera mistyped one.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# What Pillow raises for damaged pixels, dimensions or EXIF data.
DAMAGED_IMAGE_ERRORS = (
    OSError,
    SyntaxError,
    ValueError,
    IndexError,
    MemoryError,
    Image.DecompressionBombError,
)

# A decoded picture takes up to 100 MB, so a process decodes one at a time.
decoder_pool = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class Thumbnail:
    content: bytes
    source_width: int
    source_height: int


def encode_thumbnail(source: IO[bytes]) -> Thumbnail | None:
    with Image.open(source, formats=IMAGE_FORMATS) as image:
        width, height = image.size
        # JPEG decodes at a reduced scale, so the pixel limit does not exclude a camera's photos.
        image.draft("RGB", THUMBNAIL_SIZE)
        if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
            return None
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
        if orientation in QUARTER_TURN_ORIENTATIONS:
            width, height = height, width
        image.thumbnail(THUMBNAIL_SIZE)
        output = BytesIO()
        transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
        upright_image = image if transposition is None else image.transpose(transposition)
        upright_image.save(output, "WEBP", quality=80)
    return Thumbnail(output.getvalue(), width, height)


async def create_thumbnail(source: IO[bytes]) -> Thumbnail | None:
    """Return an upright WebP thumbnail, or None if `source` is not a picture that can be decoded."""
    try:
        return await asyncio.get_running_loop().run_in_executor(decoder_pool, encode_thumbnail, source)
    except DAMAGED_IMAGE_ERRORS:
        return None
