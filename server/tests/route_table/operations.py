"""The API's operations, read from the app, so that a new route is tested without being listed."""

from dataclasses import dataclass
from urllib.parse import quote
from uuid import uuid4

from centroid.app import create_api
from tests.photos.helpers import JPEG


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    path_parameters: list[str]
    query_parameters: list[str]
    media_type: str | None

    def build_url(self, values):
        # "surrogatepass" lets a test send bytes that are not valid UTF-8.
        segments = {
            name: quote(str(values[name]), safe="", errors="surrogatepass")
            for name in self.path_parameters
        }
        return self.path.format(**segments)


def list_operations():
    return [
        Operation(
            id=definition["operationId"],
            method=method.upper(),
            path=path,
            path_parameters=list_parameter_names(definition, "path"),
            query_parameters=list_parameter_names(definition, "query"),
            media_type=next(iter(definition.get("requestBody", {}).get("content", [])), None),
        )
        for path, definitions in create_api().openapi()["paths"].items()
        for method, definition in definitions.items()
    ]


def list_parameter_names(definition, location):
    return [item["name"] for item in definition.get("parameters", []) if item["in"] == location]


def get_operation_id(operation):
    return operation.id


def build_valid_body(operation, values):
    """Return a JSON body that holds every field. `values` names the rows to refer to."""
    return {
        "requestSignInCode": {"email": "mina@example.com"},
        "verifySignInCode": {"email": "mina@example.com", "code": "123456"},
        "signInWithIdToken": {"idToken": "dev:mina@example.com"},
        "updateMe": {
            "name": "Mina Ito",
            "role": "CTO",
            "company": "Tally",
            "interests": ["RAG"],
            "linkUrl": "example.com",
            "hiddenFromLists": False,
            "remindersEnabled": True,
            "newsEnabled": True,
        },
        "savePerson": {"note": None, "baseVersion": None},
        "restoreSavedPerson": {
            "note": "",
            "source": "scan",
            "eventId": str(values["event_id"]),
            "savedAt": "2027-03-10T12:00:00Z",
        },
        "scanMember": {"qrToken": values["qr_token"]},
        "createReport": {
            "targetType": "member",
            "targetId": str(values["member_id"]),
            "reason": "spam",
            "text": "Text",
        },
        "markNotificationsRead": {"ids": [str(uuid4())]},
        "registerDeviceToken": {"token": "device", "platform": "ios"},
        "sendNews": {"id": str(uuid4()), "title": "Title", "body": "Body"},
    }[operation.id]


async def send_valid_request(client, operation, values, **options):
    if operation.media_type == "application/json":
        options["json"] = build_valid_body(operation, values)
    elif operation.media_type:
        options["files"] = {"file": ("a.jpg", JPEG)}
    return await client.request(operation.method, operation.build_url(values), **options)


OPERATIONS = list_operations()
UNKNOWN_VALUES = {
    "event_id": uuid4(),
    "member_id": uuid4(),
    "photo_id": uuid4(),
    "report_id": uuid4(),
    "key": "0" * 32,
    "group": "name",
    "qr_token": "0" * 32,
}
