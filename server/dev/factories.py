"""Builds request bodies for tests and benchmarks. Keyword overrides use the JSON key names."""

import base64
import struct
from collections.abc import Sequence
from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


def encode_cells(color_indexes: Sequence[int]) -> str:
    return base64.b64encode(struct.pack(f"<{len(color_indexes)}H", *color_indexes)).decode()


def build_color(index: int = 1, **overrides: object) -> JsonObject:
    symbol = chr(ord("A") + index - 1)
    return {
        "index": index,
        "hex": "#B5121B",
        "name": "Red",
        "symbol": symbol,
        "productCode": None,
        **overrides,
    }


def build_pattern(width: int = 2, height: int = 2, **overrides: object) -> JsonObject:
    return {
        "name": "Bracelet",
        "pieceType": "bracelet",
        "stitch": "loom",
        "gridType": "square",
        "rowOffset": "straight",
        "width": width,
        "height": height,
        "beadShape": "cylinder",
        "defaultBeadSize": "11/0",
        "paletteId": None,
        "colors": [build_color()],
        "cells": encode_cells([1] * (width * height)),
        "sections": [],
        "fringeStartRow": None,
        "pendantBeads": [],
        "pendantAnchors": {"start": None, "end": None},
        "referenceImageKey": None,
        "referenceOpacity": 0.5,
        "referenceTransform": {"x": 0, "y": 0, "scale": 1},
        **overrides,
    }


def build_change(**overrides: object) -> JsonObject:
    """Without `overrides`, the change creates a small pattern."""
    return {
        "id": generate_id(),
        "entity": "pattern",
        "entityId": generate_id(),
        "op": "upsert",
        "payload": build_pattern(),
        "baseVersion": 0,
        "force": False,
        "queuedAt": "2025-01-01T00:00:00.000Z",
        **overrides,
    }
