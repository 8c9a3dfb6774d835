"""Who may call a route, from the weakest requirement to the strongest."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from centroid.auth.sessions import Identity, resume_session
from centroid.auth.tokens import Audience, UnauthenticatedError, read_session_id
from centroid.core.errors import ApiError
from centroid.dependencies import Context, DatabaseSession
from centroid.models.members import Member, MemberStatus


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
    message = "Your account is suspended."


class ProfileIncompleteError(ApiError):
    status_code = 403
    code = "profile_incomplete"
    message = "Finish your profile first."


class NotOrganizerError(ApiError):
    status_code = 403
    code = "not_organizer"
    message = "Only organizers can do this."


Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(
    credentials: Credentials, session: DatabaseSession, context: Context
) -> Identity:
    if credentials is None:
        raise UnauthenticatedError
    session_id = read_session_id(context, credentials.credentials, Audience.API)
    return await resume_session(session, session_id, context.clock.now())


# Admits suspended members, who may still sign out and delete their account.
CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_active_member(identity: CurrentIdentity) -> Member:
    if identity.member.status is MemberStatus.SUSPENDED:
        raise AccountSuspendedError
    return identity.member


CurrentMember = Annotated[Member, Depends(get_active_member)]


async def get_member_with_profile(member: CurrentMember) -> Member:
    if member.profile_completed_at is None:
        raise ProfileIncompleteError
    return member


# For actions that show the member to others, such as registering, scanning and uploading.
MemberWithProfile = Annotated[Member, Depends(get_member_with_profile)]


async def get_organizer(member: CurrentMember) -> Member:
    if not member.is_organizer:
        raise NotOrganizerError
    return member


CurrentOrganizer = Annotated[Member, Depends(get_organizer)]
