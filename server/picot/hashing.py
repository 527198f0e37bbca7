import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, *parts: str) -> bytes:
    """HMAC-SHA-256 of `parts`. The first part names the purpose, which keeps the uses independent."""
    return hmac.digest(secret_key.get_secret_value().encode(), "\0".join(parts).encode(), "sha256")
