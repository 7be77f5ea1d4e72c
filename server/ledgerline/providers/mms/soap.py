"""MM7 envelopes (3GPP TS 23.140, release 6): SOAP 1.1 with MIME attachments."""

from dataclasses import dataclass
from email import policy
from email.headerregistry import BaseHeader, HeaderRegistry
from email.message import Message
from email.parser import BytesParser
from xml.etree.ElementTree import Element, ParseError, SubElement, tostring

from defusedxml.ElementTree import fromstring

SOAP_NAMESPACE = "http://schemas.xmlsoap.org/soap/envelope/"
MM7_NAMESPACE = "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-6-MM7-1-4"
MM7_VERSION = "6.8.0"
SUCCESS_STATUS_CODE = "1000"
MAX_PART_COUNT = 100
# The time to parse a header grows with the square of its length.
MAX_HEADER_LENGTH = 2000


class Mm7FormatError(ValueError):
    pass


@dataclass(frozen=True)
class MimePart:
    content_id: str
    content_type: str
    charset: str
    file_name: str
    content: bytes


class _LimitedHeaderRegistry(HeaderRegistry):
    def __call__(self, name: str, value: str) -> BaseHeader:
        if len(value) > MAX_HEADER_LENGTH:
            raise Mm7FormatError(f"a header exceeds MAX_HEADER_LENGTH={MAX_HEADER_LENGTH}")
        return super().__call__(name, value)


_MIME_POLICY = policy.HTTP.clone(header_factory=_LimitedHeaderRegistry())


@dataclass(frozen=True)
class Envelope:
    """Elements are found in any namespace, because each MM7 release has its own."""

    transaction_id: str
    # The child of the SOAP body, such as DeliverReq.
    operation: Element
    # The leaves of the MIME tree, without the envelope itself.
    parts: list[MimePart]

    @property
    def operation_name(self) -> str:
        return self.operation.tag.rpartition("}")[2]

    def get_text(self, path: str) -> str:
        """Return the text at the slash-separated `path` below the operation, or ""."""
        qualified_path = ".//" + "/".join(f"{{*}}{name}" for name in path.split("/"))
        return self.operation.findtext(qualified_path, "").strip()


def parse_envelope(content_type: str, body: bytes) -> Envelope:
    try:
        start_id, parts = _parse_mime(content_type, body)
    except Mm7FormatError:
        raise
    # On malformed input `email` raises IndexError, RecursionError and other undocumented types.
    except Exception as error:
        raise Mm7FormatError(f"body is not valid MIME: {type(error).__name__}") from None
    root_part = next((part for part in parts if start_id and part.content_id == start_id), parts[0])
    try:
        root = fromstring(root_part.content, forbid_dtd=True)
    # LookupError is for an unknown encoding in the XML declaration.
    except (ParseError, ValueError, LookupError) as error:
        raise Mm7FormatError(f"envelope is not valid XML: {error}") from None
    operation = root.find("{*}Body/*")
    if operation is None:
        raise Mm7FormatError("envelope has no SOAP body")
    transaction_id = root.findtext("{*}Header/{*}TransactionID", "").strip()
    return Envelope(transaction_id, operation, [part for part in parts if part is not root_part])


def _parse_mime(content_type: str, body: bytes) -> tuple[str, list[MimePart]]:
    """Return the Content-ID of the envelope, if it is declared, and the leaves of the MIME tree."""
    header = f"Content-Type: {content_type}\r\n\r\n".encode()
    message = BytesParser(policy=_MIME_POLICY).parsebytes(header + body)
    leaves = [part for part in message.walk() if not part.is_multipart()]
    if not 0 < len(leaves) <= MAX_PART_COUNT:
        raise Mm7FormatError(f"part_count={len(leaves)} is not between 1 and {MAX_PART_COUNT}")
    return str(message.get_param("start", "")).strip("<>"), [_read_part(leaf) for leaf in leaves]


def _read_part(part: Message) -> MimePart:
    content = part.get_payload(decode=True)
    return MimePart(
        content_id=part.get("Content-ID", "").strip("<>"),
        content_type=part.get_content_type(),
        charset=part.get_content_charset("utf-8"),
        file_name=str(part.get_filename() or part.get("Content-Location", "")),
        content=content if isinstance(content, bytes) else b"",
    )


def create_operation(name: str) -> Element:
    operation = Element(name, xmlns=MM7_NAMESPACE)
    add_element(operation, "MM7Version", MM7_VERSION)
    return operation


def add_element(parent: Element, name: str, text: str | None = None, **attributes: str) -> Element:
    element = SubElement(parent, name, attributes)
    element.text = text
    return element


def serialize_envelope(transaction_id: str, operation: Element) -> bytes:
    root = Element("env:Envelope", {"xmlns:env": SOAP_NAMESPACE})
    attributes = {"xmlns": MM7_NAMESPACE, "env:mustUnderstand": "1"}
    add_element(add_element(root, "env:Header"), "TransactionID", transaction_id, **attributes)
    add_element(root, "env:Body").append(operation)
    content: bytes = tostring(root, encoding="utf-8", xml_declaration=True)
    return content


def serialize_success_response(request: Envelope) -> bytes:
    operation = create_operation(request.operation_name.removesuffix("Req") + "Rsp")
    _add_status(operation, SUCCESS_STATUS_CODE, "Success")
    return serialize_envelope(request.transaction_id, operation)


def serialize_fault(transaction_id: str, status_code: str, status_text: str) -> bytes:
    fault = Element("env:Fault")
    add_element(fault, "faultcode", "env:Client")
    add_element(fault, "faultstring", status_text)
    operation = create_operation("VASPErrorRsp")
    _add_status(operation, status_code, status_text)
    add_element(fault, "detail").append(operation)
    return serialize_envelope(transaction_id, fault)


def _add_status(operation: Element, status_code: str, status_text: str) -> None:
    status = add_element(operation, "Status")
    add_element(status, "StatusCode", status_code)
    add_element(status, "StatusText", status_text)
