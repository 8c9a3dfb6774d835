import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30
GMAIL_DOMAINS = ("@gmail.com", "@googlemail.com")


@dataclass(frozen=True)
class SocialIdentity:
    subject: str
    email: str
    # Whether the provider's claim proves that the subject controls `email` today.
    is_email_authoritative: bool


class InvalidIdTokenError(Exception):
    """The token is malformed, expired, or has the wrong signature, audience or issuer."""


class IdentityProviderError(Exception):
    """The provider's certificates could not be fetched, so the token was not checked."""


class IdTokenVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> SocialIdentity: ...


class GoogleIdTokenVerifier:
    def __init__(
        self, client_ids: Sequence[str], http_session: requests.Session | None = None
    ) -> None:
        if not client_ids:
            raise ValueError("client_ids must hold at least one OAuth client id")
        self._client_ids = list(client_ids)
        transport = Request(http_session or CacheControl(requests.Session()))
        self._request = partial(transport, timeout=CERTIFICATE_TIMEOUT_SECONDS)

    async def verify_id_token(self, id_token: str) -> SocialIdentity:
        claims = await asyncio.to_thread(self._decode_claims, id_token)
        email = claims.get("email", "").lower()
        is_hosted_by_google = email.endswith(GMAIL_DOMAINS) or "hd" in claims
        return SocialIdentity(
            subject=claims["sub"],
            email=email,
            is_email_authoritative=claims.get("email_verified") is True and is_hosted_by_google,
        )

    def _decode_claims(self, id_token: str) -> Mapping[str, Any]:
        try:
            # google-auth does not annotate this function.
            claims: Mapping[str, Any] = verify_oauth2_token(  # type: ignore[no-untyped-call]
                id_token,
                self._request,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise IdentityProviderError("Google's certificates could not be fetched") from error
        except (GoogleAuthError, ValueError, TypeError):
            # TypeError comes from a header whose `alg` or `kid` is not a string. The cause is
            # dropped because google-auth quotes the token, which must stay out of logs.
            raise InvalidIdTokenError("id_token failed verification") from None
        return claims
