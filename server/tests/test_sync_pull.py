import pytest

from dev.factories import build_change
from picot.sync.pull import MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT
from tests.api_client import get_error
from tests.builders import build_edit, build_progress_change


async def test_first_pull_is_a_full_pull(user, pattern_id):
    assert (await user.get_json("/sync"))["isFullPull"]


async def test_pull_without_changes_is_empty_and_keeps_the_cursor(user, pattern_id):
    cursor = await user.get_cursor()

    assert await user.pull_page(cursor) == {
        "records": [],
        "cursor": cursor,
        "hasMore": False,
        "isFullPull": False,
        "isRolledBack": False,
    }


async def test_pull_returns_only_the_latest_state_of_changed_records(user, pattern_id):
    await user.create_pattern()
    cursor = await user.get_cursor()
    await user.apply_changes(build_edit(pattern_id, 1), build_edit(pattern_id, 2))

    [record] = await user.pull_records(cursor)

    assert (record["entityId"], record["version"]) == (pattern_id, 3)


async def test_pull_after_a_refused_push_is_empty(user, pattern_id):
    cursor = await user.get_cursor()
    await user.push_changes(build_edit(pattern_id, 9))

    page = await user.pull_page(cursor)

    assert (page["records"], page["hasMore"], page["isFullPull"]) == ([], False, False)


async def test_page_holds_at_most_one_megabyte(pro_user):
    for _ in range(5):
        await pro_user.create_pattern(width=300, height=300)

    assert len((await pro_user.get("/sync")).content) <= MAX_PAGE_BYTES
    assert [len(page["records"]) for page in await pro_user.pull_pages()] == [4, 1]


async def test_page_is_compressed(user, pattern_id):
    assert (await user.get("/sync")).headers["Content-Encoding"] == "gzip"


async def test_oversized_record_has_its_own_page(user, pattern_id):
    await user.apply_changes(build_progress_change(pattern_id, doneRows=list(range(200_000))), build_change())

    assert [len(page["records"]) for page in await user.pull_pages()] == [1, 1, 1]


async def test_page_holds_a_bounded_record_count(pro_user):
    await pro_user.apply_changes(*(build_change() for _ in range(MAX_PAGE_RECORD_COUNT + 1)))

    assert [len(page["records"]) for page in await pro_user.pull_pages()] == [MAX_PAGE_RECORD_COUNT, 1]


async def test_cursor_ahead_of_the_server_triggers_a_full_pull(user, pattern_id):
    page = await user.pull_page("999")

    assert (page["isFullPull"], len(page["records"])) == (True, 1)


@pytest.mark.parametrize(("cursor", "is_rolled_back"), [("0", False), ("2", True), ("1-2", True)])
async def test_only_a_cursor_ahead_of_the_server_reports_a_rollback(user, pattern_id, cursor, is_rolled_back):
    assert (await user.pull_page(cursor))["isRolledBack"] is is_rolled_back


@pytest.mark.parametrize("cursor", ["-1", "1.5", "yesterday", "9" * 30])
async def test_malformed_cursor_is_refused(user, cursor):
    assert get_error(await user.get("/sync", params={"since": cursor})) == (422, "invalid_request")
