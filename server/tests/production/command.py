import asyncio
import os
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.servers import find_free_port, wait_until

INSTALLED_EXECUTABLE = Path(sys.executable).with_name("centroid")


@dataclass
class Command:
    """The `centroid` command, run outside the checkout."""

    environment: dict
    working_directory: Path
    executable: Path = INSTALLED_EXECUTABLE

    @property
    def output_path(self):
        return self.working_directory / "output.log"

    async def start_process(self, *arguments):
        with self.output_path.open("w") as output:
            return await asyncio.create_subprocess_exec(
                self.executable,
                *arguments,
                env=os.environ | self.environment,
                cwd=self.working_directory,
                stdout=output,
                stderr=output,
            )

    async def run(self, *arguments):
        """Return the exit code and the lines of output."""
        exit_code = await (await self.start_process(*arguments)).wait()
        return exit_code, self.output_path.read_text().splitlines()

    @asynccontextmanager
    async def serve(self):
        """Yield an HTTP client of the running server, then stop it with SIGTERM."""
        port = find_free_port()
        process = await self.start_process("serve", "--port", str(port))
        client = httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60)

        async def is_healthy():
            assert process.returncode is None, self.output_path.read_text()
            with suppress(httpx.ConnectError):
                return (await client.get("/health")).is_success

        try:
            await wait_until(is_healthy)
            yield client
        finally:
            with suppress(ProcessLookupError):
                process.terminate()
            await process.wait()
            await client.aclose()
