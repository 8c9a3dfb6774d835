from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.pagination import Page, Paginator
from centroid.models.members import Member
from centroid.models.moderation import ModerationAction, ModerationActionKind
from centroid.moderation.schemas import AuditEntry

PAGINATOR = Paginator(
    ModerationAction.created_at, ModerationAction.id, page_size=20, descending=True
)


def record_action(
    session: AsyncSession,
    kind: ModerationActionKind,
    organizer_id: UUID,
    member_id: UUID,
    now: datetime,
) -> None:
    session.add(
        ModerationAction(kind=kind, organizer_id=organizer_id, member_id=member_id, created_at=now)
    )


async def list_audit_entries(session: AsyncSession, cursor: str | None) -> Page[AuditEntry]:
    organizer = aliased(Member)
    statement = (
        select(
            ModerationAction.id,
            ModerationAction.kind,
            ModerationAction.created_at,
            organizer.name.label("organizer_name"),
            Member.name.label("member_name"),
        )
        .outerjoin(organizer, organizer.id == ModerationAction.organizer_id)
        .outerjoin(Member, Member.id == ModerationAction.member_id)
    )
    return await PAGINATOR.fetch_page(session, statement, cursor, AuditEntry.model_validate)
