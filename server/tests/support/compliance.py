import csv
import io
import zipfile
from uuid import uuid4

from dev.background_work import run_background_work
from tests.support.accounts import get_json
from tests.support.messaging import receive_text, send_message, start_conversation


def list_flagged_messages(admin, status="open"):
    return admin.list_all("/admin/flagged-messages", status=status)


def send_flagged_message(author, admin, body="Returns are guaranteed", **fields):
    send_message(author, start_conversation(author), body, **fields)
    return next(item for item in list_flagged_messages(admin) if item["body"] == body)


def post_decision(admin, flagged, action="approved", note="", decision_id=None):
    request = {"id": decision_id or str(uuid4()), "action": action, "note": note}
    return admin.post(f"/admin/flagged-messages/{flagged['id']}/decisions", json=request)


def receive_wire_request(member, **options):
    """Return the newest open callback check."""
    receive_text(member, "Please wire $40,000 today", **options)
    return member.list_all("/callback-checks")[0]


def list_audit_descriptions(admin, category):
    return [
        item["description"] for item in admin.list_all("/admin/audit-entries", category=category)
    ]


def post_export(admin, **fields):
    request = {"id": str(uuid4()), "startDate": "2027-01-01", "endDate": "2027-12-31", **fields}
    return admin.post("/admin/exports", json=request)


def fetch_export(admin, export):
    return get_json(admin.get(f"/admin/exports/{export['id']}"))


def build_export(admin, **fields):
    export = get_json(post_export(admin, **fields))
    run_background_work(admin.runtime)
    return fetch_export(admin, export)


def create_export_url(admin, export):
    return get_json(admin.post(f"/admin/exports/{export['id']}/links"))["url"]


def download_export(admin, **fields):
    response = admin.client.get(create_export_url(admin, build_export(admin, **fields)))
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_table(zip_file, path="index.csv"):
    return list(csv.DictReader(io.StringIO(zip_file.read(path).decode("utf-8-sig"), newline="")))


def list_exported_texts(admin, **fields):
    return sorted(row["Text"] for row in read_table(download_export(admin, **fields)))
