from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import ApiError
from centroid.models.auth import SignInCode

CODES_PER_EMAIL = 5
CODES_PER_EMAIL_WINDOW = timedelta(hours=1)
WRONG_ATTEMPTS_PER_EMAIL = 20
WRONG_ATTEMPTS_WINDOW = timedelta(days=1)
# 500 people on one venue's Wi-Fi, with room for resends and mistyped addresses.
CODES_PER_IP_ADDRESS = 2000
CODES_PER_IP_ADDRESS_WINDOW = timedelta(minutes=10)


class TooManyRequestsError(ApiError):
    status_code = 429
    code = "too_many_requests"
    message = "Too many tries. Wait a while, then try again."


async def lock_email(session: AsyncSession, email_hash: str) -> None:
    """Serialize the transactions that count and write the codes of one address."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_hash, 0))))


async def check_request_limits(
    session: AsyncSession, email_hash: str, ip_address_hash: str, now: datetime
) -> None:
    email_count = select(func.count()).where(
        SignInCode.email_hash == email_hash, SignInCode.created_at > now - CODES_PER_EMAIL_WINDOW
    )
    ip_address_count = select(func.count()).where(
        SignInCode.ip_address_hash == ip_address_hash,
        SignInCode.created_at > now - CODES_PER_IP_ADDRESS_WINDOW,
    )
    is_over_limit = (email_count.scalar_subquery() >= CODES_PER_EMAIL) | (
        ip_address_count.scalar_subquery() >= CODES_PER_IP_ADDRESS
    )
    if await session.scalar(select(is_over_limit)):
        raise TooManyRequestsError
    await check_attempt_limit(session, email_hash, now)


async def check_attempt_limit(session: AsyncSession, email_hash: str, now: datetime) -> None:
    attempt_count = await session.scalar(
        select(func.sum(SignInCode.wrong_attempt_count)).where(
            SignInCode.email_hash == email_hash, SignInCode.created_at > now - WRONG_ATTEMPTS_WINDOW
        )
    )
    if (attempt_count or 0) >= WRONG_ATTEMPTS_PER_EMAIL:
        raise TooManyRequestsError
