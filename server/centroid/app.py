from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from centroid.accounts.router import router as accounts_router
from centroid.auth.router import router as auth_router
from centroid.context import AppContext
from centroid.core.body_limit import BodyLimitMiddleware
from centroid.core.cache_control import NoStoreMiddleware
from centroid.core.error_handlers import ErrorResponse, add_error_handlers
from centroid.core.logs import RequestLogMiddleware
from centroid.events.router import router as events_router
from centroid.members.router import router as members_router
from centroid.moderation.router import router as moderation_router
from centroid.notifications.router import router as notifications_router
from centroid.operations.router import router as operations_router
from centroid.photos.router import router as photos_router
from centroid.points.router import router as points_router
from centroid.realtime.router import router as realtime_router
from centroid.registrations.router import router as registrations_router
from centroid.saved_people.router import router as saved_people_router
from centroid.scans.router import router as scans_router
from centroid.suggestions.router import router as suggestions_router

ROUTERS = (
    events_router,
    registrations_router,
    scans_router,
    photos_router,
    members_router,
    points_router,
    saved_people_router,
    suggestions_router,
    notifications_router,
    realtime_router,
    auth_router,
    accounts_router,
    moderation_router,
    operations_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Centroid",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The contract is the committed openapi.json; the interactive pages load scripts from a CDN.
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(context: AppContext, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = create_api(lifespan)
    app.state.context = context
    return app
