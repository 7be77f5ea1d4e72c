from uuid import uuid4

from ledgerline.providers.mms.mm7 import Mm7Gateway, Mm7Settings
from ledgerline.providers.mms.protocol import OutboundMms
from ledgerline.providers.sms.protocol import OutboundText
from ledgerline.providers.submission import MessageFile
from tests.support.local_gateway import serve_gateway
from tests.support.mms_center import SETTINGS, MmsCenter


def test_encoded_line_break_in_a_file_name_leaves_the_file_intact():
    center = MmsCenter(api_client=None)
    text = OutboundText(uuid4(), "+12125550100", "+12125550134", "")
    file = MessageFile("=?utf-8?q?=0D=0A=0D=0A?=.jpg", "image/jpeg", b"photo")

    with serve_gateway(center.handle_request) as url:
        Mm7Gateway(Mm7Settings(url=url, **SETTINGS)).send_mms(OutboundMms(text, [], [file]))

    assert center.submissions[0].content_by_type["image/jpeg"] == b"photo"
