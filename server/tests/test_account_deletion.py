from sqlalchemy import func, select

from picot.database import Base
from tests.api_client import get_error


async def test_deletion_ends_every_session(user, sign_in):
    second_device = await sign_in()

    await user.delete("/account")

    assert get_error(await second_device.get("/sync")) == (401, "account_deleted")


async def test_deletion_ends_shares_at_once(user, other_user, invite):
    await user.delete("/account")

    assert get_error(await other_user.look_up_share(invite["code"])) == (404, "share_unavailable")


async def test_deletion_removes_shares_from_libraries(user, other_user, invite):
    await user.delete("/account")

    assert await other_user.get_json("/library") == []


async def test_address_can_sign_up_again_with_an_empty_account(user, pattern_id, sign_in):
    await user.delete("/account")

    new_user = await sign_in()

    assert new_user.user_id != user.user_id
    assert await new_user.pull_records() == []


async def test_deletion_leaves_only_anonymous_sessions_and_hashed_rate_limit_counters(
    user, share, execute_sql
):
    await user.delete("/account")

    nonempty_tables = [
        name
        for name, table in Base.metadata.tables.items()
        if (await execute_sql(select(func.count()).select_from(table))).scalar_one()
    ]
    assert sorted(nonempty_tables) == ["auth_sessions", "rate_limits"]
