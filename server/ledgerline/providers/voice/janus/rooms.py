"""A call's AudioBridge rooms: who is in them, what plays in them, and their forwarded audio."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Any
from uuid import uuid4

import numpy as np

from ledgerline.providers.voice.audio import SAMPLE_RATE, Samples
from ledgerline.providers.voice.janus.session import (
    AUDIOBRIDGE_PLUGIN,
    JanusError,
    JanusSession,
    Json,
    Message,
)
from ledgerline.providers.voice.janus.state import CallState, LegState
from ledgerline.providers.voice.protocol import LegKind, LegPlan, Room, Side

# Audio of this group is heard but is in neither track of the recording.
SYSTEM_GROUP = "system"
LOOP_FILE_ID = "loop"
ROOM_EXISTS_CODE = 486
RTP_HEADER_SIZE = 12
SSRC_BY_SIDE = {Side.ADVISOR: 1, Side.REMOTE: 2}
SIDE_BY_SSRC = {ssrc: side for side, ssrc in SSRC_BY_SIDE.items()}

FrameHandler = Callable[[Side, Samples], None]


def _build_mu_law_table() -> Samples:
    """ITU-T G.711: the sample of each µ-law byte."""
    codes = ~np.arange(256) & 0xFF
    magnitudes = ((((codes & 0x0F) << 3) + 0x84) << ((codes >> 4) & 7)) - 0x84
    return np.where(codes & 0x80, -magnitudes, magnitudes).astype(np.int16)


MU_LAW_SAMPLES = _build_mu_law_table()


class RtpReceiver(asyncio.DatagramProtocol):
    def __init__(self, on_frame: FrameHandler) -> None:
        self._on_frame = on_frame

    def datagram_received(self, data: bytes, addr: tuple[str | Any, int]) -> None:
        if side := SIDE_BY_SSRC.get(int.from_bytes(data[8:RTP_HEADER_SIZE])):
            self._on_frame(side, MU_LAW_SAMPLES[np.frombuffer(data[RTP_HEADER_SIZE:], np.uint8)])


class Rooms:
    def __init__(self, session: JanusSession, control_handle_id: int, call: CallState) -> None:
        self._session = session
        self._control_handle_id = control_handle_id
        self._call = call
        self._receivers: dict[Room, asyncio.DatagramTransport] = {}

    async def join(self, leg: LegState, plan: LegPlan, *, offer_sdp: str | None = None) -> str:
        """Join with a new handle. Return the answer to `offer_sdp`, or an offer if it is None."""
        await self.leave(leg)
        body = await self._describe_participant(plan) | {"request": "join"}
        if plan.kind is LegKind.PHONE:
            body |= {"codec": "pcmu", "generate_offer": offer_sdp is None}
        leg.bridge_handle_id = await self._session.attach(AUDIOBRIDGE_PLUGIN)
        reply = await self._session.send(leg.bridge_handle_id, body, offer=offer_sdp)
        leg.room, leg.is_muted = plan.room, plan.is_muted
        return reply.sdp or ""

    async def set_answer(self, leg: LegState, answer_sdp: str) -> None:
        if leg.bridge_handle_id:
            body = {"request": "configure"}
            await self._session.send(leg.bridge_handle_id, body, answer=answer_sdp)

    async def update(self, leg: LegState, plan: LegPlan) -> None:
        if leg.bridge_handle_id is None or (leg.room, leg.is_muted) == (plan.room, plan.is_muted):
            return
        if leg.room is plan.room:
            body = {"request": "configure", "muted": plan.is_muted}
        else:
            body = await self._describe_participant(plan) | {"request": "changeroom"}
        await self._session.send(leg.bridge_handle_id, body)
        leg.room, leg.is_muted = plan.room, plan.is_muted

    async def leave(self, leg: LegState) -> None:
        handle_id = leg.bridge_handle_id
        leg.bridge_handle_id, leg.room, leg.has_media = None, None, False
        if handle_id:
            await self._session.detach(handle_id)

    async def list_connected_leg_ids(self) -> set[str]:
        replies = [await self._send(room, "listparticipants") for room in self._call.rooms]
        participants = [each for reply in replies for each in reply.data["participants"]]
        return {participant["display"] for participant in participants if participant["setup"]}

    async def play_file(self, path: Path, *, group: str = SYSTEM_GROUP) -> str:
        """Play in the conversation. Return the file id that "announcement-stopped" will name."""
        file_id = uuid4().hex
        await self._send(
            Room.CONVERSATION, "play_file", group=group, file_id=file_id, filename=str(path)
        )
        return file_id

    async def stop_file(self, file_id: str) -> None:
        await self._send(Room.CONVERSATION, "stop_file", file_id=file_id)

    async def set_loop(self, room: Room, path: Path | None) -> None:
        if path and room not in self._call.looping_rooms:
            options = {"group": SYSTEM_GROUP, "filename": str(path), "loop": True}
            await self._send(room, "play_file", file_id=LOOP_FILE_ID, **options)
            self._call.looping_rooms.add(room)
        elif not path and room in self._call.looping_rooms:
            await self._send(room, "stop_file", file_id=LOOP_FILE_ID)
            self._call.looping_rooms.remove(room)

    async def start_forwarding(self, room: Room, on_frame: FrameHandler) -> None:
        """Call `on_frame` with each side's audio, silence included, every 20 ms."""
        if room in self._receivers:
            return
        transport, _ = await asyncio.get_running_loop().create_datagram_endpoint(
            lambda: RtpReceiver(on_frame), local_addr=("127.0.0.1", 0)
        )
        host, port = transport.get_extra_info("sockname")
        try:
            # A previous voice process may have left its forwarders.
            await self._remove_forwarders(room)
            for side, ssrc in SSRC_BY_SIDE.items():
                options = {"host": host, "port": port, "codec": "pcmu", "always_on": True}
                await self._send(room, "rtp_forward", group=side, ssrc=ssrc, **options)
        except BaseException:
            transport.close()
            raise
        self._receivers[room] = transport

    async def stop_forwarding(self, room: Room) -> None:
        if transport := self._receivers.pop(room, None):
            transport.close()
            await self._remove_forwarders(room)

    def close_receivers(self) -> None:
        while self._receivers:
            self._receivers.popitem()[1].close()

    async def destroy(self) -> None:
        for room in list(self._call.rooms):
            with suppress(JanusError):
                await self._send(room, "destroy")
            self._call.rooms.remove(room)

    async def _describe_participant(self, plan: LegPlan) -> Json:
        await self._create_room(plan.room)
        # Not "id": Janus can still hold the id of a handle that was detached a moment ago.
        return {
            "room": self._get_room_id(plan.room),
            "display": str(plan.id),
            "group": plan.side,
            "muted": plan.is_muted,
        }

    async def _create_room(self, room: Room) -> None:
        if room in self._call.rooms:
            return
        try:
            # Janus mixes G.711 legs correctly only in a room at their own rate.
            groups = [*Side, SYSTEM_GROUP]
            await self._send(room, "create", sampling_rate=SAMPLE_RATE, groups=groups)
        except JanusError as error:
            if error.code != ROOM_EXISTS_CODE:
                raise
        self._call.rooms.add(room)

    async def _remove_forwarders(self, room: Room) -> None:
        for forwarder in (await self._send(room, "listforwarders")).data["rtp_forwarders"]:
            await self._send(room, "stop_rtp_forward", stream_id=forwarder["stream_id"])

    async def _send(self, room: Room, request: str, **fields: object) -> Message:
        body = {"request": request, "room": self._get_room_id(room), **fields}
        return await self._session.send(self._control_handle_id, body)

    def _get_room_id(self, room: Room) -> str:
        return f"{self._call.id}-{room}"
