"""The rate limits that apply to one request."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from picot.context import Context
from picot.hashing import compute_keyed_hash
from picot.rate_limits.service import RateLimit
from picot.settings import Settings

SHORT_WINDOW = timedelta(minutes=15)
DAILY_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class RateLimitPolicy:
    settings: Settings
    client_network: str

    def get_code_request_limits(self, email: str) -> tuple[RateLimit, RateLimit]:
        return (
            self._build_limit("code-ip", self.client_network, self.settings.code_requests_per_ip),
            self._build_limit("code-email", email, self.settings.code_requests_per_email),
        )

    def get_sign_in_limit(self) -> RateLimit:
        return self._build_limit("sign-in", self.client_network, self.settings.sign_in_failures_per_ip)

    def get_password_limit(self, email: str) -> RateLimit:
        return self._build_limit("password", email, self.settings.password_failures_per_email)

    def get_share_lookup_limit(self) -> RateLimit:
        return self._build_limit("lookup", self.client_network, self.settings.share_lookup_failures_per_ip)

    def get_invite_limit(self, sender_email: str) -> RateLimit:
        return self._build_limit("invite", sender_email, self.settings.invites_per_user, DAILY_WINDOW)

    def get_upload_limit(self, user_id: UUID) -> RateLimit:
        return self._build_limit("upload", str(user_id), self.settings.uploads_per_user, DAILY_WINDOW)

    def _build_limit(
        self, name: str, subject: str, max_attempt_count: int, window: timedelta = SHORT_WINDOW
    ) -> RateLimit:
        key_hash = compute_keyed_hash(self.settings.secret_key, "rate-limit", name, subject)
        return RateLimit(key_hash, max_attempt_count, window)


def get_client_network(host: str) -> str:
    """Reduces an IPv6 `host` to its /64 prefix, because one subscriber controls that whole range."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_rate_limit_policy(request: Request, context: Context) -> RateLimitPolicy:
    return RateLimitPolicy(
        context.settings, get_client_network(request.client.host if request.client else "")
    )


RateLimits = Annotated[RateLimitPolicy, Depends(get_rate_limit_policy)]
