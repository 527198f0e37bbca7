"""An API client, a mailer stand-in and request builders."""

import re
import secrets
from io import BytesIO

from httpx import ASGITransport, AsyncClient
from PIL import Image

from dev.factories import build_change, build_color, build_pattern, generate_id
from picot.mail import MailDeliveryError
from picot.shares.schemas import CODE_ALPHABET, CODE_LENGTH

EMAIL = "designer@example.com"
PASSWORD = "a long enough password"
SECRET_KEY = "0123456789abcdef" * 4
WEB_APP_ORIGIN = "https://app.example.com"


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send_message(self, message):
        if not self.is_available:
            raise MailDeliveryError
        self.messages.append(message)

    def get_last_code(self):
        return extract_code(self.messages[-1].text)


class ApiClient(AsyncClient):
    def __init__(self, app, ip_address="127.0.0.1"):
        super().__init__(
            transport=ASGITransport(app, client=(ip_address, 50000)), base_url="http://testserver"
        )

    def authenticate(self, sign_in_result):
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


def extract_code(text):
    return re.search(r"\b\d{8}\b", text).group()


def get_error(response):
    return response.status_code, response.json()["reason"]


def get_refusal(response):
    return response.json()["refusal"]


def build_edit(pattern_id, base_version, **pattern_overrides):
    return build_change(
        entityId=pattern_id, baseVersion=base_version, payload=build_pattern(**pattern_overrides)
    )


def build_deletion(entity_id, base_version, payload=None):
    return build_change(entityId=entity_id, baseVersion=base_version, op="delete", payload=payload)


def build_palette_change(**overrides):
    return build_change(entity="palette", payload={"name": "Basics", "colors": [build_color()]}, **overrides)


def build_progress_change(pattern_id, **payload_overrides):
    payload = {
        "currentRow": 2,
        "doneRows": [0, 1],
        "runIndex": 0,
        "stepHashes": [7, 8, 9],
        **payload_overrides,
    }
    return build_change(entity="weaveProgress", entityId=pattern_id, payload=payload)


def build_branding_change(user_id, base_version=0, **payload_overrides):
    payload = {"signature": "Studio", "link": None, "logoKey": None, **payload_overrides}
    return build_change(entity="pdfBranding", entityId=user_id, baseVersion=base_version, payload=payload)


def build_share_request(pattern_id, **overrides):
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return {"id": generate_id(), "patternId": pattern_id, "kind": "code", "code": code, **overrides}


def build_pendant_pattern():
    """Returns a pattern that sets every optional field."""
    return build_pattern(
        name="Гердан 📿 <b>'\"; --",
        pieceType="pendant",
        paletteId=generate_id(),
        colors=[build_color(7, symbol="🔴", productCode="DB-723"), build_color(1)],
        sections=[
            {
                "id": "body",
                "startRow": 0,
                "endRow": 0,
                "width": 2,
                "endWidth": 1,
                "shape": "custom",
                "mask": [True, False],
            }
        ],
        fringeStartRow=1,
        pendantBeads=[{"id": "bead", "position": 0, "colorIndex": 7, "size": "8/0"}],
        pendantAnchors={"start": {"row": 0, "column": 1}, "end": None},
        referenceImageKey=generate_id(),
        referenceTransform={"x": -1.25, "y": 0.1, "scale": 2},
    )


def encode_image(image_format="PNG", color="red"):
    buffer = BytesIO()
    Image.new("RGB", (8, 8), color).save(buffer, image_format)
    return buffer.getvalue()
