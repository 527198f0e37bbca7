from typing import Annotated

from pydantic import Field

from picot.schemas import ApiModel, WithoutNul


class ReceiptSubmission(ApiModel):
    receipt: Annotated[str, Field(min_length=1, max_length=100_000), WithoutNul]
