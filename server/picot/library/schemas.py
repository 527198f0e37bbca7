from datetime import datetime

from picot.schemas import ApiModel, NormalizedCode
from picot.shares.schemas import SharedPatternSummary


class LibraryEntry(SharedPatternSummary):
    pattern_name: str
    added_at: datetime


class LibraryEntryRequest(ApiModel):
    code: NormalizedCode
