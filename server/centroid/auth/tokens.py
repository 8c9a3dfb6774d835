"""Signed tokens that name a session row."""

from datetime import timedelta
from enum import StrEnum
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt

from centroid.context import AppContext
from centroid.core.errors import ApiError

ALGORITHM = "HS256"
SOCKET_TOKEN_LIFETIME = timedelta(seconds=60)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in again to continue."


class Audience(StrEnum):
    API = "api"
    SOCKET = "socket"


def issue_session_token(context: AppContext, session_id: UUID) -> str:
    """Return a token without an expiry: the session row decides how long it lasts."""
    return _encode_claims(context, {"sub": str(session_id), "aud": Audience.API})


def issue_socket_token(context: AppContext, session_id: UUID) -> str:
    """Return a short-lived token, because proxies log the URL in which it travels."""
    expires_at = context.clock.now() + SOCKET_TOKEN_LIFETIME
    return _encode_claims(
        context, {"sub": str(session_id), "aud": Audience.SOCKET, "exp": expires_at}
    )


def read_session_id(context: AppContext, token: str, audience: Audience) -> UUID:
    claims = _decode_claims(context.settings.secret_key.get_secret_value(), token, audience)
    if "exp" in claims and claims["exp"] <= context.clock.now().timestamp():
        raise UnauthenticatedError
    return UUID(claims["sub"])


def _encode_claims(context: AppContext, claims: dict[str, object]) -> str:
    return jwt.encode(claims, context.settings.secret_key.get_secret_value(), ALGORITHM)


# An app sends the same token with every request. The session row is still read each time.
@lru_cache(maxsize=4096)
def _decode_claims(secret_key: str, token: str, audience: Audience) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            secret_key,
            algorithms=[ALGORITHM],
            audience=audience,
            # PyJWT would compare with the system time instead of context.clock.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
