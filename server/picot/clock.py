from datetime import UTC, datetime
from math import ceil


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_seconds_until(deadline: datetime) -> int:
    """Rounds up, and returns 0 for a `deadline` in the past."""
    return max(0, ceil((deadline - get_current_time()).total_seconds()))
