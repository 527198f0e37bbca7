from picot.shares.lookup import load_shared_pattern
from tests.api_client import get_error
from tests.builders import build_edit


async def list_share_ids(client):
    return [entry["shareId"] for entry in await client.get_json("/library")]


async def test_entry_has_the_code_and_current_version(user, other_user, pattern_id, share):
    await other_user.save_share(share)
    await user.apply_changes(build_edit(pattern_id, 1, name="Edited"))

    [entry] = await other_user.get_json("/library")

    assert (entry["code"], entry["version"], entry["patternName"]) == (share["code"], 2, "Edited")


async def test_entry_has_no_pattern_content(other_user, invite):
    [entry] = await other_user.get_json("/library")

    assert "pattern" not in entry


async def test_entries_are_listed_by_the_time_they_were_added(other_user, share, invite):
    await other_user.save_share(share)

    assert await list_share_ids(other_user) == [share["id"], invite["id"]]


async def test_saving_is_idempotent(other_user, share):
    await other_user.save_share(share)

    assert (await other_user.save_share(share)).status_code == 204
    assert await list_share_ids(other_user) == [share["id"]]


async def test_saving_needs_the_code_of_that_share(other_user, share, invite):
    response = await other_user.save_share({"id": share["id"], "code": invite["code"]})

    assert get_error(response) == (404, "share_unavailable")


async def test_own_share_is_not_listed(user, share):
    assert (await user.save_share(share)).status_code == 204
    assert await list_share_ids(user) == []


async def test_invite_appears_with_its_sender(user, other_user, invite):
    [entry] = await other_user.get_json("/library")

    assert (entry["shareId"], entry["senderEmail"]) == (invite["id"], user.email)


async def test_invite_appears_for_an_address_that_signs_up_later(user, pattern_id, sign_in):
    invite = await user.create_share(pattern_id, kind="email", recipientEmail=" Later@Example.com")

    assert await list_share_ids(await sign_in("later@example.com")) == [invite["id"]]


async def test_saved_invite_is_listed_once(other_user, invite):
    await other_user.save_share(invite)

    assert await list_share_ids(other_user) == [invite["id"]]


async def test_removal_drops_a_saved_share(other_user, share):
    await other_user.save_share(share)

    await other_user.delete(f"/library/{share['id']}")

    assert await list_share_ids(other_user) == []


async def test_removal_drops_an_invite(other_user, invite):
    await other_user.delete(f"/library/{invite['id']}")

    assert await list_share_ids(other_user) == []


async def test_removed_invite_can_be_saved_again(other_user, invite):
    await other_user.delete(f"/library/{invite['id']}")

    await other_user.save_share(invite)

    assert await list_share_ids(other_user) == [invite["id"]]


async def test_revoked_share_is_not_listed(user, other_user, invite):
    await user.delete(f"/shares/{invite['id']}")

    assert await list_share_ids(other_user) == []


async def test_share_whose_owner_is_deleted_during_the_save_is_unavailable(
    user, other_user, share, monkeypatch
):
    async def load_and_delete_owner(*arguments):
        shared_pattern = await load_shared_pattern(*arguments)
        await user.delete("/account")
        return shared_pattern

    monkeypatch.setattr("picot.library.service.load_shared_pattern", load_and_delete_owner)

    assert get_error(await other_user.save_share(share)) == (404, "share_unavailable")
