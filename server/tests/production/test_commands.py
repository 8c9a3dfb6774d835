from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from centroid.models.events import Event
from centroid.models.members import Member
from dev.databases import generate_database_url


async def test_missing_settings_stop_start_up_and_are_named(command, environment):
    environment.update(SECRET_KEY="", PRETIX_TOKEN="")

    assert await command.run("serve") == (
        1,
        [
            "Missing or invalid settings:",
            "SECRET_KEY: Field required",
            "PRETIX_TOKEN: Field required",
        ],
    )


async def test_check_passes_with_working_services(command):
    assert await command.run("check") == (
        0,
        ["Database: OK", "SMTP: OK", "pretix: OK", "Photo directory: OK"],
    )


async def test_check_names_each_failing_service(command, environment, pretix, tmp_path):
    pretix.behaviour = "failing"
    environment["PHOTO_DIRECTORY"] = str(tmp_path / "absent")

    exit_code, lines = await command.run("check")

    failed_names = [line.split(":")[0] for line in lines if "FAILED" in line]
    assert (exit_code, failed_names) == (1, ["pretix", "Photo directory"])


@pytest.mark.parametrize(
    "arguments", [["migrate"], ["sync-events"], ["grant-organizer", "mina@example.com"]]
)
async def test_missing_database_is_reported_without_a_traceback(command, environment, arguments):
    environment["DATABASE_URL"] = generate_database_url("absent")

    exit_code, lines = await command.run(*arguments)

    assert (exit_code, lines[0].split(":")[0]) == (1, "Cannot use the database at DATABASE_URL")


async def test_sync_events_imports_from_pretix(command, factory, pretix):
    pretix.add_date(title="Demo night", starts_at=datetime.now(UTC) + timedelta(days=1))

    await command.run("sync-events")

    assert await factory.fetch_all(select(Event.title)) == ["Demo night"]


async def test_grant_organizer_ignores_case_and_spaces(command, factory, member):
    await command.run("grant-organizer", f" {member.email.upper()} ")

    assert await factory.fetch_all(select(Member.is_organizer)) == [True]


async def test_revoke_organizer_clears_the_flag(command, factory):
    organizer = await factory.create_member(is_organizer=True)

    await command.run("revoke-organizer", organizer.email)

    assert await factory.fetch_all(select(Member.is_organizer)) == [False]


async def test_grant_organizer_refuses_an_unknown_address(command):
    assert await command.run("grant-organizer", "mina@example.org") == (
        1,
        ["No member has the email address mina@example.org. They must sign in once first."],
    )
