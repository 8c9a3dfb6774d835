from centroid.gateways.id_token_verifier import InvalidIdTokenError, SocialIdentity

TOKEN_PREFIX = "dev:"


class FakeIdTokenVerifier:
    """Accepts `dev:<email>` as proof of that address."""

    async def verify_id_token(self, id_token: str) -> SocialIdentity:
        if not id_token.startswith(TOKEN_PREFIX):
            raise InvalidIdTokenError(f"id_token must start with {TOKEN_PREFIX!r}")
        email = id_token.removeprefix(TOKEN_PREFIX).strip().lower()
        return SocialIdentity(
            subject=TOKEN_PREFIX + email, email=email, is_email_authoritative=True
        )
