"""The /dev routes, for Playwright and for people who try the app."""

from fastapi import APIRouter

from dev.routes import events, members, state

router = APIRouter(prefix="/dev", include_in_schema=False)
router.include_router(events.router)
router.include_router(members.router)
router.include_router(state.router)
