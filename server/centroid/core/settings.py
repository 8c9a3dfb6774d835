"""Settings, each read from the environment variable of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SmtpSecurity = Literal["starttls", "tls", "none"]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: PositiveInt = 20
    # Long enough to queue a rush, and shorter than the app's request timeout of 15 s.
    database_pool_timeout_seconds: Annotated[float, Field(gt=0)] = 10


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    photo_directory: Path

    community_name: str
    community_time_zone: ZoneInfo
    contact_email: EmailStr
    privacy_url: HttpUrl
    conduct_url: HttpUrl

    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    pretix_url: HttpUrl
    pretix_token: SecretStr
    pretix_organizer: str
    pretix_series: str
    pretix_product_id: int

    google_client_ids: Annotated[list[str], NoDecode] = []

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value
