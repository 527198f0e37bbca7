"""An in-process client with one method for each API operation."""

from httpx import ASGITransport, AsyncClient

from dev.factories import build_change, build_pattern, generate_id
from tests.builders import build_share_request, encode_image
from tests.constants import EMAIL, PASSWORD


class ApiClient(AsyncClient):
    def __init__(self, app, ip_address="127.0.0.1"):
        super().__init__(
            transport=ASGITransport(app, client=(ip_address, 50000)), base_url="http://testserver"
        )

    def set_session(self, sign_in_result):
        self.token = sign_in_result["token"]
        self.user_id = sign_in_result["user"]["id"]
        self.email = sign_in_result["user"]["email"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def request_code(self, email=EMAIL):
        return await self.post("/auth/code/request", json={"email": email})

    async def verify_code(self, code, email=EMAIL):
        return await self.post("/auth/code/verify", json={"email": email, "code": code})

    async def sign_in_with_password(self, password=PASSWORD, email=EMAIL):
        return await self.post("/auth/password", json={"email": email, "password": password})

    async def set_password(self, password=PASSWORD, **fields):
        return await self.put("/account/password", json={"password": password, **fields})

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def push_changes(self, *changes):
        return await self.post("/sync/push", json={"changes": changes})

    async def apply_changes(self, *changes):
        """Pushes `changes`, which must all be accepted, and returns their versions."""
        response = (await self.push_changes(*changes)).raise_for_status()
        return [accepted["version"] for accepted in response.json()["accepted"]]

    async def create_pattern(self, **overrides):
        change = build_change(payload=build_pattern(**overrides))
        await self.apply_changes(change)
        return change["entityId"]

    async def pull_page(self, cursor="0"):
        return await self.get_json("/sync", since=cursor)

    async def pull_pages(self, cursor="0"):
        pages = [await self.pull_page(cursor)]
        while pages[-1]["hasMore"]:
            assert len(pages) < 100, "the pull does not terminate"
            pages.append(await self.pull_page(pages[-1]["cursor"]))
        return pages

    async def pull_records(self, cursor="0"):
        return [record for page in await self.pull_pages(cursor) for record in page["records"]]

    async def get_cursor(self):
        return (await self.pull_pages())[-1]["cursor"]

    async def create_share(self, pattern_id, **overrides):
        response = await self.post("/shares", json=build_share_request(pattern_id, **overrides))
        return response.raise_for_status().json()

    async def look_up_share(self, code):
        return await self.get(f"/shares/code/{code}")

    async def save_share(self, share):
        return await self.put(f"/library/{share['id']}", json={"code": share["code"]})

    async def upload_media(self, key, content, purpose="reference"):
        return await self.put(f"/media/{key}", params={"purpose": purpose}, content=content)

    async def create_media(self):
        key = generate_id()
        (await self.upload_media(key, encode_image())).raise_for_status()
        return key


def get_error(response):
    return response.status_code, response.json()["reason"]


def get_refusal(response):
    return response.json()["refusal"]
