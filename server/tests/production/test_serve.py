import json
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from dev.databases import create_database_if_absent, drop_database, generate_database_url
from tests.servers import wait_until

EMAIL = "mina@example.org"
SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def empty_database_url():
    url = generate_database_url("centroid_test")
    create_database_if_absent(url)
    yield url
    drop_database(url)


@pytest.fixture
def wheel_directory(tmp_path):
    """The directory into which a freshly built wheel is installed."""
    directory = tmp_path / "site-packages"
    options = ["--no-deps", "--no-index", "--no-build-isolation", "--target", directory]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, SERVER_DIRECTORY], check=True)
    return directory


async def sign_in(client, smtp_listener):
    await client.post("/auth/code/request", json={"email": EMAIL})
    code = smtp_listener.messages[-1]["Subject"].split()[0]
    response = await client.post("/auth/code/verify", json={"email": EMAIL, "code": code})
    token = response.json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return code, token


async def test_member_signs_in_by_mail_and_books_on_pretix(command, smtp_listener, pretix):
    date = pretix.add_date(title="Demo night", starts_at=datetime.now(UTC) + timedelta(days=1))

    async def list_events():
        return (await client.get("/events")).json()["items"]

    async with command.serve() as client:
        await sign_in(client, smtp_listener)
        await client.patch("/me", json={"name": "Mina Ito"})
        [event] = await wait_until(list_events)
        response = await client.post(f"/events/{event['id']}/register")

    assert (response.json()["state"], pretix.list_guests(date.id)) == ("registered", [EMAIL])


async def test_logs_hold_no_credential_or_address(command, smtp_listener):
    async with command.serve() as client:
        code, token = await sign_in(client, smtp_listener)
        await client.get("/members", params={"q": EMAIL})

    entries = [json.loads(line) for line in command.output_path.read_text().splitlines()]
    # Random digits in these two fields could equal the code.
    text = str([entry | {"request_id": None, "timestamp": None} for entry in entries])
    assert "/auth/code/verify" in text
    assert [secret for secret in (EMAIL, code, token) if secret in text] == []


async def test_installed_wheel_migrates_and_serves(
    command, environment, wheel_directory, empty_database_url
):
    environment.update(DATABASE_URL=empty_database_url, PYTHONPATH=str(wheel_directory))
    command.executable = wheel_directory / "bin" / "centroid"

    await command.run("migrate")
    async with command.serve() as client:
        response = await client.post("/auth/code/request", json={"email": EMAIL})

    assert response.status_code == 204
