from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from raumfolio_server.photos.images import MAX_PHOTO_BYTES
from raumfolio_server.photos.models import Photo
from tests.helpers import (
    encode_image,
    get_invalid_fields,
    list_photo_files,
    list_rows,
    run_concurrently,
    submit_inquiry,
    upload_photo,
)


@pytest.fixture
def store_image(client, remote_id, settings):
    def upload_and_open(content):
        upload_photo(client, remote_id, content=content).raise_for_status()
        [path] = list_photo_files(settings)
        with Image.open(path) as image:
            image.load()
            return image

    return upload_and_open


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_stored_as_jpeg(store_image, image_format):
    assert store_image(encode_image(image_format)).format == "JPEG"


def test_stored_photo_has_no_metadata(store_image):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 8.0, 14.0)}

    image = store_image(encode_image(exif=exif, comment="private", xmp=b"<private/>"))

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_orientation_is_applied_before_it_is_removed(store_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_image(encode_image(size=(40, 30), exif=exif)).size == (30, 40)


def test_large_photo_is_downscaled(store_image):
    assert store_image(encode_image(size=(4096, 100))).size == (2048, 50)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(size=(400, 400))[:-500], encode_image("GIF")],
    ids=["empty", "svg", "truncated", "gif"],
)
def test_invalid_image_is_rejected(client, remote_id, content):
    assert get_invalid_fields(upload_photo(client, remote_id, content=content)) == ["file"]


def test_image_with_too_many_pixels_is_rejected(client, remote_id):
    content = encode_image("PNG", size=(8000, 8000), mode="1")

    assert get_invalid_fields(upload_photo(client, remote_id, content=content)) == ["file"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (10**6, 413)])
def test_photo_size_limit(client, remote_id, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert upload_photo(client, remote_id, content=content).status_code == expected_status


def test_concurrent_uploads_of_one_key_store_one_file(client, remote_id, settings):
    status_codes = run_concurrently(lambda _: upload_photo(client, remote_id).status_code, 8)

    assert status_codes == [201] * 8
    assert len(list_photo_files(settings)) == 1


def test_concurrent_uploads_store_at_most_five_photos(client, remote_id, settings):
    status_codes = run_concurrently(
        lambda index: upload_photo(client, remote_id, f"photo-{index}").status_code, 8
    )

    assert sorted(status_codes) == [201] * 5 + [409] * 3
    assert len(list_photo_files(settings)) == 5


def test_fifth_photo_can_be_repeated(client, remote_id):
    for index in range(5):
        upload_photo(client, remote_id, f"photo-{index}")

    assert upload_photo(client, remote_id, "photo-4").json() == {"photoKey": "photo-4"}


def test_declined_inquiry_still_accepts_its_photos(client):
    remote_id = submit_inquiry(client, postalCode="99999", photoCount=1)

    assert upload_photo(client, remote_id).status_code == 201


def test_upload_to_the_inquiry_of_another_device_is_not_found(client, remote_id):
    client.headers["X-Device-Id"] = str(uuid4())

    assert upload_photo(client, remote_id).status_code == 404


def test_photo_key_does_not_determine_the_path(client, remote_id, settings):
    upload_photo(client, remote_id, "../../outside.jpg")

    assert [path.parent.name for path in list_photo_files(settings)] == [remote_id]


def test_photo_key_with_nul_is_rejected(client, remote_id):
    assert get_invalid_fields(upload_photo(client, remote_id, "a\0b")) == ["photoKey"]


def test_failed_file_write_records_no_photo(client, remote_id, settings, session_factory):
    settings.photo_directory.write_text("a file blocks this directory")

    assert upload_photo(client, remote_id).status_code == 500
    assert list_rows(session_factory, Photo) == []
