import asyncio
import socket
import sys
from contextlib import asynccontextmanager

import httpx

STARTUP_TIMEOUT_SECONDS = 120


@asynccontextmanager
async def run_server_process():
    """Serve the test database from a separate process on a loopback port, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", "crewday.app:create_app"),
            *("--fd", str(listener.fileno()), "--log-level", "warning"),
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        # The port already listens, so this request waits until the process accepts it.
        async with httpx.AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False) as client:
            (await client.get(f"{url}/health")).raise_for_status()
        yield url
    finally:
        process.terminate()
        await process.wait()
