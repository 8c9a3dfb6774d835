from typing import Annotated

from pydantic import AfterValidator, EmailStr

from centroid.core.schemas import ApiSchema
from centroid.core.text import Trimmed

EmailAddress = Annotated[EmailStr, Trimmed, AfterValidator(str.lower)]


class SignInCodeRequest(ApiSchema):
    email: EmailAddress
