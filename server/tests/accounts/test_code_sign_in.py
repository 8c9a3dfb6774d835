from centroid.models.members import MemberStatus
from tests.auth.helpers import EMAIL, receive_code, sign_in, verify_code


async def test_new_address_starts_with_an_incomplete_profile(anonymous_client, mailer):
    response = await sign_in(anonymous_client, mailer)

    me = response.json()["member"]
    assert (me["email"], me["name"], me["isProfileComplete"]) == (EMAIL, "", False)


async def test_token_authenticates_the_member(anonymous_client, mailer, member):
    token = (await sign_in(anonymous_client, mailer, member.email)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(member.id)


async def test_address_is_trimmed_and_compared_without_case(anonymous_client, mailer, factory):
    member = await factory.create_member(email="mina@example.com")
    code = await receive_code(anonymous_client, mailer, " Mina@Example.com ")

    response = await verify_code(anonymous_client, code, "MINA@example.COM")

    assert response.json()["member"]["id"] == str(member.id)


async def test_suspended_member_cannot_sign_in(anonymous_client, mailer, factory):
    await factory.create_member(email=EMAIL, status=MemberStatus.SUSPENDED)

    response = await sign_in(anonymous_client, mailer)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
