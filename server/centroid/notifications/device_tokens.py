from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.auth.sessions import Identity
from centroid.models.notifications import DeviceToken
from centroid.notifications.schemas import DeviceTokenRequest


async def register_device_token(
    session: AsyncSession, identity: Identity, request: DeviceTokenRequest, now: datetime
) -> None:
    """Give the token to this session, replacing the session's previous one."""
    has_token = DeviceToken.token == request.token
    has_session = DeviceToken.session_id == identity.session_id
    # Deleting instead of updating drops the pushes queued for the token's previous owner.
    await session.execute(
        delete(DeviceToken).where(or_(has_token & ~has_session, has_session & ~has_token))
    )
    await session.execute(
        insert(DeviceToken)
        .values(
            token=request.token,
            member_id=identity.member.id,
            session_id=identity.session_id,
            platform=request.platform,
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )


async def unregister_device_token(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(DeviceToken).where(DeviceToken.session_id == session_id))
