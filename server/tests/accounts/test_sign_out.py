from centroid.models.members import MemberStatus


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/signout")

    response = await client.get("/me")

    assert response.status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, member, factory):
    other_device = await factory.create_client(member)

    await client.post("/auth/signout")

    assert (await other_device.get("/me")).status_code == 200


async def test_suspended_member_can_sign_out(client, member, factory):
    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    response = await client.post("/auth/signout")

    assert response.status_code == 204
