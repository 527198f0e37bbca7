import asyncio
from collections import Counter

import pytest

from dev.factories import build_change, generate_id
from tests.builders import build_deletion, build_edit, build_palette_change, build_share_request, encode_image


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_exactly_one_concurrent_push_on_a_version_is_accepted(user, pattern_id):
    changes = [build_edit(pattern_id, 1, name=f"Device {index}") for index in range(16)]

    responses = await asyncio.gather(*map(user.push_changes, changes))

    assert count_statuses(responses) == {200: 1, 409: 15}
    accepted_index = [response.status_code for response in responses].index(200)
    [record] = await user.pull_records()
    assert (record["version"], record["payload"]["name"]) == (2, f"Device {accepted_index}")


async def test_concurrent_retries_apply_a_change_once(user, pattern_id):
    change = build_edit(pattern_id, 1)

    assert await asyncio.gather(*(user.apply_changes(change) for _ in range(8))) == [[2]] * 8


@pytest.mark.parametrize(("build_creation", "limit"), [(build_change, 5), (build_palette_change, 3)])
async def test_concurrent_creations_cannot_exceed_a_limit(user, build_creation, limit):
    responses = await asyncio.gather(*(user.push_changes(build_creation()) for _ in range(16)))

    assert count_statuses(responses) == {200: limit, 403: 16 - limit}
    assert len(await user.pull_records()) == limit


async def test_paged_pull_during_writes_misses_nothing(pro_user, monkeypatch):
    monkeypatch.setattr("picot.sync.pull.MAX_PAGE_RECORD_COUNT", 3)
    expected_versions = {}

    async def write_patterns():
        for index in range(15):
            pattern_id = generate_id()
            for base_version in range(index % 3 + 1):
                [expected_versions[pattern_id]] = await pro_user.apply_changes(
                    build_edit(pattern_id, base_version)
                )

    writers = asyncio.gather(*(write_patterns() for _ in range(4)))
    records, cursor = [], "0"
    while not writers.done():
        page = await pro_user.pull_page(cursor)
        records += page["records"]
        cursor = page["cursor"]
    await writers
    records += await pro_user.pull_records(cursor)

    assert {record["entityId"]: record["version"] for record in records} == expected_versions


async def test_share_created_during_a_pattern_deletion_is_revoked(user, pattern_id):
    requests = [user.post("/shares", json=build_share_request(pattern_id)) for _ in range(8)]
    requests.insert(4, user.apply_changes(build_deletion(pattern_id, 1)))

    await asyncio.gather(*requests)

    assert await user.get_json("/shares") == []


async def test_upload_during_an_account_deletion_is_unauthorized(user):
    async def stream_image_after_deletion():
        await user.delete("/account")
        yield encode_image()

    assert (await user.upload_media(generate_id(), stream_image_after_deletion())).status_code == 401
