"""The only way to write the ledger, which keeps `point_totals` equal to its sums."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.sql.dml import ReturningInsert

from centroid.core.database import NOW
from centroid.models.points import ALL_TIME_PERIOD, PointEvent, PointTotal

# Selects member_id, event_id, kind, ref_id, points and season, at most one row per member.
LedgerEntries = Select[UUID, UUID, str, UUID, int, str]


def build_ledger_insert(entries: LedgerEntries) -> ReturningInsert[UUID]:
    """Build the statement that appends `entries` at `NOW` and adds them to the totals.

    Entries that the ledger already holds are skipped. The statement returns the member id of
    each total that changed, and locks those totals until the transaction ends.
    """
    appended = (
        insert(PointEvent)
        .from_select(
            ["member_id", "event_id", "kind", "ref_id", "points", "season", "created_at"],
            entries.add_columns(NOW),
        )
        .on_conflict_do_nothing()
        .returning(PointEvent.member_id, PointEvent.points, PointEvent.season)
        .cte("appended")
    )
    period = func.unnest(array([appended.c.season, ALL_TIME_PERIOD])).label("period")
    # Every transaction locks totals in this order, so that none can deadlock with another.
    changes = select(appended.c.member_id, period, appended.c.points, NOW).order_by(
        appended.c.member_id, period
    )
    upsert = insert(PointTotal).from_select(
        ["member_id", "period", "points", "reached_at"], changes
    )
    return (
        upsert.on_conflict_do_update(
            index_elements=[PointTotal.member_id, PointTotal.period],
            set_={
                "points": PointTotal.points + upsert.excluded.points,
                "reached_at": func.greatest(PointTotal.reached_at, upsert.excluded.reached_at),
            },
        )
        .returning(PointTotal.member_id)
        # Otherwise the ORM would read the parameters as rows to insert.
        .execution_options(dml_strategy="raw")
    )
