from fastapi import APIRouter

from centroid.accounts import deletion, sign_in
from centroid.accounts.schemas import CodeSignIn, IdTokenSignIn, SignInResult
from centroid.auth.dependencies import CurrentIdentity
from centroid.auth.sessions import end_session
from centroid.dependencies import Context, DatabaseSession
from centroid.realtime.publishing import close_sockets

router = APIRouter(tags=["auth"])


@router.post("/auth/code/verify")
async def verify_sign_in_code(
    body: CodeSignIn, session: DatabaseSession, context: Context
) -> SignInResult:
    return await sign_in.sign_in_with_code(session, context, body.email, body.code)


@router.post("/auth/social")
async def sign_in_with_id_token(
    body: IdTokenSignIn, session: DatabaseSession, context: Context
) -> SignInResult:
    return await sign_in.sign_in_with_id_token(session, context, body.id_token)


@router.post("/auth/signout", status_code=204)
async def sign_out(identity: CurrentIdentity, session: DatabaseSession) -> None:
    await end_session(session, identity.session_id)
    await close_sockets(session, identity.session_id)


@router.delete("/me", status_code=204)
async def delete_account(
    identity: CurrentIdentity, session: DatabaseSession, context: Context
) -> None:
    await deletion.delete_account(session, context, identity.member.id)
