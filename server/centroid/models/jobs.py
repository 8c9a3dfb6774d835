from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base


class JobRun(Base):
    """The latest run of one scheduled job."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
    succeeded_at: Mapped[datetime | None]
    error: Mapped[str | None]
