from datetime import datetime
from zoneinfo import ZoneInfo


def format_event_time(moment: datetime, time_zone: str) -> str:
    """Return, for example, "Wed 24 Mar at 18:30"."""
    local_time = moment.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%a} {local_time.day} {local_time:%b at %H:%M}"
