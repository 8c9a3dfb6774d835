from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, literal_column
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import ApiError, InvalidInputError, NotFoundError
from centroid.core.pagination import Page, Paginator
from centroid.core.records import Record, find_record
from centroid.members.profiles import get_visible_member
from centroid.members.saved_entries import VIEWER_SAVED_ENTRIES
from centroid.members.schemas import MEMBER_DETAILS_COLUMNS
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.members import Member
from centroid.models.saved_people import SavedPerson, SaveSource
from centroid.saved_people import schemas

# The app downloads the whole list for offline use, so pages are large.
PAGINATOR = Paginator(SavedPerson.created_at, SavedPerson.saved_id, page_size=100, descending=True)

VIEWER_SAVED_PEOPLE = (
    VIEWER_SAVED_ENTRIES.add_columns(*MEMBER_DETAILS_COLUMNS)
    .join_from(SavedPerson, Member, Member.id == SavedPerson.saved_id)
    .where(is_visible_to(VIEWER_ID))
)

_insert_entry = insert(SavedPerson)
INSERT_IF_ABSENT = _insert_entry.on_conflict_do_nothing()
INSERT_OR_FILL_IN_EVENT = _insert_entry.on_conflict_do_update(
    index_elements=[SavedPerson.owner_id, SavedPerson.saved_id],
    set_={"event_id": _insert_entry.excluded.event_id},
    where=SavedPerson.event_id.is_(None),
)


class NotSavedError(NotFoundError):
    code = "not_saved"
    message = "This person is no longer saved."


class NoteConflictError(ApiError):
    status_code = 409
    code = "note_conflict"
    message = "This note changed on another device."


async def list_saved_people(
    session: AsyncSession, owner_id: UUID, cursor: str | None
) -> Page[schemas.SavedPerson]:
    return await PAGINATOR.fetch_page(
        session, VIEWER_SAVED_PEOPLE, cursor, _build_saved_person, {"viewer_id": owner_id}
    )


async def save_person(
    session: AsyncSession,
    owner_id: UUID,
    saved_id: UUID,
    changes: schemas.SavedPersonUpdate,
    now: datetime,
) -> schemas.SavedPerson:
    await _check_savable(session, owner_id, saved_id)
    if changes.base_version is None:
        values = _build_entry_values(owner_id, saved_id, SaveSource.MANUAL, None, now)
        await session.execute(INSERT_IF_ABSENT, values)
    if changes.note is not None:
        await _write_note(session, owner_id, saved_id, changes.note, changes.base_version, now)
    return await _get_saved_person(session, owner_id, saved_id)


async def save_scanned_member(
    session: AsyncSession, owner_id: UUID, saved_id: UUID, event_id: UUID | None, now: datetime
) -> None:
    """Save the member. A rescan keeps the note and the event where the two first met."""
    values = _build_entry_values(owner_id, saved_id, SaveSource.SCAN, event_id, now)
    await session.execute(INSERT_OR_FILL_IN_EVENT, values)


async def unsave_person(session: AsyncSession, owner_id: UUID, saved_id: UUID) -> None:
    await session.execute(
        delete(SavedPerson).where(
            SavedPerson.owner_id == owner_id, SavedPerson.saved_id == saved_id
        )
    )


async def restore_person(
    session: AsyncSession,
    owner: Member,
    saved_id: UUID,
    backup: schemas.SavedPersonBackup,
    now: datetime,
) -> schemas.SavedPerson:
    """Undo an unsave from the app's copy, since the server keeps nothing of an unsaved entry."""
    await _check_savable(session, owner.id, saved_id)
    saved_at = min(max(backup.saved_at, owner.created_at), now)
    values = _build_entry_values(owner.id, saved_id, backup.source, backup.event_id, saved_at)
    await session.execute(INSERT_OR_FILL_IN_EVENT, values)
    if backup.note:
        await _write_note(session, owner.id, saved_id, backup.note, None, now)
    return await _get_saved_person(session, owner.id, saved_id)


async def _check_savable(session: AsyncSession, owner_id: UUID, saved_id: UUID) -> None:
    if saved_id == owner_id:
        raise InvalidInputError({"member_id": "must be another member's id"})
    await get_visible_member(session, owner_id, saved_id)


async def _write_note(
    session: AsyncSession,
    owner_id: UUID,
    saved_id: UUID,
    note: str,
    base_version: int | None,
    now: datetime,
) -> None:
    """Replace the note of `base_version`. Without one, only an empty note may be replaced."""
    entry = await session.get(SavedPerson, (owner_id, saved_id), with_for_update=True)
    if entry is None:
        raise NotSavedError
    if entry.note == note:
        return
    may_replace = entry.note == "" if base_version is None else entry.version == base_version
    if not may_replace:
        raise NoteConflictError
    entry.note = note
    entry.version = literal_column("DEFAULT")
    entry.updated_at = now


async def _get_saved_person(
    session: AsyncSession, owner_id: UUID, saved_id: UUID
) -> schemas.SavedPerson:
    statement = VIEWER_SAVED_PEOPLE.where(SavedPerson.saved_id == saved_id)
    record = await find_record(session, statement, {"viewer_id": owner_id})
    if record is None:
        raise NotSavedError
    return _build_saved_person(record)


def _build_entry_values(
    owner_id: UUID, saved_id: UUID, source: SaveSource, event_id: UUID | None, saved_at: datetime
) -> dict[str, object]:
    return {
        "owner_id": owner_id,
        "saved_id": saved_id,
        "source": source,
        "event_id": event_id,
        "created_at": saved_at,
        "updated_at": saved_at,
    }


def _build_saved_person(record: Record) -> schemas.SavedPerson:
    return schemas.SavedPerson.model_validate(record | {"member": record})
