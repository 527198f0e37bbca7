"""The content of each synchronized entity.

Only structure and bounds are validated. Beadwork rules, such as which grid a stitch uses or whether sections
overlap, belong to the app, so a new rule there never makes the server refuse a user's work.
"""

import base64
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator

from picot.schemas import ApiModel, WithoutNul

MAX_DIMENSION = 500
MAX_CELL_COUNT = MAX_DIMENSION * MAX_DIMENSION
MAX_COLOR_INDEX = 255
MAX_PENDANT_BEAD_COUNT = 500
MAX_COORDINATE = 1_000_000
BYTES_PER_CELL = 2

PieceType = Literal["necklace", "collar", "bracelet", "earrings", "bag", "pendant", "freeform"]
Name = Annotated[str, Field(min_length=1, max_length=80), WithoutNul]
ElementId = Annotated[str, Field(max_length=64), WithoutNul]
BeadSize = Annotated[str, Field(max_length=40), WithoutNul]
Dimension = Annotated[int, Field(ge=1, le=MAX_DIMENSION)]
GridIndex = Annotated[int, Field(ge=0, lt=MAX_DIMENSION)]
StepHash = Annotated[int, Field(ge=0, le=0xFFFF)]
StepIndex = Annotated[int, Field(ge=0, le=MAX_CELL_COUNT)]
Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]


class Color(ApiModel):
    index: int = Field(ge=1, le=MAX_COLOR_INDEX)
    hex: Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
    name: Annotated[str, Field(min_length=1, max_length=60), WithoutNul]
    symbol: Annotated[str, Field(min_length=1, max_length=1), WithoutNul]
    product_code: Annotated[str, Field(max_length=40), WithoutNul] | None


def check_unique_colors(colors: list[Color]) -> list[Color]:
    if len({color.index for color in colors}) < len(colors):
        raise ValueError("each index must be unique")
    if len({color.symbol for color in colors}) < len(colors):
        raise ValueError("each symbol must be unique")
    return colors


# `fail_fast` stops at the first invalid item, so that a long list cannot produce one error per item.
Colors = Annotated[
    list[Color], Field(max_length=MAX_COLOR_INDEX, fail_fast=True), AfterValidator(check_unique_colors)
]


class Section(ApiModel):
    id: ElementId
    start_row: GridIndex
    end_row: GridIndex = Field(description="Inclusive.")
    width: Dimension
    end_width: Dimension | None
    shape: Literal["rect", "taper", "custom"]
    mask: Annotated[list[bool], Field(max_length=MAX_CELL_COUNT, fail_fast=True)] | None = Field(
        description="Row-major: the section's rows by the pattern's width."
    )


class PendantBead(ApiModel):
    id: ElementId
    position: int = Field(ge=0, le=MAX_COORDINATE)
    color_index: int = Field(ge=0, le=MAX_COLOR_INDEX)
    size: BeadSize


class CellPosition(ApiModel):
    row: GridIndex
    column: GridIndex


class PendantAnchors(ApiModel):
    start: CellPosition | None
    end: CellPosition | None


class ReferenceTransform(ApiModel):
    x: Coordinate
    y: Coordinate
    scale: float = Field(gt=0, le=MAX_COORDINATE)


class PatternPayload(ApiModel):
    name: Name
    piece_type: PieceType
    stitch: Literal["peyote", "brick", "loom", "square", "herringbone", "netting"]
    grid_type: Literal["square", "hex"]
    row_offset: Literal["straight", "offset"]
    width: Dimension
    height: Dimension
    bead_shape: Literal["round", "cylinder", "cube", "drop", "bugle"]
    default_bead_size: BeadSize
    palette_id: UUID | None
    colors: Colors
    cells: str = Field(description="Base64 of width * height little-endian uint16 color indexes, row-major.")
    sections: list[Section] = Field(max_length=MAX_DIMENSION, fail_fast=True)
    fringe_start_row: GridIndex | None
    pendant_beads: list[PendantBead] = Field(max_length=MAX_PENDANT_BEAD_COUNT, fail_fast=True)
    pendant_anchors: PendantAnchors
    reference_image_key: UUID | None
    reference_opacity: float = Field(ge=0, le=1)
    reference_transform: ReferenceTransform

    @field_validator("cells")
    @classmethod
    def check_cells(cls, cells: str, info: ValidationInfo) -> str:
        # `info.data` lacks a dimension that failed its own validation.
        if "width" in info.data and "height" in info.data:
            expected_length = info.data["width"] * info.data["height"] * BYTES_PER_CELL
            cell_bytes = base64.b64decode(cells, validate=True)
            if len(cell_bytes) != expected_length:
                raise ValueError(f"must decode to {expected_length} bytes, not {len(cell_bytes)}")
            high_bytes = cell_bytes[1::BYTES_PER_CELL]
            if high_bytes.count(0) != len(high_bytes):
                raise ValueError("must hold color indexes of at most 255")
        return cells


class PalettePayload(ApiModel):
    name: Name
    colors: Colors


class WeaveProgressPayload(ApiModel):
    current_row: StepIndex
    done_rows: list[StepIndex] = Field(max_length=MAX_CELL_COUNT + 1, fail_fast=True)
    run_index: StepIndex
    step_hashes: list[StepHash] = Field(default_factory=list, max_length=MAX_CELL_COUNT + 1, fail_fast=True)


def check_link_scheme(link: str) -> str:
    if not link.lower().startswith(("http://", "https://")):
        raise ValueError("must start with http:// or https://")
    return link


Link = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=200),
    WithoutNul,
    AfterValidator(check_link_scheme),
]


class PdfBrandingPayload(ApiModel):
    signature: Annotated[str, Field(max_length=120), WithoutNul] | None
    link: Link | None
    logo_key: UUID | None


Payload = PatternPayload | PalettePayload | WeaveProgressPayload | PdfBrandingPayload
