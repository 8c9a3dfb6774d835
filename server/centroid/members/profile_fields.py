"""The rules of each field that a member types into their profile."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError

from centroid.core.text import SingleLine, Trimmed

MAX_INTEREST_COUNT = 10
MAX_LINK_LENGTH = 200
URL_SCHEME = re.compile(r"[a-z][a-z0-9+.-]*://", re.IGNORECASE)
INVALID_LINK_MESSAGE = "must be an http or https address, such as github.com/name"


def _require_visible_character(text: str) -> str:
    # Control, format (zero-width) and combining characters draw nothing by themselves.
    if all(unicodedata.category(character) in {"Cc", "Cf", "Mn", "Zs"} for character in text):
        raise ValueError("must contain a visible character")
    return text


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _deduplicate_interests(interests: list[str]) -> list[str]:
    """Keep the first spelling of interests that differ only in case."""
    spellings: dict[str, str] = {}
    for interest in interests:
        spellings.setdefault(interest.casefold(), interest)
    if len(spellings) > MAX_INTEREST_COUNT:
        raise ValueError(f"must have at most {MAX_INTEREST_COUNT} different items")
    return list(spellings.values())


def _normalize_link(text: str) -> str:
    """Return the absolute URL of a link that may have been typed without its scheme."""
    try:
        url = HttpUrl(text if URL_SCHEME.match(text) else f"https://{text}")
    except ValidationError as error:
        raise ValueError(INVALID_LINK_MESSAGE) from error
    # Credentials can disguise the host, as in github.com@example.org.
    if url.username or url.password or "." not in (url.host or "").strip("."):
        raise ValueError(INVALID_LINK_MESSAGE)
    if len(str(url)) > MAX_LINK_LENGTH:
        raise ValueError(f"must have at most {MAX_LINK_LENGTH} characters as a full URL")
    return str(url)


Visible = AfterValidator(_require_visible_character)
BlankAsNone = BeforeValidator(_convert_blank_to_none)

Name = Annotated[str, Field(min_length=2, max_length=60), SingleLine, Visible]
RoleOrCompany = Annotated[str, Field(max_length=60), SingleLine]
Interest = Annotated[str, Field(min_length=1, max_length=30), SingleLine, Visible]
Interests = Annotated[list[Interest], AfterValidator(_deduplicate_interests)]
Link = Annotated[str, Field(max_length=MAX_LINK_LENGTH), Trimmed, AfterValidator(_normalize_link)]
