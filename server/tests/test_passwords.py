import pytest
from sqlalchemy import select

from picot.accounts.models import UserRow
from picot.auth.models import AuthSessionRow
from picot.auth.passwords import RECOVERY_WINDOW
from tests.api_client import ApiClient, get_error
from tests.constants import EMAIL, PASSWORD

NEW_PASSWORD = "a different password"


@pytest.fixture
async def password_session(app, user):
    """A second session of `user`, opened by password."""
    await user.set_password()
    client = ApiClient(app)
    client.set_session((await client.sign_in_with_password()).json())
    return client


async def test_password_opens_the_same_account(user, password_session):
    account = await password_session.get_json("/account")

    assert (account["id"], account["hasPassword"]) == (user.user_id, True)


async def test_password_is_stored_as_an_argon2_hash(user, execute_sql):
    await user.set_password()

    assert (await execute_sql(select(UserRow.password_hash))).scalar_one().startswith("$argon2id$")


async def test_wrong_password_is_refused(anonymous, password_session):
    assert get_error(await anonymous.sign_in_with_password("wrong")) == (400, "wrong_password")


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"], ids=["no password", "no account"])
async def test_refusal_does_not_reveal_whether_an_account_exists(anonymous, user, email):
    assert get_error(await anonymous.sign_in_with_password(email=email)) == (400, "wrong_password")


async def test_composed_and_decomposed_accents_are_equivalent(anonymous, user):
    await user.set_password("perl\u00e9 perl\u00e9")

    assert (await anonymous.sign_in_with_password("perle\u0301 perle\u0301")).status_code == 200


async def test_short_password_is_refused_with_the_minimum(user):
    response = await user.set_password("short")

    assert response.json()["message"] == "password: String should have at least 8 characters"


async def test_current_password_authorizes_a_replacement(anonymous, password_session):
    await password_session.set_password(NEW_PASSWORD, currentPassword=PASSWORD)

    assert (await anonymous.sign_in_with_password(NEW_PASSWORD)).status_code == 200
    assert (await anonymous.sign_in_with_password(PASSWORD)).status_code == 400


async def test_wrong_current_password_is_refused(password_session):
    response = await password_session.set_password(NEW_PASSWORD, currentPassword="wrong")

    assert get_error(response) == (400, "wrong_password")


async def test_password_session_needs_the_current_password(password_session):
    assert get_error(await password_session.set_password(NEW_PASSWORD)) == (403, "reauthentication_required")


async def test_recent_code_session_recovers_a_forgotten_password(user, password_session):
    assert (await user.set_password(NEW_PASSWORD)).status_code == 200


async def test_old_code_session_needs_the_current_password(user, password_session, backdate_column):
    await backdate_column(AuthSessionRow.created_at, RECOVERY_WINDOW)

    assert get_error(await user.set_password(NEW_PASSWORD)) == (403, "reauthentication_required")


async def test_replacement_ends_only_the_other_sessions(user, password_session):
    await user.set_password(NEW_PASSWORD)

    assert (await user.get("/account")).status_code == 200
    assert (await password_session.get("/account")).status_code == 401


async def test_first_password_keeps_the_other_sessions(user, sign_in):
    second_device = await sign_in()

    await user.set_password()

    assert (await second_device.get("/account")).status_code == 200
