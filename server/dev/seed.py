"""The test logins."""

from sqlalchemy.dialects.postgresql import insert

from picot.accounts.models import UserRow
from picot.auth.passwords import hash_password
from picot.billing.plans import Plan
from picot.database import open_standalone_session

PASSWORD = "picot-dev-password"
EMAIL_BY_PLAN = {plan: f"{plan}@picot.test" for plan in Plan}


async def seed_users(database_url: str) -> None:
    """Leaves existing accounts unchanged."""
    password_hash = await hash_password(PASSWORD)
    async with open_standalone_session(database_url) as session:
        await session.execute(
            insert(UserRow).on_conflict_do_nothing(),
            [
                {"email": email, "plan": plan, "password_hash": password_hash}
                for plan, email in EMAIL_BY_PLAN.items()
            ],
        )
