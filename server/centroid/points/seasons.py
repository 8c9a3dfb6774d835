from datetime import datetime
from zoneinfo import ZoneInfo

MONTHS_PER_SEASON = 3


def get_season(moment: datetime, community_time_zone: ZoneInfo) -> str:
    """Return the calendar quarter of `moment`, for example "2027-Q1"."""
    local_time = moment.astimezone(community_time_zone)
    return f"{local_time.year}-Q{(local_time.month - 1) // MONTHS_PER_SEASON + 1}"
