import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]
# Deleting a member's row deletes every row that refers to it through this type.
MemberId = Annotated[UUID, mapped_column(ForeignKey("members.id", ondelete="CASCADE"))]
EventId = Annotated[UUID, mapped_column(ForeignKey("events.id", ondelete="CASCADE"))]


def _list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares the attribute)
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }
