"""Request bodies, beyond those that `dev.factories` shares with the benchmarks."""

import secrets
from io import BytesIO

from PIL import Image

from dev.factories import build_change, build_color, build_pattern, generate_id
from picot.shares.schemas import CODE_ALPHABET, CODE_LENGTH


def build_edit(pattern_id, base_version, **pattern_overrides):
    return build_change(
        entityId=pattern_id, baseVersion=base_version, payload=build_pattern(**pattern_overrides)
    )


def build_deletion(entity_id, base_version, payload=None):
    return build_change(entityId=entity_id, baseVersion=base_version, op="delete", payload=payload)


def build_palette_change(**overrides):
    return build_change(entity="palette", payload={"name": "Basics", "colors": [build_color()]}, **overrides)


def build_progress_change(pattern_id, **payload_overrides):
    payload = {
        "currentRow": 2,
        "doneRows": [0, 1],
        "runIndex": 0,
        "stepHashes": [7, 8, 9],
        **payload_overrides,
    }
    return build_change(entity="weaveProgress", entityId=pattern_id, payload=payload)


def build_branding_change(user_id, base_version=0, **payload_overrides):
    payload = {"signature": "Studio", "link": None, "logoKey": None, **payload_overrides}
    return build_change(entity="pdfBranding", entityId=user_id, baseVersion=base_version, payload=payload)


def build_share_request(pattern_id, **overrides):
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return {"id": generate_id(), "patternId": pattern_id, "kind": "code", "code": code, **overrides}


def build_pendant_pattern():
    """Returns a pattern that sets every optional field."""
    return build_pattern(
        name="Гердан 📿 <b>'\"; --",
        pieceType="pendant",
        paletteId=generate_id(),
        colors=[build_color(7, symbol="🔴", productCode="DB-723"), build_color(1)],
        sections=[
            {
                "id": "body",
                "startRow": 0,
                "endRow": 0,
                "width": 2,
                "endWidth": 1,
                "shape": "custom",
                "mask": [True, False],
            }
        ],
        fringeStartRow=1,
        pendantBeads=[{"id": "bead", "position": 0, "colorIndex": 7, "size": "8/0"}],
        pendantAnchors={"start": {"row": 0, "column": 1}, "end": None},
        referenceImageKey=generate_id(),
        referenceTransform={"x": -1.25, "y": 0.1, "scale": 2},
    )


def encode_image(image_format="PNG", color="red"):
    buffer = BytesIO()
    Image.new("RGB", (8, 8), color).save(buffer, image_format)
    return buffer.getvalue()
