"""Writes `openapi.json`, from which the app's API types are generated."""

import json
from pathlib import Path

from picot.app import create_unconfigured_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def render_document() -> str:
    return json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OUTPUT_PATH.write_text(render_document(), encoding="utf-8", newline="\n")
