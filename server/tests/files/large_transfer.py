"""Sends a file of the maximum size through a real server process, and watches that process's memory."""

import asyncio
import random
from dataclasses import dataclass
from hashlib import sha256

import httpx
import psutil

from crewday.files.service import MAX_FILE_BYTES
from tests.files.factories import MULTIPART_HEADERS, PART_END, PART_START
from tests.support.server_process import run_server_process

MEGABYTE = 1024 * 1024
SAMPLE_INTERVAL_SECONDS = 0.005


@dataclass
class TransferResult:
    is_intact: bool
    memory_growth_megabytes: float


async def upload_and_download(client, megabyte_count):
    """Return whether the downloaded bytes equal the uploaded ones."""
    uploaded_hash, downloaded_hash = sha256(), sha256()

    async def generate_body():
        yield PART_START
        for index in range(megabyte_count):
            chunk = random.Random(index).randbytes(MEGABYTE)
            uploaded_hash.update(chunk)
            yield chunk
        yield PART_END

    upload_response = await client.post("/files", content=generate_body(), headers=MULTIPART_HEADERS)
    file_key = upload_response.raise_for_status().json()["fileKey"]
    async with client.stream("GET", f"/files/{file_key}") as download_response:
        async for chunk in download_response.aiter_bytes():
            downloaded_hash.update(chunk)
    return downloaded_hash.digest() == uploaded_hash.digest()


async def measure_large_transfer(member):
    async with (
        run_server_process() as url,
        httpx.AsyncClient(base_url=url, headers=member.headers, timeout=120, trust_env=False) as client,
    ):
        server = max(psutil.Process().children(), key=psutil.Process.create_time)
        # An empty file first, so that lazy imports and connections count towards the baseline.
        await upload_and_download(client, 0)
        baseline_bytes = peak_bytes = server.memory_info().rss
        transfer = asyncio.create_task(upload_and_download(client, MAX_FILE_BYTES // MEGABYTE))
        while not transfer.done():
            await asyncio.wait([transfer], timeout=SAMPLE_INTERVAL_SECONDS)
            peak_bytes = max(peak_bytes, server.memory_info().rss)
        return TransferResult(transfer.result(), (peak_bytes - baseline_bytes) / MEGABYTE)
