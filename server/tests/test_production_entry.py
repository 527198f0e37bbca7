import asyncio
import sys

import pytest

from dev.processes import LOOPBACK_HOST, create_http_client, spawn_server
from picot.__main__ import main
from tests.api_client import get_error
from tests.constants import EMAIL, SECRET_KEY, WEB_APP_ORIGIN
from tests.recording_mailer import extract_code
from tests.smtp_server import SENDER, run_smtp_server


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as handler_and_port:
        yield handler_and_port


@pytest.fixture(scope="module")
def environment(database_url, smtp_server, tmp_path_factory):
    _handler, smtp_port = smtp_server
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "WEB_APP_URL": WEB_APP_ORIGIN,
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": SENDER,
    }


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
def production_client(environment, log_path):
    with (
        spawn_server(["picot", "serve"], environment, log_path) as base_url,
        create_http_client(base_url) as client,
    ):
        yield client


@pytest.fixture
def run_command(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)

    def run_command(*arguments):
        monkeypatch.setattr(sys, "argv", ["picot", *arguments])
        main()

    return run_command


def test_code_sent_by_smtp_opens_a_session(app, production_client, smtp_server):
    handler, _port = smtp_server
    production_client.post("/auth/code/request", json={"email": EMAIL})
    code = extract_code(handler.messages[-1].get_content())

    response = production_client.post("/auth/code/verify", json={"email": EMAIL, "code": code})

    assert response.json()["user"]["email"] == EMAIL


def test_purchases_are_unavailable(production_client, user):
    body = {"receipt": "fake:pro:2999-01-01T00:00:00Z"}

    response = production_client.post("/billing/receipts", json=body, headers=user.headers)

    assert get_error(response) == (501, "purchases_unavailable")


def test_dev_routes_do_not_exist(production_client):
    assert production_client.get("/dev/messages").status_code == 404
    assert production_client.post("/dev/users", json={"email": EMAIL, "plan": "pro"}).status_code == 404


def test_responses_may_not_be_cached(production_client, user):
    assert production_client.get("/sync", headers=user.headers).headers["Cache-Control"] == "no-store"


def test_process_output_holds_no_share_code_or_client_address(production_client, log_path):
    production_client.get("/shares/code/ABCD2345")

    output = log_path.read_text()
    assert "GET /shares/code/{code} 404" in output
    assert "ABCD2345" not in output
    assert LOOPBACK_HOST not in output


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "change-me"),
        ("SECRET_KEY", "x" * 64),
        ("MEDIA_DIRECTORY", ""),
        ("SMTP_SENDER", "Picot"),
        ("DATABASE_URL", "localhost"),
        ("CORS_ORIGINS", "example.com"),
    ],
)
def test_invalid_setting_prevents_startup(run_command, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: "):
        run_command("serve")


async def test_operator_sets_a_plan(run_command, user):
    await asyncio.to_thread(
        run_command, "set-plan", " Designer@Example.com", "Premium", "--expires", "2999-12-31"
    )

    account = await user.get_json("/account")
    assert (account["plan"], account["planExpiresAt"]) == ("premium", "2999-12-31T23:59:59Z")


def test_setting_a_plan_needs_an_existing_account(run_command):
    with pytest.raises(SystemExit, match="No account has the address"):
        run_command("set-plan", "unknown@example.com", "pro")
