"""The production entry point, with this project's MMS center and Mailpit."""

from uuid import uuid4

import httpx

from dev.sample_media import create_photo
from tests.integration.support.processes import wait_until
from tests.integration.support.production import BUSINESS_NUMBER, JOURNAL_ADDRESS
from tests.support.local_gateway import serve_gateway
from tests.support.messaging import CLIENT_PHONE, OTHER_CLIENT_PHONE
from tests.support.mms_center import SETTINGS, MmsCenter


def test_group_exchanges_photos_and_both_are_archived(deployment, mailpit):
    photo = create_photo()
    center = MmsCenter(httpx.Client(base_url=deployment.url, timeout=30))
    center.before_response = lambda submission: center.report(submission, "Retrieved")
    with serve_gateway(center.handle_request) as url:
        settings = SETTINGS | {"url": url}
        deployment.environment |= {f"MM7_{name.upper()}": text for name, text in settings.items()}
        deployment.start()
        api = deployment.sign_in()
        deployment.connect_archiver(api)
        group_id, media_id = str(uuid4()), str(uuid4())
        messages_path = f"/conversations/{group_id}/messages"

        def list_archived_statuses():
            messages = api.get(messages_path).json()["items"]
            return [message["status"] for message in messages if message["archivedAt"]]

        phones = [CLIENT_PHONE, OTHER_CLIENT_PHONE]
        api.post("/conversations", json={"id": group_id, "phones": phones})
        api.post("/media", params={"id": media_id, "fileName": "Condo.jpg"}, content=photo)
        api.post(messages_path, json={"id": str(uuid4()), "body": "", "mediaIds": [media_id]})
        wait_until(lambda: list_archived_statuses() == ["delivered"])
        center.deliver(CLIENT_PHONE, [BUSINESS_NUMBER, OTHER_CLIENT_PHONE], photo=photo)
        wait_until(lambda: list_archived_statuses() == ["received", "delivered"])

    emails = mailpit.list_emails(JOURNAL_ADDRESS)
    assert [item.content_by_type["image/jpeg"] for item in center.submissions] == [photo, photo]
    assert [next(email.iter_attachments()).get_content() for email in emails] == [photo, photo]
