from sqlalchemy import select

from centroid.auth.sessions import start_session
from centroid.context import AppContext
from centroid.models.members import Member


async def sign_in_without_code(context: AppContext, email: str) -> tuple[Member, str]:
    """Return the member, created if absent, and a bearer token."""
    async with context.database.open_session() as session:
        member = await session.scalar(select(Member).where(Member.email == email))
        if member is None:
            member = Member(email=email, created_at=context.clock.now())
            session.add(member)
            await session.flush()
        token = await start_session(session, context, member.id)
        await session.commit()
    return member, token
