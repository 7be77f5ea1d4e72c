"""Receives and stores files. These functions call storage, so they run outside a transaction."""

import hashlib
import io
import unicodedata
from collections.abc import AsyncIterator
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from ledgerline.core.errors import IdReusedError, InvalidInputError
from ledgerline.core.runtime import Runtime
from ledgerline.modules.media import inspection
from ledgerline.modules.media.inspection import FileProperties
from ledgerline.modules.media.models import Media, MediaKind

MAX_SIZE_BYTES = 25_000_000
MAX_FILE_NAME_LENGTH = 200


def check_size(size_bytes: int) -> None:
    if size_bytes > MAX_SIZE_BYTES:
        message = f"Files can be up to {MAX_SIZE_BYTES // 1_000_000} MB."
        raise InvalidInputError("file_too_large", message)


async def receive_upload(chunks: AsyncIterator[bytes], file: BinaryIO, file_name: str) -> None:
    """Copy `chunks` to `file`, and stop reading once the size or the type is refused."""
    signature = b""
    async for chunk in chunks:
        check_size(file.tell() + len(chunk))
        file.write(chunk)
        if chunk and len(signature) < inspection.SIGNATURE_SIZE_BYTES:
            signature += chunk[: inspection.SIGNATURE_SIZE_BYTES]
            inspection.detect_content_type(signature, file_name)


def store_upload(
    runtime: Runtime, uploader_id: UUID | None, media_id: UUID, file: BinaryIO, file_name: str
) -> Media:
    """Store `file` as unattached media. A repeat with the same content returns the first row."""
    properties = inspection.inspect_file(file, file_name)
    return _store_file(runtime, uploader_id, media_id, file, file_name, properties)


def store_inbound_media(runtime: Runtime, content: bytes, file_name: str) -> Media:
    """Store a provider's file, for `attach_media` with `uploader_id=None`.

    It must be archived whatever it is, so what an upload would be refused for becomes a download.
    """
    file = io.BytesIO(content)
    try:
        properties = inspection.inspect_file(file, file_name)
    except InvalidInputError:
        properties = FileProperties(MediaKind.FILE, inspection.UNKNOWN_CONTENT_TYPE)
    return _store_file(runtime, None, uuid4(), file, file_name, properties)


def delete_stored_files(runtime: Runtime, media: Media) -> None:
    runtime.providers.storage.delete_file(media.storage_key)
    runtime.providers.storage.delete_file(media.thumbnail_key)


def _store_file(
    runtime: Runtime,
    uploader_id: UUID | None,
    media_id: UUID,
    file: BinaryIO,
    file_name: str,
    properties: FileProperties,
) -> Media:
    file.seek(0)
    content = file.read()
    media = Media(
        id=media_id,
        uploader_id=uploader_id,
        kind=properties.kind,
        file_name=_sanitize_file_name(file_name),
        content_type=properties.content_type,
        size_bytes=len(content),
        # Includes the uploader and the content, so that a reused id cannot replace a file.
        storage_key=(
            f"media/{uploader_id or 'inbound'}/{media_id}-{hashlib.sha256(content).hexdigest()}"
        ),
        width=properties.width,
        height=properties.height,
        duration_ms=properties.duration_ms,
        waveform=properties.waveform,
        thumbnail_size_bytes=len(properties.thumbnail) if properties.thumbnail else None,
        created_at=runtime.clock.get_time(),
    )
    runtime.providers.storage.write_file(media.storage_key, io.BytesIO(content))
    if properties.thumbnail:
        runtime.providers.storage.write_file(media.thumbnail_key, io.BytesIO(properties.thumbnail))
    try:
        with runtime.begin() as transaction:
            return transaction.insert(media)
    except IntegrityError:
        with runtime.begin() as transaction:
            first_media = transaction.session.get_one(Media, media_id)
    if first_media.storage_key != media.storage_key:
        delete_stored_files(runtime, media)
        raise IdReusedError
    return first_media


def _sanitize_file_name(file_name: str) -> str:
    """Drop directories, and control characters, which can disguise an extension."""
    base_name = file_name.replace("\\", "/").rpartition("/")[2]
    visible_name = "".join(
        character for character in base_name if not unicodedata.category(character).startswith("C")
    )
    return visible_name[-MAX_FILE_NAME_LENGTH:].strip(". ") or "Attachment"
