import pytest

from dev.factories import build_pattern, generate_id
from tests.api_client import get_error
from tests.builders import build_deletion, build_edit, build_share_request
from tests.constants import WEB_APP_ORIGIN

UNAVAILABLE = {"reason": "share_unavailable", "message": "This share is no longer available."}


async def test_share_links_to_the_web_app(share):
    assert share["url"] == f"{WEB_APP_ORIGIN}/s/{share['code']}"


async def test_share_opens_signed_out(anonymous, share):
    shared = (await anonymous.look_up_share(share["code"])).json()

    assert (shared["shareId"], shared["pattern"], shared["isOwner"]) == (share["id"], build_pattern(), False)


async def test_share_opens_with_an_ended_session(other_user, share):
    await other_user.post("/auth/signout")

    assert (await other_user.look_up_share(share["code"])).status_code == 200


async def test_owner_is_recognized(user, share):
    assert (await user.look_up_share(share["code"])).json()["isOwner"]


@pytest.mark.parametrize("typed_code", ["abcd2345", "ABCD-2345", " abcd 2345 "])
async def test_lookup_ignores_case_spaces_and_hyphens(user, anonymous, pattern_id, typed_code):
    await user.create_share(pattern_id, code="ABCD2345")

    assert (await anonymous.look_up_share(typed_code)).status_code == 200


async def test_share_follows_the_owners_edits(user, anonymous, pattern_id, share):
    await user.apply_changes(build_edit(pattern_id, 1, name="Edited"))

    shared = (await anonymous.look_up_share(share["code"])).json()

    assert (shared["version"], shared["pattern"]["name"]) == (2, "Edited")


async def test_share_exposes_neither_the_photo_nor_the_owner(user, other_user):
    media_key = await user.create_media()
    share = await user.create_share(await user.create_pattern(referenceImageKey=media_key))

    response = (await other_user.look_up_share(share["code"])).raise_for_status()

    assert [secret for secret in (media_key, user.email, user.user_id) if secret in response.text] == []


@pytest.mark.parametrize(("plan", "has_watermark"), [("free", True), ("pro", True), ("premium", False)])
async def test_watermark_depends_on_the_owners_plan(user, anonymous, share, set_plan, plan, has_watermark):
    await set_plan(user, plan)

    assert (await anonymous.look_up_share(share["code"])).json()["hasWatermark"] is has_watermark


@pytest.mark.parametrize("code", ["22222222", "short", "%00", "-"])
async def test_unknown_code_is_unavailable(anonymous, code):
    response = await anonymous.look_up_share(code)

    assert (response.status_code, response.json()) == (404, UNAVAILABLE)


async def test_revoked_share_is_unavailable(user, anonymous, share):
    await user.delete(f"/shares/{share['id']}")

    assert (await anonymous.look_up_share(share["code"])).json() == UNAVAILABLE


async def test_revocation_is_idempotent(user, share):
    await user.delete(f"/shares/{share['id']}")

    assert (await user.delete(f"/shares/{share['id']}")).status_code == 204


async def test_restoring_a_deleted_pattern_does_not_restore_its_shares(user, anonymous, pattern_id, share):
    await user.apply_changes(build_deletion(pattern_id, 1), build_edit(pattern_id, 2))

    assert (await anonymous.look_up_share(share["code"])).json() == UNAVAILABLE


async def test_list_holds_active_shares_newest_first(user, pattern_id):
    oldest, revoked, newest = [await user.create_share(pattern_id) for _ in range(3)]
    await user.delete(f"/shares/{revoked['id']}")

    assert await user.get_json("/shares") == [newest, oldest]


async def test_unpushed_pattern_cannot_be_shared(user):
    assert get_error(await user.post("/shares", json=build_share_request(generate_id()))) == (
        404,
        "not_found",
    )


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"code": "ABCD234"}, "code"),
        ({"code": "ABCD234O"}, "code"),
        ({"kind": "email"}, "recipientEmail"),
        ({"kind": "link", "recipientEmail": "weaver@example.com"}, "recipientEmail"),
    ],
)
async def test_malformed_share_is_refused_with_its_field(user, pattern_id, overrides, expected_field):
    response = await user.post("/shares", json=build_share_request(pattern_id, **overrides))

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_code_stays_taken_after_revocation(user, pattern_id, share):
    await user.delete(f"/shares/{share['id']}")

    response = await user.post("/shares", json=build_share_request(pattern_id, code=share["code"]))

    assert get_error(response) == (409, "code_taken")


async def test_invite_mail_names_the_sender_and_the_link(user, other_user, invite, mailer):
    message = mailer.messages[-1]

    assert message.to == other_user.email
    assert user.email in message.text
    assert invite["url"] in message.text


async def test_retried_invite_returns_the_same_share_and_sends_nothing(user, pattern_id, invite, mailer):
    mailer.messages.clear()

    assert await user.create_share(pattern_id, **invite) == invite
    assert mailer.messages == []


async def test_undelivered_invite_is_not_kept(user, pattern_id, mailer):
    mailer.is_available = False
    request = build_share_request(pattern_id, kind="email", recipientEmail="weaver@example.com")

    assert get_error(await user.post("/shares", json=request)) == (503, "service_down")
    assert await user.get_json("/shares") == []


async def test_only_the_invited_recipient_sees_the_sender(user, other_user, anonymous, sign_in, invite):
    clients = [other_user, anonymous, await sign_in("third@example.com")]

    senders = [(await client.look_up_share(invite["code"])).json()["senderEmail"] for client in clients]

    assert senders == [user.email, None, None]
