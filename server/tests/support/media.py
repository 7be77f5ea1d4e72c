from uuid import uuid4

from dev.sample_media import PDF
from tests.support.accounts import get_json


def post_upload(member, content=PDF, file_name="Statement.pdf", media_id=None):
    parameters = {"id": str(media_id or uuid4()), "fileName": file_name}
    return member.post("/media", params=parameters, content=content)


def upload_file(member, content=PDF, file_name="Statement.pdf"):
    """Return the MediaResponse of a new upload."""
    return get_json(post_upload(member, content, file_name))


def create_link(member, media):
    return get_json(member.post(f"/media/{media['id']}/links"))
