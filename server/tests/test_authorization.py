"""Checks every operation of the OpenAPI document, so a new route fails here until it has a case."""

import re

import pytest

from dev.factories import generate_id
from picot.app import create_unconfigured_app
from tests.api_client import get_error, get_refusal
from tests.builders import (
    build_branding_change,
    build_deletion,
    build_edit,
    build_progress_change,
    build_share_request,
    encode_image,
)
from tests.constants import PASSWORD

ROUTE_BY_OPERATION = {
    operation["operationId"]: (method, path)
    for path, operations in create_unconfigured_app().openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATIONS = {
    "check_health",
    "request_code",
    "verify_code",
    "sign_in_with_password",
    "sign_out",
    "get_shared_pattern",
}
PRIVATE_NAME = "Private design"


async def call_operation(client, operation, path_parameter="", **options):
    method, path = ROUTE_BY_OPERATION[operation]
    return await client.request(method, re.sub(r"{\w+}", path_parameter, path), **options)


def build_request_options(owner, pattern_id, share_id, media_key):
    """Returns, for each operation, a request that names the resources of `owner` where it can."""
    changes = [
        {**build_deletion(pattern_id, 1), "force": True},
        {**build_edit(pattern_id, 1), "force": True, "ownerId": owner.user_id},
        build_progress_change(pattern_id),
        build_branding_change(owner.user_id, signature=None),
    ]
    return {
        "check_health": {},
        "request_code": {"json": {"email": owner.email}},
        "verify_code": {"json": {"email": owner.email, "code": "00000000"}},
        "sign_in_with_password": {"json": {"email": owner.email, "password": PASSWORD}},
        "sign_out": {},
        "get_account": {},
        "set_password": {"json": {"password": PASSWORD, "email": owner.email}},
        "delete_account": {},
        "submit_receipt": {"json": {"receipt": "fake:pro:2999-01-01T00:00:00Z", "userId": owner.user_id}},
        "pull_changes": {},
        "push_changes": {"json": {"changes": changes}},
        "upload_media": {
            "path_parameter": media_key,
            "params": {"purpose": "logo"},
            "content": encode_image(color="blue"),
        },
        "download_media": {"path_parameter": media_key},
        "create_share": {"json": build_share_request(pattern_id)},
        "list_shares": {},
        "revoke_share": {"path_parameter": share_id},
        "get_shared_pattern": {"path_parameter": share_id},
        "list_library": {},
        "add_library_entry": {"path_parameter": share_id, "json": {"code": "22222222"}},
        "remove_library_entry": {"path_parameter": share_id},
    }


@pytest.mark.parametrize("operation", sorted(ROUTE_BY_OPERATION.keys() - PUBLIC_OPERATIONS))
async def test_operation_needs_a_session(anonymous, operation):
    assert get_error(await call_operation(anonymous, operation, generate_id())) == (401, "unauthorized")


@pytest.mark.parametrize("operation", ROUTE_BY_OPERATION)
async def test_operation_neither_reads_nor_changes_another_users_data(user, other_user, sign_in, operation):
    recipient = await sign_in("recipient@example.com")
    media_key = await user.create_media()
    pattern_id = await user.create_pattern(name=PRIVATE_NAME)
    share = await user.create_share(pattern_id, kind="email", recipientEmail=recipient.email)

    async def read_state():
        responses = [await user.get(path) for path in ("/account", "/sync", "/shares", f"/media/{media_key}")]
        return [
            response.raise_for_status().content for response in (*responses, await recipient.get("/library"))
        ]

    expected_state = await read_state()
    options = build_request_options(user, pattern_id, share["id"], media_key)[operation]

    response = await call_operation(other_user, operation, **options)

    secrets = [PRIVATE_NAME.encode(), user.email.encode(), share["code"].encode(), encode_image()]
    assert [secret for secret in secrets if secret in response.content] == []
    assert await read_state() == expected_state


async def test_conflict_does_not_return_another_users_record(other_user, pattern_id):
    assert get_refusal(await other_user.push_changes(build_edit(pattern_id, 7)))["record"] is None


async def test_share_of_a_reused_pattern_id_shows_the_sharers_own_pattern(other_user, anonymous, pattern_id):
    await other_user.apply_changes(build_edit(pattern_id, 0, name="Copy"))
    share = await other_user.create_share(pattern_id)

    assert (await anonymous.look_up_share(share["code"])).json()["pattern"]["name"] == "Copy"


async def test_replayed_share_request_does_not_return_another_users_share(other_user, pattern_id, share):
    await other_user.apply_changes(build_edit(pattern_id, 0))

    assert get_error(await other_user.post("/shares", json=share)) == (409, "code_taken")
