import asyncio

import pytest

from dev.factories import generate_id
from picot.rate_limits.models import RateLimitRow
from picot.rate_limits.policy import SHORT_WINDOW
from tests.api_client import ApiClient, get_error
from tests.builders import build_share_request, encode_image

UNKNOWN_CODE = "22222222"


@pytest.fixture
async def exhausted_lookup_limit(anonymous, settings):
    settings.share_lookup_failures_per_ip = 1
    await anonymous.look_up_share(UNKNOWN_CODE)


async def test_code_requests_are_limited_per_email(app, user, settings):
    settings.code_requests_per_email = 1

    assert get_error(await ApiClient(app, "192.0.2.1").request_code(user.email)) == (429, "too_many_attempts")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_code_requests_are_limited_per_network(
    app, settings, first_address, second_address, expected_status
):
    settings.code_requests_per_ip = 1
    await ApiClient(app, first_address).request_code("first@example.com")

    response = await ApiClient(app, second_address).request_code("second@example.com")

    assert response.status_code == expected_status


async def test_undelivered_code_is_not_counted(anonymous, settings, mailer):
    settings.code_requests_per_email = 1
    mailer.is_available = False
    await anonymous.request_code()
    mailer.is_available = True

    assert (await anonymous.request_code()).status_code == 200


async def test_code_failures_are_limited_across_addresses(anonymous, settings):
    settings.sign_in_failures_per_ip = 1
    await anonymous.verify_code("0", "first@example.com")

    assert (await anonymous.verify_code("0", "second@example.com")).status_code == 429


async def test_concurrent_password_failures_cannot_exceed_the_limit(anonymous, settings):
    settings.password_failures_per_email = 2

    responses = await asyncio.gather(*(anonymous.sign_in_with_password("wrong") for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [400, 400, 429, 429, 429]


async def test_successful_sign_ins_are_not_counted(anonymous, user, settings):
    settings.password_failures_per_email = settings.sign_in_failures_per_ip = 1
    await user.set_password()
    await anonymous.sign_in_with_password()

    assert (await anonymous.sign_in_with_password()).status_code == 200


async def test_refusal_states_when_to_retry(anonymous, exhausted_lookup_limit):
    response = await anonymous.look_up_share(UNKNOWN_CODE)

    assert response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) > 0


async def test_limit_resets_after_its_window(anonymous, exhausted_lookup_limit, backdate_column):
    await backdate_column(RateLimitRow.expires_at, SHORT_WINDOW)

    assert (await anonymous.look_up_share(UNKNOWN_CODE)).status_code == 404


async def test_successful_lookups_are_not_counted(anonymous, share, settings):
    settings.share_lookup_failures_per_ip = 1
    await anonymous.look_up_share(share["code"])

    assert (await anonymous.look_up_share(share["code"])).status_code == 200


async def test_exhausted_lookup_limit_refuses_valid_codes(other_user, share, exhausted_lookup_limit):
    assert (await other_user.look_up_share(share["code"])).status_code == 429


async def test_exhausted_lookup_limit_also_applies_to_saving(other_user, share, exhausted_lookup_limit):
    assert (await other_user.save_share(share)).status_code == 429


async def test_library_is_exempt_from_the_lookup_limit(other_user, invite, exhausted_lookup_limit):
    assert (await other_user.look_up_share(invite["code"])).status_code == 200


async def test_invite_over_the_limit_creates_no_share(user, pattern_id, invite, settings):
    settings.invites_per_user = 1
    request = build_share_request(pattern_id, kind="email", recipientEmail="second@example.com")

    assert (await user.post("/shares", json=request)).status_code == 429
    assert await user.get_json("/shares") == [invite]


async def test_uploads_are_limited_per_user(user, settings):
    settings.uploads_per_user = 1
    await user.create_media()

    assert (await user.upload_media(generate_id(), encode_image())).status_code == 429
