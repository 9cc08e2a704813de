"""Reads an upload from the request as it arrives. Starlette's parser would first copy it all to disk."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect, Request

from crewday.core.errors import FieldCode, InvalidInputError, PayloadTooLargeError

FILE_FIELD = "file"


@dataclass(frozen=True)
class FilePart:
    name: str
    content_type: str


class UploadReader:
    """Extracts the first `file` field of a multipart body: call `read_part`, then `read_chunks`."""

    def __init__(self, request: Request, max_file_bytes: int) -> None:
        self.body_chunks = request.stream()
        self.max_file_bytes = max_file_bytes
        self.byte_count = 0
        self.part: FilePart | None = None
        self.is_part_complete = False
        self.pending_chunks: list[bytes] = []
        self.headers: dict[bytes, bytes] = {}
        self.header_name = self.header_value = b""
        self.parser = self.create_parser(request.headers.get("content-type", ""))

    def create_parser(self, content_type: str) -> MultipartParser:
        media_type, options = parse_options_header(content_type)
        if media_type != b"multipart/form-data" or not options.get(b"boundary"):
            raise InvalidInputError("Content-Type is not multipart/form-data with a boundary")
        try:
            return MultipartParser(
                options[b"boundary"],
                {
                    "on_part_begin": self.headers.clear,
                    "on_header_field": self.append_header_name,
                    "on_header_value": self.append_header_value,
                    "on_header_end": self.finish_header,
                    "on_headers_finished": self.start_part,
                    "on_part_data": self.append_part_data,
                    "on_part_end": self.finish_part,
                },
            )
        except FormParserError as error:
            raise InvalidInputError(f"Multipart boundary is invalid: {error}") from error

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def finish_header(self) -> None:
        self.headers[self.header_name.lower()] = self.header_value
        self.header_name = self.header_value = b""

    def start_part(self) -> None:
        _, options = parse_options_header(self.headers.get(b"content-disposition"))
        if self.part is None and options.get(b"name") == FILE_FIELD.encode():
            self.part = FilePart(
                name=options.get(b"filename", b"").decode(errors="replace"),
                content_type=self.headers.get(b"content-type", b"").decode(errors="replace"),
            )

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.part and not self.is_part_complete:
            self.byte_count += end - start
            if self.byte_count > self.max_file_bytes:
                raise PayloadTooLargeError(f"File exceeds {self.max_file_bytes} bytes")
            self.pending_chunks.append(data[start:end])

    def finish_part(self) -> None:
        self.is_part_complete = self.part is not None

    async def parse_next_chunk(self) -> None:
        try:
            self.parser.write(await anext(self.body_chunks))
        except (StopAsyncIteration, ClientDisconnect) as error:
            raise InvalidInputError(
                f"Body ended before a complete {FILE_FIELD!r} field", fields={FILE_FIELD: FieldCode.REQUIRED}
            ) from error
        except FormParserError as error:
            raise InvalidInputError(f"Multipart body is malformed: {error}") from error

    async def read_part(self) -> FilePart:
        while self.part is None:
            await self.parse_next_chunk()
        return self.part

    async def read_chunks(self) -> AsyncIterator[bytes]:
        while self.pending_chunks or not self.is_part_complete:
            if self.pending_chunks:
                chunks, self.pending_chunks = self.pending_chunks, []
                yield b"".join(chunks)
            else:
                await self.parse_next_chunk()
