from sqlalchemy import update

from centroid.core.database import Database
from centroid.core.errors import NotFoundError
from centroid.models.members import Member


async def set_organizer_flag(database: Database, email: str, *, is_organizer: bool) -> None:
    async with database.open_session() as session:
        member_id = await session.scalar(
            update(Member)
            .where(Member.email == email.strip().lower())
            .values(is_organizer=is_organizer)
            .returning(Member.id)
        )
        if member_id is None:
            raise NotFoundError
        await session.commit()
