from centroid.models.members import MemberStatus
from tests.route_table.operations import OPERATIONS, UNKNOWN_VALUES, send_valid_request

PUBLIC_OPERATION_IDS = {
    "requestSignInCode",
    "verifySignInCode",
    "signInWithIdToken",
    "getConfig",
    "getHealth",
}


async def list_admitted_operations(create_client, refusal_code):
    """Return the ids of the operations that do not answer with `refusal_code`."""
    operation_ids = set()
    for operation in OPERATIONS:
        response = await send_valid_request(await create_client(), operation, UNKNOWN_VALUES)
        if response.is_success or response.json()["code"] != refusal_code:
            operation_ids.add(operation.id)
    return operation_ids


async def test_only_public_routes_admit_a_missing_token(factory):
    async def create_client():
        return factory.create_anonymous_client()

    assert await list_admitted_operations(create_client, "unauthenticated") == PUBLIC_OPERATION_IDS


async def test_only_public_routes_admit_a_revoked_token(organizer_client):
    await organizer_client.post("/auth/signout")

    async def create_client():
        return organizer_client

    assert await list_admitted_operations(create_client, "unauthenticated") == PUBLIC_OPERATION_IDS


async def test_member_without_a_profile_may_do_nothing_that_others_see(factory):
    async def create_client():
        return await factory.create_client(await factory.create_member(profile_completed_at=None))

    operation_ids = await list_admitted_operations(create_client, "profile_incomplete")

    refused_ids = {operation.id for operation in OPERATIONS} - operation_ids
    assert refused_ids == {"registerForEvent", "scanMember", "uploadPhoto", "createReport"}


async def test_suspended_member_may_only_sign_out_and_delete_the_account(factory):
    async def create_client():
        suspended = await factory.create_member(status=MemberStatus.SUSPENDED, is_organizer=True)
        return await factory.create_client(suspended)

    operation_ids = await list_admitted_operations(create_client, "account_suspended")

    sign_out_ids = {"signOut", "unregisterDeviceToken"}
    assert operation_ids - PUBLIC_OPERATION_IDS == {*sign_out_ids, "deleteAccount"}
