import sys

import pytest

from dev.__main__ import main
from dev.database import create_temporary_database
from dev.processes import LOOPBACK_HOST, create_http_client, find_free_port, spawn_server


@pytest.fixture(scope="module")
def dev_client(tmp_path_factory):
    directory = tmp_path_factory.mktemp("dev")
    with create_temporary_database("picot_test") as database_url:
        environment = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(directory / "media")}
        with (
            spawn_server(["dev", "--reset"], environment, directory / "server.log") as base_url,
            create_http_client(base_url) as client,
        ):
            yield client


@pytest.mark.parametrize("plan", ["free", "pro", "premium"])
def test_seeded_login_has_its_plan(dev_client, plan):
    credentials = {"email": f"{plan}@picot.test", "password": "picot-dev-password"}

    assert dev_client.post("/auth/password", json=credentials).json()["user"]["plan"] == plan


def test_messages_are_listed_by_recipient(dev_client):
    for email in ("first@picot.test", "second@picot.test"):
        dev_client.post("/auth/code/request", json={"email": email})

    messages = dev_client.get("/dev/messages", params={"email": "first@picot.test"}).json()

    assert [message["to"] for message in messages] == ["first@picot.test"]


def test_user_route_updates_the_plan_of_an_open_session(dev_client):
    token = dev_client.post("/dev/users", json={"email": "new@picot.test", "plan": "pro"}).json()["token"]

    dev_client.post("/dev/users", json={"email": "new@picot.test", "plan": "premium"})

    assert (
        dev_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["plan"] == "premium"
    )


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:19006", True),
        ("http://192.168.1.20:8081", True),
        ("http://localhost.example.com", False),
    ],
)
def test_only_local_origins_are_allowed(dev_client, origin, is_allowed):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_unreachable_database_gives_one_line_of_instructions(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/picot")
    monkeypatch.setattr(sys, "argv", ["dev"])

    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL at .* start it, or set DATABASE_URL .*\Z"):
        main()
