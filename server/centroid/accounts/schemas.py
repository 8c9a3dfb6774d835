from typing import Annotated

from pydantic import BeforeValidator, Field

from centroid.auth.schemas import EmailAddress
from centroid.core.schemas import ApiSchema
from centroid.core.text import Trimmed
from centroid.members.me_schemas import Me


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeSignIn(ApiSchema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]


class IdTokenSignIn(ApiSchema):
    id_token: Annotated[str, Field(min_length=1, max_length=8192), Trimmed]


class SignInResult(ApiSchema):
    token: str
    member: Me
