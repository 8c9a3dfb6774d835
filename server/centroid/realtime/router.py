import asyncio
from contextlib import suppress

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect

from centroid.auth.dependencies import CurrentIdentity, get_active_member
from centroid.auth.sessions import Identity, resume_session
from centroid.auth.tokens import Audience, issue_socket_token, read_session_id
from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.core.schemas import ApiSchema
from centroid.dependencies import Context
from centroid.realtime.hub import Hub, SocketQueue
from centroid.realtime.listener import run_listener

router = APIRouter(tags=["realtime"], lifespan=run_listener)


class SocketToken(ApiSchema):
    token: str


@router.post("/ws/token", dependencies=[Depends(get_active_member)])
async def create_socket_token(identity: CurrentIdentity, context: Context) -> SocketToken:
    return SocketToken(token=issue_socket_token(context, identity.session_id))


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, context: Context, token: str = "") -> None:
    hub: Hub = websocket.app.state.hub
    await hub.is_listening.wait()
    try:
        identity = await _authenticate_socket(context, token)
    except ApiError:
        await websocket.close()
        return
    with hub.subscribe(identity.member.id, identity.session_id) as queue:
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(_send_messages(websocket, queue))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender.cancel()


async def _authenticate_socket(context: AppContext, token: str) -> Identity:
    session_id = read_session_id(context, token, Audience.SOCKET)
    # A request-scoped session would hold its connection for as long as the socket is open.
    async with context.database.open_session() as session:
        identity = await resume_session(session, session_id, context.clock.now())
    await get_active_member(identity)
    return identity


async def _send_messages(websocket: WebSocket, queue: SocketQueue) -> None:
    with suppress(WebSocketDisconnect):
        while (message := await queue.get()) is not None:
            await websocket.send_text(message)
        await websocket.close()
