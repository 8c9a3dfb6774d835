import pytest

from centroid.gateways.id_token_verifier import (
    GoogleIdTokenVerifier,
    InvalidIdTokenError,
    SocialIdentity,
)
from tests.gateways.google_tokens import CLIENT_ID, CertificateAdapter, generate_key, sign_id_token


@pytest.fixture
def verifier():
    return GoogleIdTokenVerifier(["ios-client", CLIENT_ID], CertificateAdapter().create_session())


async def test_valid_token_yields_its_identity(verifier):
    identity = await verifier.verify_id_token(sign_id_token(sub="7", email="Mina@gmail.com"))

    assert identity == SocialIdentity("7", "mina@gmail.com", is_email_authoritative=True)


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"expires_in_seconds": -60}, id="expired"),
        pytest.param({"key": generate_key()}, id="wrong signature"),
    ],
)
async def test_invalid_token_is_refused(verifier, options):
    with pytest.raises(InvalidIdTokenError):
        await verifier.verify_id_token(sign_id_token(**options))


# "W10" is the encoding of [], "e30" of {}, and the last header is {"alg":[],"kid":[1]}.
@pytest.mark.parametrize(
    "id_token",
    ["text", "a.b.c", "😀.😀.😀", "W10.W10.", "e30.e30.", "eyJhbGciOltdLCJraWQiOlsxXX0.e30."],
)
async def test_malformed_token_is_refused(verifier, id_token):
    with pytest.raises(InvalidIdTokenError):
        await verifier.verify_id_token(id_token)


async def test_small_clock_skew_is_tolerated(verifier):
    identity = await verifier.verify_id_token(sign_id_token(sub="7", expires_in_seconds=3620))

    assert identity.subject == "7"


@pytest.mark.parametrize(
    ("claims", "is_authoritative"),
    [
        ({"email": "mina@example.com", "hd": "example.com"}, True),
        ({"email": "mina@example.com"}, False),
        ({"email": "mina@notgmail.com"}, False),
        ({"email": "mina@gmail.com", "email_verified": False}, False),
    ],
)
async def test_google_is_authoritative_only_for_verified_addresses_that_it_hosts(
    verifier, claims, is_authoritative
):
    identity = await verifier.verify_id_token(sign_id_token(**claims))

    assert identity.is_email_authoritative is is_authoritative


def test_verifier_requires_a_client_id():
    with pytest.raises(ValueError, match="client_ids"):
        GoogleIdTokenVerifier([])
