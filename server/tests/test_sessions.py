from datetime import timedelta

import jwt
from pydantic import SecretStr

from picot.auth.models import AuthSessionRow
from picot.auth.sessions import JWT_ALGORITHM, load_signing_key
from tests.api_client import get_error
from tests.constants import SECRET_KEY


def reissue_token(client, secret_key, **claim_overrides):
    claims = jwt.decode(client.token, load_signing_key(SecretStr(SECRET_KEY)), [JWT_ALGORITHM])
    token = jwt.encode({**claims, **claim_overrides}, load_signing_key(SecretStr(secret_key)), JWT_ALGORITHM)
    client.headers["Authorization"] = f"Bearer {token}"


async def test_sign_out_ends_only_its_session(user, sign_in):
    second_device = await sign_in()

    await user.post("/auth/signout")

    assert get_error(await user.get("/account")) == (401, "unauthorized")
    assert (await second_device.get("/account")).status_code == 200


async def test_sign_out_is_idempotent(user):
    await user.post("/auth/signout")

    assert (await user.post("/auth/signout")).status_code == 204


async def test_session_expires_after_180_idle_days(user, backdate_column):
    await backdate_column(AuthSessionRow.expires_at, timedelta(days=180))

    assert get_error(await user.get("/account")) == (401, "unauthorized")


async def test_request_extends_its_session(user, backdate_column):
    await backdate_column(AuthSessionRow.expires_at, timedelta(days=179))
    await user.get("/sync")

    await backdate_column(AuthSessionRow.expires_at, timedelta(days=179))

    assert (await user.get("/account")).status_code == 200


async def test_expiry_claim_of_a_release_1_0_token_does_not_end_its_session(user):
    reissue_token(user, SECRET_KEY, exp=1)

    assert (await user.get("/account")).status_code == 200


async def test_token_signed_with_another_key_is_refused(user):
    reissue_token(user, SECRET_KEY[::-1])

    assert get_error(await user.get("/account")) == (401, "unauthorized")
