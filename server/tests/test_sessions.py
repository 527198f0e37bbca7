import jwt
from pydantic import SecretStr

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


async def test_expired_token_is_refused(user):
    reissue_token(user, SECRET_KEY, exp=1)

    assert get_error(await user.get("/account")) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(user):
    reissue_token(user, SECRET_KEY[::-1])

    assert get_error(await user.get("/account")) == (401, "unauthorized")
