import pytest

from dev.factories import build_change, build_color, build_pattern, encode_cells
from tests.api_client import get_refusal
from tests.builders import build_branding_change


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": ""}, "name"),
        ({"name": "x" * 81}, "name"),
        ({"name": "a\0b"}, "name"),
        ({"width": 0}, "width"),
        ({"height": 501}, "height"),
        ({"stitch": "crochet"}, "stitch"),
        ({"cells": "not base64"}, "cells"),
        ({"cells": encode_cells([1, 1, 1])}, "cells"),
        ({"width": 1, "height": 1, "cells": encode_cells([256])}, "cells"),
        ({"colors": [build_color(0)]}, "colors.0.index"),
        ({"colors": [build_color(hex="red")]}, "colors.0.hex"),
        ({"colors": [build_color(symbol="AB")]}, "colors.0.symbol"),
        ({"colors": [build_color(1), build_color(1, symbol="B")]}, "colors"),
        ({"colors": [build_color(1), build_color(2, symbol="A")]}, "colors"),
        ({"referenceImageKey": "../photo"}, "referenceImageKey"),
        ({"referenceOpacity": 1.5}, "referenceOpacity"),
    ],
)
async def test_malformed_pattern_is_refused_with_its_field(user, overrides, expected_field):
    response = await user.push_changes(build_change(payload=build_pattern(**overrides)))

    assert (response.status_code, get_refusal(response)["field"]) == (422, f"payload.{expected_field}")


async def test_upsert_needs_a_payload(user):
    assert get_refusal(await user.push_changes(build_change(payload=None)))["field"] == "payload"


async def test_name_length_counts_code_points(user):
    assert await user.apply_changes(build_change(payload=build_pattern(name="📿" * 80))) == [1]


async def test_hex_is_stored_in_uppercase(user):
    await user.create_pattern(colors=[build_color(hex="#b5121b")])

    assert (await user.pull_records())[0]["payload"]["colors"][0]["hex"] == "#B5121B"


async def test_beadwork_rules_are_not_enforced(user):
    section = {
        "id": "a",
        "startRow": 0,
        "endRow": 9,
        "width": 9,
        "endWidth": None,
        "shape": "rect",
        "mask": None,
    }
    payload = build_pattern(stitch="loom", gridType="hex", sections=[section, section], colors=[])

    assert await user.apply_changes(build_change(payload=payload)) == [1]


@pytest.mark.parametrize("link", ["example.com", "ftp://example.com", "javascript:void(0)"])
async def test_branding_link_needs_an_http_scheme(pro_user, link):
    response = await pro_user.push_changes(build_branding_change(pro_user.user_id, link=link))

    assert get_refusal(response)["message"] == "payload.link: must start with http:// or https://"


async def test_branding_link_may_be_capitalized_and_padded(pro_user):
    change = build_branding_change(pro_user.user_id, link=" Https://example.com ")

    assert await pro_user.apply_changes(change) == [1]
