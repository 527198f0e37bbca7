import asyncio

import pytest

from dev.factories import generate_id
from picot.body_limit import MEGABYTE
from tests.api_client import get_error
from tests.builders import encode_image

KEY = generate_id()


def build_jpeg(byte_count):
    return encode_image("JPEG").ljust(byte_count, b"\0")


@pytest.fixture
async def exhausted_quota(user, settings):
    settings.media_megabytes_per_user = 1
    (await user.upload_media(KEY, build_jpeg(MEGABYTE))).raise_for_status()


@pytest.mark.parametrize(("image_format", "expected_type"), [("PNG", "image/png"), ("JPEG", "image/jpeg")])
async def test_download_has_the_uploaded_bytes_and_their_detected_type(user, image_format, expected_type):
    content = encode_image(image_format)
    await user.put(f"/media/{KEY}?purpose=logo", content=content, headers={"Content-Type": "text/html"})

    response = await user.get(f"/media/{KEY}")

    assert (response.content, response.headers["Content-Type"]) == (content, expected_type)


async def test_repeated_uploads_store_one_file(user, settings):
    responses = await asyncio.gather(*(user.upload_media(KEY, encode_image()) for _ in range(4)))

    assert [response.status_code for response in responses] == [204] * 4
    assert len(list(settings.media_directory.glob("*/*"))) == 1


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image("PNG")[:-20], encode_image("JPEG")[:20]],
    ids=["empty", "SVG", "GIF", "truncated PNG", "truncated JPEG"],
)
async def test_other_content_is_refused(user, content):
    assert get_error(await user.upload_media(KEY, content)) == (415, "unsupported_media")


@pytest.mark.parametrize(
    ("purpose", "byte_count", "expected_status"),
    [
        ("logo", 2 * MEGABYTE, 204),
        ("logo", 2 * MEGABYTE + 1, 413),
        ("reference", 10 * MEGABYTE, 204),
        ("reference", 10 * MEGABYTE + 1, 413),
    ],
)
async def test_size_limit_depends_on_the_purpose(user, purpose, byte_count, expected_status):
    response = await user.upload_media(KEY, build_jpeg(byte_count), purpose)

    assert response.status_code == expected_status


async def test_key_must_be_a_uuid(user):
    assert get_error(await user.upload_media("photo.png", encode_image())) == (422, "invalid_request")


async def test_unknown_key_is_not_found(user):
    assert get_error(await user.get(f"/media/{KEY}")) == (404, "not_found")


async def test_upload_over_the_quota_is_refused(user, exhausted_quota):
    assert get_error(await user.upload_media(generate_id(), encode_image())) == (507, "quota_exceeded")


async def test_repeated_upload_does_not_count_twice(user, exhausted_quota):
    assert (await user.upload_media(KEY, build_jpeg(MEGABYTE))).status_code == 204


async def test_quota_is_per_account(other_user, exhausted_quota):
    assert (await other_user.upload_media(generate_id(), encode_image())).status_code == 204


async def test_concurrent_uploads_cannot_exceed_the_quota(user, settings):
    settings.media_megabytes_per_user = 2

    responses = await asyncio.gather(
        *(user.upload_media(generate_id(), build_jpeg(MEGABYTE)) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [204, 204, 507, 507]
