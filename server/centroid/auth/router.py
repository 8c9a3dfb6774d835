from fastapi import APIRouter, Request

from centroid.auth import codes
from centroid.auth.schemas import SignInCodeRequest
from centroid.dependencies import Context, DatabaseSession

router = APIRouter(tags=["auth"])


@router.post("/auth/code/request", status_code=204)
async def request_sign_in_code(
    body: SignInCodeRequest, request: Request, session: DatabaseSession, context: Context
) -> None:
    ip_address = request.client.host if request.client else ""
    await codes.send_code(session, context, body.email, ip_address)
