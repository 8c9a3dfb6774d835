from dataclasses import dataclass

from centroid.core.clock import Clock
from centroid.core.database import Database
from centroid.core.settings import Settings
from centroid.gateways.booking_platform import BookingPlatform
from centroid.gateways.id_token_verifier import IdTokenVerifier
from centroid.gateways.mailer import Mailer
from centroid.gateways.push_sender import PushSender


@dataclass(frozen=True)
class AppContext:
    """Everything that an entry point hands to the routes and jobs."""

    settings: Settings
    database: Database
    clock: Clock
    booking_platform: BookingPlatform
    mailer: Mailer
    push_sender: PushSender
    id_token_verifier: IdTokenVerifier | None
