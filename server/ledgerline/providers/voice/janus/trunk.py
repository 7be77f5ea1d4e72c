"""The SIP trunk, through Janus's SIP plugin.

A phone leg is a SIP handle and an AudioBridge handle, joined by passing SDP between them.
"""

import asyncio
import re
from urllib.parse import unquote

import structlog

from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.janus.session import SIP_PLUGIN, JanusSession, Json
from ledgerline.providers.voice.janus.settings import SipSettings
from ledgerline.providers.voice.janus.state import LegState, SessionState, StateStore
from ledgerline.providers.voice.protocol import Dial

REGISTRATION_RETRY_SECONDS = 15
REGISTRATION_TTL_SECONDS = 300
REJECTION_STATUS = 486
END_REASON_BY_STATUS = {
    408: EndReason.NO_ANSWER,
    480: EndReason.NO_ANSWER,
    486: EndReason.BUSY,
    487: EndReason.NO_ANSWER,
    600: EndReason.BUSY,
    603: EndReason.DECLINED,
}

logger = structlog.get_logger()


def get_uri_user(uri: str) -> str:
    """Return the number in a sip:, sips: or tel: URI."""
    return unquote(re.split("[@;]", uri.partition(":")[2])[0])


def get_end_reason(leg: LegState, status: int) -> EndReason:
    if leg.is_answered or leg.is_inbound:
        return EndReason.HUNG_UP
    return END_REASON_BY_STATUS.get(status, EndReason.FAILED)


def fix_pcmu_payload_type(offer_sdp: str) -> str:
    """Janus 1.1.2 offers PCMU under a dynamic payload type but sends it as 0, which is silence."""
    match = re.search(r"a=rtpmap:(\d+) PCMU/", offer_sdp)
    if match is None:
        return offer_sdp
    payload_type = match[1]
    offer_sdp = re.sub(rf"a=rtcp-fb:{payload_type} .*\n", "", offer_sdp)
    return re.sub(rf"(SAVPF |a=rtpmap:){payload_type}\b", r"\g<1>0", offer_sdp)


class Trunk:
    def __init__(
        self, settings: SipSettings, session: JanusSession, state: SessionState, store: StateStore
    ) -> None:
        self._settings = settings
        self._session = session
        self._state = state
        self._store = store
        self._credentials = {
            "authuser": settings.username,
            "secret": settings.password.get_secret_value(),
        }
        self._helper_lock = asyncio.Lock()

    async def register(self) -> None:
        is_refresh = bool(self._state.trunk_handle_ids)
        if not is_refresh:
            self._add_handle(await self._session.attach(SIP_PLUGIN))
        body = {
            "request": "register",
            "username": self._build_uri(self._settings.username),
            "proxy": f"sip:{self._settings.domain}",
            "register_ttl": REGISTRATION_TTL_SECONDS,
            "refresh": is_refresh,
        }
        await self._session.send(self._state.trunk_handle_ids[0], body | self._credentials)

    async def handle_registration_event(self, result: Json) -> None:
        if result["event"] == "registered":
            await self._add_helpers(result["master_id"])
            logger.info("trunk_registered", line_count=len(self._state.trunk_handle_ids))
        else:
            logger.error("trunk_registration_failed", status=result.get("code"))
            await asyncio.sleep(REGISTRATION_RETRY_SECONDS)
            await self.register()

    async def dial(self, leg: LegState, dial: Dial, offer_sdp: str) -> None:
        # A guest handle per call, because the handle's identity is the caller id.
        leg.sip_handle_id = await self._session.attach(SIP_PLUGIN)
        caller_uri = self._build_uri(dial.caller_number)
        registration = {"request": "register", "type": "guest", "username": caller_uri}
        await self._session.send(leg.sip_handle_id, registration)
        body = {
            "request": "call",
            "uri": self._build_uri(dial.callee_number),
            "headers": {"P-Asserted-Identity": f"<{caller_uri}>"},
        }
        await self._session.send(
            leg.sip_handle_id, body | self._credentials, offer=fix_pcmu_payload_type(offer_sdp)
        )

    async def accept(self, leg: LegState, answer_sdp: str) -> None:
        if leg.sip_handle_id:
            await self._session.send(leg.sip_handle_id, {"request": "accept"}, answer=answer_sdp)

    async def hang_up(self, leg: LegState) -> None:
        handle_id, leg.sip_handle_id = leg.sip_handle_id, None
        if handle_id is None:
            return
        if not leg.is_inbound:
            # Detaching sends BYE or CANCEL.
            await self._session.detach(handle_id)
        elif leg.is_answered:
            await self._session.notify(handle_id, {"request": "hangup"})
        else:
            await self._session.notify(handle_id, {"request": "decline", "code": REJECTION_STATUS})

    async def _add_helpers(self, master_id: int) -> None:
        async with self._helper_lock:
            while len(self._state.trunk_handle_ids) < self._settings.max_inbound_calls:
                handle_id = await self._session.attach(SIP_PLUGIN)
                body = {
                    "request": "register",
                    "type": "helper",
                    "username": self._build_uri(self._settings.username),
                    "master_id": master_id,
                }
                await self._session.send(handle_id, body)
                self._add_handle(handle_id)

    def _add_handle(self, handle_id: int) -> None:
        self._state.trunk_handle_ids.append(handle_id)
        self._store.save_session(self._state)

    def _build_uri(self, user: str) -> str:
        return f"sip:{user}@{self._settings.domain}"
