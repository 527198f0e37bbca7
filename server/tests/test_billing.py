from datetime import UTC, datetime

import pytest

from tests.api_client import get_error


async def submit_receipt(client, receipt):
    return await client.post("/billing/receipts", json={"receipt": receipt})


async def test_receipt_sets_the_plan_and_its_expiry(user):
    await submit_receipt(user, "fake:premium:2999-01-01T00:00:00.000Z")

    account = await user.get_json("/account")
    assert (account["plan"], account["planExpiresAt"]) == ("premium", "2999-01-01T00:00:00Z")


async def test_expired_receipt_keeps_the_current_plan(pro_user):
    response = await submit_receipt(pro_user, "fake:premium:2000-01-01T00:00:00Z")

    assert response.json()["plan"] == "pro"


@pytest.mark.parametrize("receipt", ["pro", "store:pro:2999-01-01", "fake:gold:2999-01-01", "fake:pro:never"])
async def test_unverifiable_receipt_is_refused(user, receipt):
    assert get_error(await submit_receipt(user, receipt)) == (400, "invalid_receipt")


async def test_expired_plan_is_reported_as_free(user, set_plan):
    await set_plan(user, "pro", expires_at=datetime(2000, 1, 1, tzinfo=UTC))

    account = await user.get_json("/account")

    assert (account["plan"], account["planExpiresAt"]) == ("free", None)
