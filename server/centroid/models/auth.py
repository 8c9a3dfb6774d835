from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, MemberId, PrimaryKey


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    last_used_at: Mapped[datetime]
