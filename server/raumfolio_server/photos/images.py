from io import BytesIO

from PIL import Image, ImageOps

from raumfolio_server.errors import ContentTooLargeError, InvalidFieldError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
MAX_STORED_SIZE = (2048, 2048)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def sanitize_image(content: bytes) -> bytes:
    """Decode content and return its pixels as an upright JPEG without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise ContentTooLargeError(f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    try:
        pixels = _decode_image(content)
    # Pillow reports corrupt pixel and EXIF data through many unrelated exception types.
    except Exception as error:
        raise InvalidFieldError(
            f"file must be a complete JPEG, PNG or WebP image of at most {MAX_PIXEL_COUNT} pixels.",
            field="file",
            code="invalid_image",
        ) from error

    # A new image inherits no EXIF data, XMP packet or comment.
    sanitized_image = Image.new("RGB", pixels.size, "white")
    sanitized_image.paste(pixels, mask=pixels)
    output = BytesIO()
    sanitized_image.save(output, "JPEG", quality=85)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={image.size} exceeds MAX_PIXEL_COUNT")
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")
