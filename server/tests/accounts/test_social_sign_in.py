import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from centroid.gateways.id_token_verifier import GoogleIdTokenVerifier
from centroid.models.members import Member, MemberStatus
from tests.gateways.google_tokens import CLIENT_ID, CertificateAdapter, sign_id_token


@pytest.fixture
def certificates():
    return CertificateAdapter()


@pytest.fixture
def context(context, certificates):
    verifier = GoogleIdTokenVerifier([CLIENT_ID], certificates.create_session())
    return replace(context, id_token_verifier=verifier)


async def sign_in(client, **claims):
    return await client.post("/auth/social", json={"idToken": sign_id_token(**claims)})


async def test_first_sign_in_creates_an_incomplete_member(anonymous_client):
    response = await sign_in(anonymous_client, email="mina@gmail.com")

    me = response.json()["member"]
    assert (me["email"], me["isProfileComplete"]) == ("mina@gmail.com", False)


async def test_authoritative_address_joins_its_email_account(anonymous_client, factory):
    member = await factory.create_member(email="mina@gmail.com")

    response = await sign_in(anonymous_client, email="Mina@gmail.com")

    assert response.json()["member"]["id"] == str(member.id)


async def test_identity_is_keyed_by_subject_when_its_address_changes(anonymous_client):
    first = await sign_in(anonymous_client, sub="7", email="mina@gmail.com")

    second = await sign_in(anonymous_client, sub="7", email="mina@example.com")

    assert second.json()["member"]["id"] == first.json()["member"]["id"]


@pytest.mark.parametrize("email", ["member1@example.com", "unknown@example.com"])
async def test_other_addresses_are_sent_to_the_email_code(anonymous_client, member, email):
    response = await sign_in(anonymous_client, email=email)

    assert (response.status_code, response.json()["code"]) == (409, "email_code_required")


async def test_concurrent_first_sign_ins_create_one_member(anonymous_client, factory):
    responses = await asyncio.gather(*(sign_in(anonymous_client) for _ in range(5)))

    [member_id] = await factory.fetch_all(select(Member.id))
    assert {response.json()["member"]["id"] for response in responses} == {str(member_id)}


async def test_invalid_token_is_refused(anonymous_client):
    response = await sign_in(anonymous_client, aud="another-app")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_id_token")


async def test_suspended_member_cannot_sign_in(anonymous_client, factory):
    await factory.create_member(google_subject="7", status=MemberStatus.SUSPENDED)

    response = await sign_in(anonymous_client, sub="7")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_certificate_outage_is_reported(anonymous_client, certificates):
    certificates.status_code = 500

    response = await sign_in(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "social_sign_in_unavailable")


async def test_sign_in_is_unavailable_without_client_ids(anonymous_client, app, context):
    app.state.context = replace(context, id_token_verifier=None)

    response = await sign_in(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "social_sign_in_unavailable")
