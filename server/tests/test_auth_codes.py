import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from picot.auth.codes import RESEND_INTERVAL
from picot.auth.models import SignInCodeRow
from tests.api_client import get_error
from tests.constants import EMAIL

WRONG_CODE = "0"


@pytest.fixture
async def code(anonymous, mailer):
    await anonymous.request_code()
    return mailer.get_last_code()


async def test_first_verified_code_creates_a_free_account(anonymous, code):
    user = (await anonymous.verify_code(code)).json()["user"]

    assert (user["email"], user["plan"], user["hasPassword"]) == (EMAIL, "free", False)


async def test_address_is_trimmed_and_case_insensitive(user, sign_in):
    second_device = await sign_in("  Designer@EXAMPLE.com\n")

    assert second_device.user_id == user.user_id


@pytest.mark.parametrize("email", ["", "designer", "designer@example", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_address_is_refused(anonymous, email):
    response = await anonymous.request_code(email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
async def test_pasted_code_may_contain_separators(anonymous, code, separator):
    response = await anonymous.verify_code(f" {code[:4]}{separator}{code[4:]}\n")

    assert response.status_code == 200


async def test_wrong_code_is_refused(anonymous, code):
    assert get_error(await anonymous.verify_code(WRONG_CODE)) == (400, "wrong_code")


async def test_code_is_valid_only_for_its_address(anonymous, code):
    await anonymous.request_code("weaver@example.com")

    assert get_error(await anonymous.verify_code(code, "weaver@example.com")) == (400, "wrong_code")


async def test_code_is_valid_after_nine_minutes(anonymous, code, backdate_column):
    await backdate_column(SignInCodeRow.created_at, timedelta(minutes=9))

    assert (await anonymous.verify_code(code)).status_code == 200


async def test_code_expires_after_ten_minutes(anonymous, code, backdate_column):
    await backdate_column(SignInCodeRow.created_at, timedelta(minutes=10))

    assert get_error(await anonymous.verify_code(code)) == (400, "expired_code")


async def test_code_opens_one_session_under_concurrent_use(anonymous, code):
    responses = await asyncio.gather(*(anonymous.verify_code(code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
async def test_code_is_invalidated_by_the_fifth_failure(anonymous, code, failure_count, expected_status):
    await asyncio.gather(*(anonymous.verify_code(WRONG_CODE) for _ in range(failure_count)))

    assert (await anonymous.verify_code(code)).status_code == expected_status


async def test_code_is_not_stored_in_plain_text(code, execute_sql):
    row = (await execute_sql(select(SignInCodeRow))).one()

    assert code not in repr(tuple(row))


async def test_request_during_the_countdown_sends_nothing(anonymous, code, mailer):
    response = await anonymous.request_code()

    assert response.json()["resendAfterSeconds"] > 0
    assert len(mailer.messages) == 1


async def test_resend_replaces_the_previous_code(anonymous, code, mailer, backdate_column):
    await backdate_column(SignInCodeRow.created_at, RESEND_INTERVAL)

    await anonymous.request_code()

    assert get_error(await anonymous.verify_code(code)) == (400, "wrong_code")
    assert (await anonymous.verify_code(mailer.get_last_code())).status_code == 200


async def test_mail_failure_is_reported_as_service_down(anonymous, mailer):
    mailer.is_available = False

    assert get_error(await anonymous.request_code()) == (503, "service_down")


async def test_failed_resend_keeps_the_previous_code(anonymous, code, mailer, backdate_column):
    await backdate_column(SignInCodeRow.created_at, RESEND_INTERVAL)
    mailer.is_available = False

    await anonymous.request_code()

    assert (await anonymous.verify_code(code)).status_code == 200
