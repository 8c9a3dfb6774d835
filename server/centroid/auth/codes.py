"""Sign-in codes. Nothing here reads the members table, so no response reveals an account."""

import secrets
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.auth.code_hashing import hash_code, matches_hash
from centroid.auth.code_limits import (
    WRONG_ATTEMPTS_WINDOW,
    check_attempt_limit,
    check_request_limits,
    lock_email,
)
from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.gateways.mailer import Mail, MailerError
from centroid.models.auth import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
ATTEMPTS_PER_CODE = 5

logger = structlog.get_logger()


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    message = "That code is wrong or has expired."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "We couldn't send the email. Check the address and try again."


async def send_code(
    session: AsyncSession, context: AppContext, email: str, ip_address: str
) -> None:
    code = f"{secrets.randbelow(1_000_000):06}"
    stored_code = await _store_code(session, context, email, ip_address, code)
    try:
        await context.mailer.send_mail(_build_mail(email, code, context.settings.community_name))
    except MailerError as error:
        logger.warning("sign_in_mail_failed", reason=str(error))
        # An unsent code neither replaces the previous one nor counts against the limits.
        await session.delete(stored_code)
        await session.commit()
        raise MailUnavailableError from error


async def redeem_code(session: AsyncSession, context: AppContext, email: str, code: str) -> None:
    """Redeem the address's active code, or raise `InvalidCodeError` if `code` is not it."""
    email_hash = compute_keyed_hash(context.settings, email)
    stored_code = await _count_attempt(session, email_hash, context.clock.now())
    if not await matches_hash(code, stored_code.code_hash):
        raise InvalidCodeError
    redeemed_id = await session.scalar(
        update(SignInCode)
        .where(SignInCode.id == stored_code.id, ~SignInCode.is_redeemed)
        .values(is_redeemed=True, wrong_attempt_count=SignInCode.wrong_attempt_count - 1)
        .returning(SignInCode.id)
    )
    if redeemed_id is None:
        raise InvalidCodeError


async def delete_old_codes(context: AppContext) -> None:
    async with context.database.open_session() as session:
        cutoff = context.clock.now() - WRONG_ATTEMPTS_WINDOW
        await session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
        await session.commit()


async def _store_code(
    session: AsyncSession, context: AppContext, email: str, ip_address: str, code: str
) -> SignInCode:
    email_hash = compute_keyed_hash(context.settings, email)
    ip_address_hash = compute_keyed_hash(context.settings, ip_address)
    now = context.clock.now()

    # A refused request costs no hash, and a request that waits for its hash holds no connection.
    await check_request_limits(session, email_hash, ip_address_hash, now)
    await session.commit()
    code_hash = await hash_code(code)

    await lock_email(session, email_hash)
    await check_request_limits(session, email_hash, ip_address_hash, now)
    stored_code = SignInCode(
        email_hash=email_hash, ip_address_hash=ip_address_hash, code_hash=code_hash, created_at=now
    )
    session.add(stored_code)
    await session.commit()
    return stored_code


async def _count_attempt(session: AsyncSession, email_hash: str, now: datetime) -> SignInCode:
    """Commit the attempt as wrong before it is checked, so parallel guesses obey the limits."""
    await lock_email(session, email_hash)
    await check_attempt_limit(session, email_hash, now)
    latest_code = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email_hash == email_hash)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if latest_code is None or not _is_active(latest_code, now):
        raise InvalidCodeError
    latest_code.wrong_attempt_count += 1
    await session.commit()
    return latest_code


def _is_active(stored_code: SignInCode, now: datetime) -> bool:
    return (
        not stored_code.is_redeemed
        and stored_code.wrong_attempt_count < ATTEMPTS_PER_CODE
        and now < stored_code.created_at + CODE_LIFETIME
    )


def _build_mail(email: str, code: str, community_name: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Centroid sign-in code",
        body=(
            f"Your code to sign in to {community_name} is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME // timedelta(minutes=1)} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
