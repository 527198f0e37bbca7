import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from picot.app import run_background_tasks
from picot.auth.models import AuthSessionRow, SignInCodeRow
from picot.clock import get_current_time
from picot.purge import ADVISORY_LOCK_KEY, run_purge
from picot.rate_limits.models import RateLimitRow
from picot.sync.models import AcceptedChangeRow
from tests.api_client import get_refusal
from tests.builders import build_branding_change, build_deletion, build_edit


@pytest.fixture
def run_purge_after(context):
    """Runs the job as if `days` had passed since the start of the test."""
    return lambda days: run_purge(context, get_current_time() + timedelta(days=days))


@pytest.fixture
def purge_pattern(user, run_purge_after):
    async def purge_pattern(pattern_id):
        await user.apply_changes({**build_deletion(pattern_id, 0), "force": True})
        await run_purge_after(days=30)

    return purge_pattern


@pytest.fixture
def count_files(settings):
    return lambda: len(list(settings.media_directory.glob("*/*")))


@pytest.fixture
async def paged_pattern_ids(user, monkeypatch):
    """Four patterns, which a pull returns on one page each."""
    monkeypatch.setattr("picot.sync.pull.MAX_PAGE_RECORD_COUNT", 1)
    return [await user.create_pattern() for _ in range(4)]


@pytest.mark.parametrize(("days", "expected_record_count"), [(29, 2), (30, 1)])
async def test_only_deletions_are_purged_after_30_days(
    user, pattern_id, run_purge_after, days, expected_record_count
):
    await user.create_pattern()
    await user.apply_changes(build_deletion(pattern_id, 1))

    await run_purge_after(days)

    assert len(await user.pull_records()) == expected_record_count


async def test_cursor_older_than_the_purge_triggers_a_full_pull(user, pattern_id, purge_pattern):
    cursor = await user.get_cursor()

    await purge_pattern(pattern_id)

    assert (await user.pull_page(cursor))["isFullPull"]


async def test_cursor_that_includes_the_deletion_stays_valid(user, pattern_id, run_purge_after):
    await user.apply_changes(build_deletion(pattern_id, 1))
    cursor = await user.get_cursor()
    await run_purge_after(days=30)
    await user.create_pattern()

    assert not (await user.pull_page(cursor))["isFullPull"]


async def test_later_pages_do_not_restart_a_full_pull(user, paged_pattern_ids, purge_pattern):
    cursor = await user.get_cursor()
    await purge_pattern(paged_pattern_ids[3])

    pages = await user.pull_pages(cursor)

    assert [page["isFullPull"] for page in pages] == [True, False, False]
    assert [page["records"][0]["entityId"] for page in pages] == paged_pattern_ids[:3]


async def test_purge_of_an_already_sent_record_restarts_a_full_pull(user, paged_pattern_ids, purge_pattern):
    first_page = await user.pull_page()

    await purge_pattern(paged_pattern_ids[0])

    assert (await user.pull_page(first_page["cursor"]))["isFullPull"]


async def test_edit_of_a_purged_pattern_conflicts_without_a_record(user, pattern_id, purge_pattern):
    await purge_pattern(pattern_id)

    refusal = get_refusal(await user.push_changes(build_edit(pattern_id, 1)))

    assert (refusal["reason"], refusal["record"]) == ("version_conflict", None)


async def test_force_recreates_a_purged_pattern_above_its_old_versions(user, pattern_id, purge_pattern):
    await purge_pattern(pattern_id)

    assert await user.apply_changes({**build_edit(pattern_id, 1), "force": True, "reviewedVersion": 2}) == [3]


async def test_retry_is_recognized_months_later(user, pattern_id, run_purge_after):
    change = build_edit(pattern_id, 1)
    await user.apply_changes(change)

    await run_purge_after(days=100)

    assert await user.apply_changes(change) == [2]


@pytest.mark.parametrize(("days", "expected_file_count"), [(29, 1), (30, 0)])
async def test_unreferenced_media_is_purged_after_30_days(
    user, run_purge_after, count_files, days, expected_file_count
):
    await user.create_media()
    await run_purge_after(days=0)

    await run_purge_after(days)

    assert count_files() == expected_file_count


async def test_referenced_media_is_kept(pro_user, run_purge_after, count_files):
    photo_key, logo_key = await pro_user.create_media(), await pro_user.create_media()
    await run_purge_after(days=0)
    await pro_user.create_pattern(referenceImageKey=photo_key)
    await pro_user.apply_changes(build_branding_change(pro_user.user_id, logoKey=logo_key))

    await run_purge_after(days=60)

    assert count_files() == 2


async def test_media_of_a_deleted_account_is_purged_by_the_next_run(user, run_purge_after, count_files):
    await user.create_pattern(referenceImageKey=await user.create_media())
    await user.delete("/account")

    await run_purge_after(days=0)

    assert count_files() == 0


@pytest.mark.parametrize("model", [SignInCodeRow, AuthSessionRow, RateLimitRow, AcceptedChangeRow])
@pytest.mark.parametrize(("days", "is_kept"), [(0, True), (366, False)])
async def test_row_is_purged_only_once_expired(
    user, pattern_id, run_purge_after, execute_sql, model, days, is_kept
):
    await user.request_code()

    await run_purge_after(days)

    assert bool((await execute_sql(select(model))).all()) is is_kept


async def test_purge_is_skipped_while_another_worker_runs_it(user, pattern_id, context, purge_pattern):
    async with context.engine.begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
        await purge_pattern(pattern_id)

    assert len(await user.pull_records()) == 1


async def test_running_app_repeats_the_job_after_a_failure(app, monkeypatch):
    runs = asyncio.Queue()

    async def record_failing_run(_context, now):
        runs.put_nowait(now)
        raise ConnectionError

    monkeypatch.setattr("picot.purge.run_purge", record_failing_run)
    monkeypatch.setattr("picot.purge.PURGE_INTERVAL", timedelta())

    async with run_background_tasks(app), asyncio.timeout(30):
        assert await runs.get() <= await runs.get()
