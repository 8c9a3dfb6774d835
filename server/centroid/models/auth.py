from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, MemberId, PrimaryKey


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    last_used_at: Mapped[datetime]


class SignInCode(Base):
    """One mailed code. Only an address's latest works; earlier ones count against the limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email_hash", "id"), Index(None, "ip_address_hash", "created_at"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_hash: Mapped[str]
    ip_address_hash: Mapped[str]
    code_hash: Mapped[str]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    is_redeemed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class SuspendedAddress(Base):
    """All that remains of a member who deleted their account while it was suspended."""

    __tablename__ = "suspended_addresses"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
