from operator import itemgetter

import pytest

from dev.factories import build_change, build_pattern, encode_cells, generate_id
from tests.api_client import get_refusal
from tests.builders import (
    build_branding_change,
    build_deletion,
    build_edit,
    build_palette_change,
    build_pendant_pattern,
    build_progress_change,
)


async def test_each_accepted_change_increments_the_version(user):
    pattern_id = generate_id()

    assert await user.apply_changes(*(build_edit(pattern_id, version) for version in range(3))) == [1, 2, 3]


async def test_every_entity_is_pulled_as_it_was_pushed(pro_user):
    pattern = build_change(payload=build_pendant_pattern())
    changes = [
        pattern,
        build_palette_change(),
        build_progress_change(pattern["entityId"]),
        build_branding_change(pro_user.user_id, link="https://example.com/shop", logoKey=generate_id()),
    ]

    await pro_user.apply_changes(*changes)

    get_content = itemgetter("entity", "entityId", "payload")
    assert list(map(get_content, await pro_user.pull_records())) == list(map(get_content, changes))


async def test_largest_pattern_is_pulled_as_it_was_pushed(pro_user):
    cell_count = 500 * 500
    section = {**build_pendant_pattern()["sections"][0], "endRow": 499, "mask": [False] * cell_count}
    cells = encode_cells([index % 256 for index in range(cell_count)])
    payload = build_pattern(500, 500, cells=cells, sections=[section])

    await pro_user.apply_changes(build_change(payload=payload))

    assert (await pro_user.pull_records())[0]["payload"] == payload


async def test_progress_needs_no_pattern_on_the_server(user):
    assert await user.apply_changes(build_progress_change(generate_id())) == [1]


async def test_progress_holds_250000_steps(user, pattern_id):
    change = build_progress_change(pattern_id, currentRow=250_000, doneRows=list(range(250_000)))

    assert await user.apply_changes(change) == [1]


@pytest.mark.parametrize("base_version", [0, 1, 3])
async def test_version_mismatch_returns_the_current_record(user, pattern_id, base_version):
    await user.apply_changes(build_edit(pattern_id, 1, name="Theirs"))

    response = await user.push_changes(build_edit(pattern_id, base_version, name="Mine"))

    refusal = get_refusal(response)
    assert (response.status_code, refusal["reason"]) == (409, "version_conflict")
    assert (refusal["record"]["version"], refusal["record"]["payload"]["name"]) == (2, "Theirs")


async def test_force_overwrites_with_a_new_version(user, pattern_id):
    await user.apply_changes(build_edit(pattern_id, 1, name="Theirs"))

    await user.apply_changes({**build_edit(pattern_id, 1, name="Mine"), "force": True})

    [record] = await user.pull_records()
    assert (record["version"], record["payload"]["name"]) == (3, "Mine")


@pytest.mark.parametrize(("reviewed_version", "expected_status"), [(2, 200), (1, 409)])
async def test_force_replaces_only_the_reviewed_version(user, pattern_id, reviewed_version, expected_status):
    await user.apply_changes(build_edit(pattern_id, 1, name="Theirs"))
    change = {**build_edit(pattern_id, 1, name="Mine"), "force": True, "reviewedVersion": reviewed_version}

    assert (await user.push_changes(change)).status_code == expected_status


@pytest.mark.parametrize("force", [False, True])
async def test_retry_returns_the_first_result_and_changes_nothing(user, pattern_id, force):
    change = {**build_edit(pattern_id, 1, name="First"), "force": force}
    await user.apply_changes(change, build_edit(pattern_id, 2, name="Second"))
    expected_records = await user.pull_records()

    assert await user.apply_changes(change) == [2]
    assert await user.pull_records() == expected_records


@pytest.mark.parametrize(
    ("overrides", "expected_status"), [({"baseVersion": 9}, 409), ({"payload": {"name": ""}}, 422)]
)
async def test_push_keeps_the_changes_before_a_refusal_and_skips_the_rest(user, overrides, expected_status):
    changes = [build_change(), build_change(), build_change(**overrides), build_change()]

    response = await user.push_changes(*changes)

    assert (response.status_code, get_refusal(response)["changeId"]) == (expected_status, changes[2]["id"])
    assert response.json()["accepted"] == [{"id": change["id"], "version": 1} for change in changes[:2]]
    assert len(await user.pull_records()) == 2


async def test_refused_change_id_can_be_sent_again(user, pattern_id):
    change = build_edit(pattern_id, 0)
    await user.push_changes(change)

    assert await user.apply_changes({**change, "baseVersion": 1}) == [2]


async def test_device_clock_does_not_set_the_update_time(user):
    await user.apply_changes(build_change(queuedAt="1970-01-01T00:00:00Z"))

    assert not (await user.pull_records())[0]["updatedAt"].startswith("1970")


async def test_deletion_keeps_the_stored_content(user, pattern_id):
    await user.apply_changes(build_deletion(pattern_id, 1))

    [record] = await user.pull_records()
    assert record["deletedAt"] is not None
    assert record["payload"] == build_pattern()


async def test_deletion_stores_the_content_that_it_carries(user, pattern_id):
    await user.apply_changes(build_deletion(pattern_id, 1, build_pattern(name="Edited offline")))

    assert (await user.pull_records())[0]["payload"]["name"] == "Edited offline"


async def test_pattern_created_and_deleted_offline_is_stored_as_deleted(user):
    await user.apply_changes(build_deletion(generate_id(), 0, build_pattern()))

    assert (await user.pull_records())[0]["deletedAt"] is not None


async def test_deletion_of_a_missing_record_is_accepted_and_stores_nothing(user):
    assert await user.apply_changes(build_deletion(generate_id(), 4)) == [0]
    assert await user.pull_records() == []


async def test_upsert_restores_a_deleted_record(user, pattern_id):
    await user.apply_changes(build_deletion(pattern_id, 1), build_edit(pattern_id, 2))

    assert (await user.pull_records())[0]["deletedAt"] is None


async def test_edit_conflicts_with_a_deletion(user, pattern_id):
    response = await user.push_changes(build_deletion(pattern_id, 1), build_edit(pattern_id, 1))

    assert get_refusal(response)["record"]["deletedAt"] is not None


async def test_deletion_conflicts_with_an_edit(user, pattern_id):
    response = await user.push_changes(build_edit(pattern_id, 1), build_deletion(pattern_id, 1))

    assert get_refusal(response)["record"]["deletedAt"] is None
