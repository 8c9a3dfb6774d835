from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from centroid.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_context(request)).database
    if request.method == "GET":
        # Never flushed or committed here, so a GET route must not change a model.
        async with database.open_read_session() as session:
            yield session
    else:
        async with database.open_session() as session:
            yield session
            await session.commit()


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
