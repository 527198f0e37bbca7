"""Plans and the limits of the Free plan."""

from datetime import datetime
from enum import StrEnum, auto

from picot.clock import get_current_time

FREE_MAX_PATTERN_COUNT = 5
FREE_MAX_PATTERN_DIMENSION = 100
FREE_MAX_PALETTE_COUNT = 3


class Plan(StrEnum):
    FREE = auto()
    PRO = auto()
    PREMIUM = auto()


class PlanLimit(StrEnum):
    PATTERN_COUNT = "patternCount"
    PATTERN_SIZE = "patternSize"
    PALETTE_COUNT = "paletteCount"
    PDF_BRANDING = "pdfBranding"


def get_effective_plan(plan: Plan, expires_at: datetime | None) -> Plan:
    """An expired `plan` counts as Free. An `expires_at` of None never expires."""
    return Plan.FREE if expires_at is not None and expires_at <= get_current_time() else plan
