"""A carrier's side of MM7. It shares no code with the adapter."""

import email
import email.policy
from dataclasses import dataclass
from uuid import uuid4
from xml.etree import ElementTree

CALLBACK_PASSWORD = "mm7-callback-password-of-32-chars"
NAMESPACE = "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-6-MM7-1-4"
SETTINGS = {
    "username": "ledgerline",
    "password": "secret",
    "vasp_id": "harbor",
    "vas_id": "texting",
    "callback_password": CALLBACK_PASSWORD,
}


def build_envelope(operation_name, content):
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" xmlns="{NAMESPACE}">
  <s:Header><TransactionID s:mustUnderstand="1">t-1</TransactionID></s:Header>
  <s:Body><{operation_name}><MM7Version>6.8.0</MM7Version>{content}</{operation_name}></s:Body>
</s:Envelope>"""


@dataclass
class Submission:
    message_id: str
    recipient: str
    displayed_recipients: list[str]
    content_by_type: dict[str, bytes]


def parse_submission(request):
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    message = email.message_from_bytes(header + request.body, policy=email.policy.HTTP)
    parts_by_id = {part["Content-ID"]: part for part in message.iter_parts()}
    envelope = ElementTree.fromstring(parts_by_id[message.get_param("start")].get_content())
    operation = envelope.find(f"*/{{{NAMESPACE}}}SubmitReq")
    content_id = operation.find("Content", {"": NAMESPACE}).get("href").removeprefix("cid:")
    numbers = operation.findall("Recipients/To/Number", {"": NAMESPACE})
    [recipient] = [number.text for number in numbers if not number.get("displayOnly")]
    return Submission(
        message_id=uuid4().hex,
        recipient=recipient,
        displayed_recipients=[number.text for number in numbers if number.get("displayOnly")],
        content_by_type={
            part.get_content_type(): part.get_payload(decode=True)
            for part in parts_by_id[f"<{content_id}>"].iter_parts()
        },
    )


class MmsCenter:
    def __init__(self, api_client):
        self.api_client = api_client
        self.submissions = []
        self.status_codes_by_recipient = {}
        # Takes the submission. Returning True hangs up without a response.
        self.before_response = lambda submission: False

    def handle_request(self, request):
        if request.headers["Authorization"] != "Basic bGVkZ2VybGluZTpzZWNyZXQ=":
            return 401, ""
        submission = parse_submission(request)
        if status_code := self.status_codes_by_recipient.get(submission.recipient):
            status = f"<Status><StatusCode>{status_code}</StatusCode></Status>"
            return 500, build_envelope("RSErrorRsp", status)
        self.submissions.append(submission)
        if self.before_response(submission) is True:
            return None
        status = "<Status><StatusCode>1000</StatusCode></Status>"
        message_id = f"<MessageID>{submission.message_id}</MessageID>"
        return 200, build_envelope("SubmitRsp", status + message_id)

    def post(self, content, content_type="text/xml", password=CALLBACK_PASSWORD):
        headers = {"Content-Type": content_type}
        return self.api_client.post(
            "/webhooks/mm7", content=content, headers=headers, auth=("mm7", password)
        )

    def report(self, submission, status):
        content = f"<MessageID>{submission.message_id}</MessageID><MMStatus>{status}</MMStatus>"
        return self.post(build_envelope("DeliveryReportReq", content))

    def deliver(self, sender, recipients, text="", *, photo=None, linked_id=None, subject=""):
        numbers = "".join(f"<Number>{phone[1:]}</Number>" for phone in recipients)
        envelope = build_envelope(
            "DeliverReq",
            f"<LinkedID>{linked_id or uuid4()}</LinkedID>"
            f"<Sender><Number>{sender[1:]}/TYPE=PLMN</Number></Sender>"
            f"<Recipients><To>{numbers}</To></Recipients>"
            f'<Subject>{subject}</Subject><Content href="cid:mms"/>',
        )
        parts = [b"Content-Type: application/smil\r\n\r\n<smil/>"]
        if text:
            parts.append(b"Content-Type: text/plain; charset=utf-8\r\n\r\n" + text.encode())
        if photo:
            headers = b"Content-Type: image/jpeg\r\nContent-Location: IMG_1.jpg\r\n"
            parts.append(headers + b"Content-Transfer-Encoding: binary\r\n\r\n" + photo)
        content_headers = b"Content-Type: multipart/related; boundary=inner\r\nContent-ID: <mms>"
        body = join_parts(
            b"outer",
            [
                b"Content-Type: text/xml\r\nContent-ID: <soap>\r\n\r\n" + envelope.encode(),
                content_headers + b"\r\n\r\n" + join_parts(b"inner", parts),
            ],
        )
        return self.post(body, 'multipart/related; boundary=outer; type="text/xml"; start="<soap>"')


def join_parts(boundary, parts):
    delimiter = b"--" + boundary
    return b"".join(delimiter + b"\r\n" + part + b"\r\n" for part in parts) + delimiter + b"--"
