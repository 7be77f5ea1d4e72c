import tempfile
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import PlainTextResponse, Response

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.media import links, service, uploads
from ledgerline.modules.media.schemas import MediaLinkResponse, MediaResponse
from ledgerline.modules.media.streaming import (
    BINARY_CONTENT,
    create_storage_error,
    stream_stored_file,
)
from ledgerline.providers.errors import ProviderError

UPLOAD_LIMIT = RateLimit("media-uploads", max_count=200, window=timedelta(minutes=10))

router = APIRouter(tags=["media"])


@router.post("/media", openapi_extra={"requestBody": {"required": True, "content": BINARY_CONTENT}})
async def upload_media(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    request: Request,
    media_id: Annotated[UUID, Query(alias="id")],
    file_name: Annotated[str, Query(alias="fileName", min_length=1, max_length=1000)],
    content_length: Annotated[int, Header(include_in_schema=False)] = 0,
) -> MediaResponse:
    """The body is the file itself, so that it can be refused before all of it has arrived."""
    uploads.check_size(content_length)
    await run_in_threadpool(enforce_rate_limit, runtime, UPLOAD_LIMIT, str(actor.user_id))
    with tempfile.TemporaryFile() as file:
        try:
            await uploads.receive_upload(request.stream(), file, file_name)
            media = await run_in_threadpool(
                uploads.store_upload, runtime, actor.user_id, media_id, file, file_name
            )
        except ProviderError as error:
            raise create_storage_error(error) from error
    return MediaResponse.model_validate(media)


@router.get("/media/{media_id}")
def get_media(runtime: CurrentRuntime, actor: CurrentActor, media_id: UUID) -> MediaResponse:
    with runtime.read() as transaction:
        media = service.get_readable_media(transaction, actor, media_id)
    return MediaResponse.model_validate(media)


@router.post("/media/{media_id}/links")
def create_media_link(
    runtime: CurrentRuntime, actor: CurrentActor, media_id: UUID
) -> MediaLinkResponse:
    with runtime.begin() as transaction:
        return links.create_session_link(transaction, actor, media_id)


@router.get("/files/{token}", response_class=Response, responses={200: {"content": BINARY_CONTENT}})
def download_linked_file(
    runtime: CurrentRuntime,
    token: str,
    thumbnail: bool = False,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    with runtime.read() as transaction:
        media = links.find_linked_media(transaction, token)
    if media is None:
        # Plain text, because a client reads it in a browser.
        message = "This link has expired. Ask the sender to share the file again."
        return PlainTextResponse(message, HTTPStatus.NOT_FOUND)
    if thumbnail and media.thumbnail_size_bytes:
        return stream_stored_file(
            runtime.providers.storage,
            media.thumbnail_key,
            size_bytes=media.thumbnail_size_bytes,
            content_type="image/webp",
            file_name="thumbnail.webp",
            range_header=range_header,
        )
    return stream_stored_file(
        runtime.providers.storage,
        media.storage_key,
        size_bytes=media.size_bytes,
        content_type=media.content_type,
        file_name=media.file_name,
        range_header=range_header,
    )
