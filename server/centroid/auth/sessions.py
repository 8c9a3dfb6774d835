from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.auth.tokens import UnauthenticatedError, issue_session_token
from centroid.context import AppContext
from centroid.models.auth import AuthSession
from centroid.models.members import Member

SESSION_LIFETIME = timedelta(days=90)
# Recording every use would turn each read into a write.
LAST_USE_RESOLUTION = timedelta(hours=1)

SESSION_LOOKUP = (
    select(Member, AuthSession.last_used_at)
    .join(AuthSession, AuthSession.member_id == Member.id)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Identity:
    session_id: UUID
    member: Member


async def start_session(session: AsyncSession, context: AppContext, member_id: UUID) -> str:
    """Return the bearer token of a new session."""
    auth_session = AuthSession(member_id=member_id, last_used_at=context.clock.now())
    session.add(auth_session)
    await session.flush()
    return issue_session_token(context, auth_session.id)


async def resume_session(session: AsyncSession, session_id: UUID, now: datetime) -> Identity:
    row = (await session.execute(SESSION_LOOKUP, {"session_id": session_id})).first()
    if row is None or now - row.last_used_at > SESSION_LIFETIME:
        raise UnauthenticatedError
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        await session.execute(
            update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
        )
        # Committed early, so that the row lock does not delay the app's parallel requests.
        await session.commit()
    return Identity(session_id=session_id, member=row.Member)


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))


async def delete_expired_sessions(context: AppContext) -> None:
    async with context.database.open_session() as session:
        cutoff = context.clock.now() - SESSION_LIFETIME
        await session.execute(delete(AuthSession).where(AuthSession.last_used_at < cutoff))
        await session.commit()
