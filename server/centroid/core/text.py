"""Validators for text that people type. Length limits count Unicode code points.

Put a validator after the limits, so that it runs before them:
`Annotated[str, Field(max_length=60), SingleLine]`.
"""

import re

from pydantic import BeforeValidator

# PostgreSQL's text type cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def reject_unstorable_text(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("must not contain NUL or an unpaired surrogate")
    return value


def _collapse_whitespace(value: object) -> object:
    reject_unstorable_text(value)
    return " ".join(value.split()) if isinstance(value, str) else value


def _trim_whitespace(value: object) -> object:
    reject_unstorable_text(value)
    return value.strip() if isinstance(value, str) else value


Verbatim = BeforeValidator(reject_unstorable_text)
Trimmed = BeforeValidator(_trim_whitespace)
SingleLine = BeforeValidator(_collapse_whitespace)
