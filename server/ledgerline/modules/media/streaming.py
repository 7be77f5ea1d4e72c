"""Serves any stored file, with single byte ranges (RFC 9110, section 14)."""

import itertools
import re
from http import HTTPStatus
from urllib.parse import quote

import structlog
from fastapi.responses import Response, StreamingResponse

from ledgerline.core.errors import UnavailableError
from ledgerline.modules.media.inspection import IMAGE_FORMATS
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.storage.protocol import FileStorage

# Describes a file in a request or response, for openapi.json.
BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}
RANGE_PATTERN = re.compile(r"bytes=(\d{1,18})?-(\d{1,18})?", re.ASCII)
COMMON_HEADERS = {
    "Accept-Ranges": "bytes",
    "Cache-Control": "private, no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
# Allows only what a browser's own picture and player pages need.
INLINE_POLICY = "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'"
DOWNLOAD_POLICY = "default-src 'none'; sandbox allow-downloads"

logger = structlog.get_logger()


def stream_stored_file(
    storage: FileStorage,
    storage_key: str,
    *,
    size_bytes: int,
    content_type: str,
    file_name: str,
    range_header: str,
) -> Response:
    """Only pictures, audio and video open in a browser. Anything else is a download."""
    is_inline = content_type in IMAGE_FORMATS or content_type.startswith(("audio/", "video/"))
    disposition = "inline" if is_inline else "attachment"
    headers = COMMON_HEADERS | {
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}",
        "Content-Security-Policy": INLINE_POLICY if is_inline else DOWNLOAD_POLICY,
    }
    byte_range = _parse_range(range_header, size_bytes)
    start, end = byte_range or (0, size_bytes)
    if byte_range and start >= end:
        headers["Content-Range"] = f"bytes */{size_bytes}"
        return Response(status_code=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE, headers=headers)
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size_bytes}"
    chunks = storage.read_file(storage_key, start=start, end=end)
    try:
        # Read before the status is sent, so that an outage is an error and not a truncated file.
        first_chunk = next(chunks, b"")
    except ProviderError as error:
        raise create_storage_error(error) from error
    return StreamingResponse(
        itertools.chain([first_chunk], chunks),
        HTTPStatus.PARTIAL_CONTENT if byte_range else HTTPStatus.OK,
        headers | {"Content-Length": str(end - start)},
        content_type,
    )


def create_storage_error(error: ProviderError) -> UnavailableError:
    logger.error("storage_unavailable", error=str(error))
    message = "Files are unavailable right now. Try again in a moment."
    return UnavailableError("storage_unavailable", message)


def _parse_range(range_header: str, size_bytes: int) -> tuple[int, int] | None:
    """Return the start and exclusive end offsets, or None if the header is to be ignored."""
    match = RANGE_PATTERN.fullmatch(range_header)
    if match is None:
        return None
    first, last = match.groups()
    if first is None:
        return None if last is None else (max(size_bytes - int(last), 0), size_bytes)
    return int(first), (size_bytes if last is None else min(int(last) + 1, size_bytes))
