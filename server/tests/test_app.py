import logging
import re

import pytest

from dev.billing import FakeReceiptVerifier
from dev.processes import LOOPBACK_HOST, find_free_port
from picot.app import create_app
from picot.openapi import OUTPUT_PATH, render_document
from tests.api_client import ApiClient, get_error
from tests.constants import EMAIL, WEB_APP_ORIGIN


@pytest.fixture
def failing_mailer(mailer):
    async def raise_unexpected_error(message):
        raise RuntimeError(message.to)

    mailer.send_message = raise_unexpected_error


def test_openapi_file_is_current():
    assert OUTPUT_PATH.read_text() == render_document()


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_check_succeeds(anonymous, method):
    assert (await anonymous.request(method, "/health")).status_code == 200


async def test_unreachable_database_is_reported_as_service_down(settings, mailer):
    settings.database_url = f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/picot"
    client = ApiClient(create_app(settings, mailer, FakeReceiptVerifier()))

    assert get_error(await client.get("/health")) == (503, "service_down")


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(WEB_APP_ORIGIN, 200), ("https://other.example", 400)]
)
async def test_only_listed_origins_pass_the_cors_preflight(anonymous, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    assert (await anonymous.options("/account/password", headers=headers)).status_code == expected_status


async def test_browser_can_read_an_internal_error(anonymous, failing_mailer):
    anonymous.headers["Origin"] = WEB_APP_ORIGIN

    response = await anonymous.request_code()

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (500, WEB_APP_ORIGIN)


async def test_request_log_holds_only_the_method_route_status_and_duration(user, share, caplog):
    caplog.set_level(logging.INFO, "picot")

    await user.look_up_share(share["code"])
    await user.get(f"/s/{share['code']}", params={"email": user.email})

    assert [re.sub(r" \d+ ms$", "", message) for message in caplog.messages] == [
        "GET /shares/code/{code} 200",
        "GET (unmatched) 404",
    ]


async def test_error_log_omits_the_exception_message(anonymous, failing_mailer, caplog):
    await anonymous.request_code()

    assert "RuntimeError" in caplog.text
    assert EMAIL not in caplog.text
