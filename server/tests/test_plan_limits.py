from datetime import UTC, datetime

import pytest

from dev.factories import build_change, build_pattern, generate_id
from tests.api_client import get_refusal
from tests.builders import build_branding_change, build_deletion, build_edit, build_palette_change


async def get_exceeded_limit(client, change):
    """Returns None if `change` is accepted."""
    response = await client.push_changes(change)
    if response.status_code == 200:
        return None
    assert (response.status_code, get_refusal(response)["reason"]) == (403, "plan_limit")
    return get_refusal(response)["limit"]


async def create_patterns(client, pattern_count):
    return [await client.create_pattern() for _ in range(pattern_count)]


@pytest.fixture
def expire_plan(pro_user, set_plan):
    return lambda: set_plan(pro_user, "pro", expires_at=datetime(2000, 1, 1, tzinfo=UTC))


async def test_sixth_pattern_is_refused(user):
    await create_patterns(user, 5)

    assert await get_exceeded_limit(user, build_change()) == "patternCount"


async def test_force_does_not_bypass_a_limit(user):
    await create_patterns(user, 5)

    assert await get_exceeded_limit(user, build_change(baseVersion=3, force=True)) == "patternCount"


async def test_deleted_pattern_does_not_count(user):
    pattern_ids = await create_patterns(user, 5)
    await user.apply_changes(build_deletion(pattern_ids[0], 1))

    assert await get_exceeded_limit(user, build_change()) is None


async def test_restoration_counts_as_a_creation(user, pattern_id):
    await user.apply_changes(build_deletion(pattern_id, 1))
    await create_patterns(user, 5)

    assert await get_exceeded_limit(user, build_edit(pattern_id, 2)) == "patternCount"


async def test_deletion_is_never_refused_for_a_limit(user):
    await create_patterns(user, 5)

    assert await get_exceeded_limit(user, build_deletion(generate_id(), 0, build_pattern(200, 200))) is None


async def test_oversized_pattern_cannot_be_restored(user, pattern_id):
    await user.apply_changes(build_deletion(pattern_id, 1, build_pattern(width=200)))

    assert await get_exceeded_limit(user, build_edit(pattern_id, 2, width=200)) == "patternSize"


@pytest.mark.parametrize(
    ("width", "height", "expected_limit"),
    [(100, 100, None), (101, 1, "patternSize"), (1, 101, "patternSize")],
)
async def test_new_pattern_is_at_most_100_by_100(user, width, height, expected_limit):
    assert (
        await get_exceeded_limit(user, build_change(payload=build_pattern(width, height))) == expected_limit
    )


async def test_fourth_palette_is_refused(user):
    await user.apply_changes(*(build_palette_change() for _ in range(3)))

    assert await get_exceeded_limit(user, build_palette_change()) == "paletteCount"


async def test_branding_needs_a_paid_plan(user):
    assert await get_exceeded_limit(user, build_branding_change(user.user_id)) == "pdfBranding"


@pytest.mark.parametrize("plan", ["pro", "premium"])
async def test_paid_plan_has_no_limits(user, set_plan, plan):
    await set_plan(user, plan)
    patterns = [build_change(payload=build_pattern(101, 101)) for _ in range(6)]
    palettes = [build_palette_change() for _ in range(4)]

    response = await user.push_changes(*patterns, *palettes, build_branding_change(user.user_id))

    assert get_refusal(response) is None


async def test_patterns_over_the_count_stay_editable_after_a_downgrade(pro_user, expire_plan):
    pattern_ids = await create_patterns(pro_user, 6)
    await expire_plan()

    assert await get_exceeded_limit(pro_user, build_edit(pattern_ids[5], 1)) is None


@pytest.mark.parametrize(
    ("width", "height", "expected_limit"),
    [(8, 200, None), (8, 150, None), (100, 200, None), (8, 201, "patternSize"), (101, 150, "patternSize")],
)
async def test_only_growth_past_the_limit_is_refused_after_a_downgrade(
    pro_user, expire_plan, width, height, expected_limit
):
    pattern_id = await pro_user.create_pattern(width=8, height=200)
    await expire_plan()

    change = build_edit(pattern_id, 1, width=width, height=height)

    assert await get_exceeded_limit(pro_user, change) == expected_limit


async def test_branding_can_be_cleared_after_a_downgrade(pro_user, expire_plan):
    await pro_user.apply_changes(build_branding_change(pro_user.user_id, logoKey=generate_id()))
    await expire_plan()

    assert (
        await get_exceeded_limit(pro_user, build_branding_change(pro_user.user_id, 1, logoKey=None)) is None
    )
