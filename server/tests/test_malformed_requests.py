import json
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from dev.factories import build_change, generate_id
from picot.body_limit import MAX_REQUEST_BYTES, MEGABYTE
from tests.api_client import get_error
from tests.builders import (
    build_branding_change,
    build_palette_change,
    build_pendant_pattern,
    build_progress_change,
    build_share_request,
)
from tests.constants import EMAIL, PASSWORD

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_BY_ROUTE = {
    "POST /auth/code/request": {"email": EMAIL},
    "POST /auth/code/verify": {"email": EMAIL, "code": "12345678"},
    "POST /auth/password": {"email": EMAIL, "password": PASSWORD},
    "PUT /account/password": {"password": PASSWORD, "currentPassword": PASSWORD},
    "POST /billing/receipts": {"receipt": "fake:pro:2999-01-01T00:00:00Z"},
    "POST /shares": build_share_request(generate_id(), kind="email", recipientEmail=EMAIL),
    "PUT /library/00000000-0000-4000-8000-000000000000": {"code": "ABCD2345"},
    "POST /sync/push": {"changes": []},
}
UNSTORABLE_VALUES = pytest.mark.parametrize(
    "value", ["\0", "\ud800", float("nan"), 10**30], ids=["NUL", "lone surrogate", "NaN", "huge integer"]
)

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=5,
)


def build_changes(user_id):
    return [
        build_change(payload=build_pendant_pattern()),
        build_palette_change(),
        build_progress_change(generate_id()),
        build_branding_change(user_id, link="https://example.com"),
    ]


def list_paths(node):
    """Yields the key path of every value nested in `node`."""
    if isinstance(node, dict | list):
        for key in node if isinstance(node, dict) else range(len(node)):
            yield (key,)
            yield from ((key, *path) for path in list_paths(node[key]))


def replace_value(body, path, value):
    copy = deepcopy(body)
    reduce(getitem, path[:-1], copy)[path[-1]] = value
    return copy


async def send_content(client, route, content):
    return await client.request(*route.split(), content=content, headers=JSON_HEADERS)


async def push_raw_change(client, change):
    # Unlike httpx, `json.dumps` encodes NaN and lone surrogates.
    return await send_content(client, "POST /sync/push", json.dumps({"changes": [change]}))


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b"{}", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "null", "array", "no fields", "not UTF-8", "deep nesting", "long number"],
)
async def test_malformed_body_is_an_invalid_request(user, content):
    for route in BODY_BY_ROUTE:
        response = await send_content(user, route, content)

        assert get_error(response) in {(400, "invalid_request"), (422, "invalid_request")}, route


@UNSTORABLE_VALUES
async def test_unstorable_value_in_any_body_field_is_refused(user, value):
    for route, body in BODY_BY_ROUTE.items():
        for path in list_paths(body):
            response = await send_content(user, route, json.dumps(replace_value(body, path, value)))

            assert response.is_client_error, (route, path)


@UNSTORABLE_VALUES
async def test_unstorable_value_in_any_change_field_is_refused(pro_user, value):
    for change in build_changes(pro_user.user_id):
        for path in list_paths(change):
            response = await push_raw_change(pro_user, replace_value(change, path, value))

            assert response.status_code == 422, path


@hypothesis_settings(
    max_examples=200,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data(), change_index=st.integers(0, 3), value=json_values)
async def test_arbitrary_value_in_a_change_causes_no_server_error(pro_user, data, change_index, value):
    change = build_changes(pro_user.user_id)[change_index]
    path = data.draw(st.sampled_from(list(list_paths(change))))

    response = await push_raw_change(pro_user, replace_value(change, path, value))

    assert not response.is_server_error
    assert (await pro_user.get("/sync")).status_code == 200


@pytest.mark.parametrize("route", BODY_BY_ROUTE)
async def test_unbounded_body_is_refused(user, route):
    async def stream_unbounded_body():
        while True:
            yield b" " * MEGABYTE

    assert get_error(await send_content(user, route, stream_unbounded_body())) == (413, "payload_too_large")


async def test_declared_oversized_body_is_refused_unread(user):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b" ")
        yield b" "

    headers = {**JSON_HEADERS, "Content-Length": str(MAX_REQUEST_BYTES + 1)}
    response = await user.post("/sync/push", content=stream_body(), headers=headers)

    assert (response.status_code, sent_chunks) == (413, [])


async def test_unknown_route_has_the_shared_error_body(anonymous):
    assert get_error(await anonymous.get("/unknown")) == (404, "not_found")
