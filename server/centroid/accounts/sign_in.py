import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.accounts.schemas import SignInResult
from centroid.auth.codes import redeem_code
from centroid.auth.dependencies import AccountSuspendedError
from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.auth.sessions import start_session
from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.gateways.id_token_verifier import (
    IdentityProviderError,
    InvalidIdTokenError,
    SocialIdentity,
)
from centroid.members.me import get_me
from centroid.models.auth import SuspendedAddress
from centroid.models.members import Member, MemberStatus
from centroid.registrations.membership import queue_booking_import

logger = structlog.get_logger()


class IdTokenRefusedError(ApiError):
    status_code = 400
    code = "invalid_id_token"
    message = "Google couldn't confirm who you are. Try again."


class EmailCodeRequiredError(ApiError):
    status_code = 409
    code = "email_code_required"
    message = "Sign in to this address with an email code."


class SocialSignInUnavailableError(ApiError):
    status_code = 503
    code = "social_sign_in_unavailable"
    message = "Google sign-in isn't available. Use an email code instead."


async def sign_in_with_code(
    session: AsyncSession, context: AppContext, email: str, code: str
) -> SignInResult:
    await redeem_code(session, context, email, code)
    member = await _find_or_create_member(session, context, email)
    return await _admit_member(session, context, member)


async def sign_in_with_id_token(
    session: AsyncSession, context: AppContext, id_token: str
) -> SignInResult:
    identity = await _verify_id_token(context, id_token)
    member = await session.scalar(select(Member).where(Member.google_subject == identity.subject))
    if member is None:
        if not identity.is_email_authoritative:
            raise EmailCodeRequiredError
        member = await _find_or_create_member(session, context, identity.email)
        member.google_subject = identity.subject
    return await _admit_member(session, context, member)


async def _find_or_create_member(session: AsyncSession, context: AppContext, email: str) -> Member:
    now = context.clock.now()
    # Unlike DO NOTHING, the no-op update returns the existing row.
    statement = (
        insert(Member)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[Member.email], set_={"email": email})
        .returning(Member)
    )
    member = (await session.scalars(statement)).one()
    if member.profile_completed_at is None:
        await queue_booking_import(session, member.id, now)
    return member


async def _verify_id_token(context: AppContext, id_token: str) -> SocialIdentity:
    if context.id_token_verifier is None:
        raise SocialSignInUnavailableError
    try:
        return await context.id_token_verifier.verify_id_token(id_token)
    except InvalidIdTokenError as error:
        raise IdTokenRefusedError from error
    except IdentityProviderError as error:
        logger.warning("identity_provider_unavailable", exc_info=error)
        raise SocialSignInUnavailableError from error


async def _admit_member(session: AsyncSession, context: AppContext, member: Member) -> SignInResult:
    email_hash = compute_keyed_hash(context.settings, member.email)
    suspended_address = await session.get(SuspendedAddress, email_hash)
    if member.status is MemberStatus.SUSPENDED or suspended_address:
        raise AccountSuspendedError
    token = await start_session(session, context, member.id)
    return SignInResult(token=token, member=await get_me(session, member))
