"""What a call's rooms play and capture: loops, the recording, key presses and prompts."""

import asyncio
import time
from collections.abc import Callable

from ledgerline.providers.voice import events
from ledgerline.providers.voice.audio import SAMPLE_RATE, Samples, decode_audio
from ledgerline.providers.voice.janus.detectors import KeyDetector, ReplyDetector
from ledgerline.providers.voice.janus.rooms import Rooms
from ledgerline.providers.voice.janus.sounds import Sounds
from ledgerline.providers.voice.janus.state import CallState, LegState, PromptState
from ledgerline.providers.voice.protocol import CallPlan, Prompt, RecordingMode, Room, Side

SEGMENT_SIZE_BYTES = 5 * SAMPLE_RATE * 2


class CallAudio:
    def __init__(
        self,
        call: CallState,
        rooms: Rooms,
        sounds: Sounds,
        report: Callable[[events.EngineEvent], None],
    ) -> None:
        self._call = call
        self._rooms = rooms
        self._sounds = sounds
        self._report = report
        self._tracks: dict[Side, bytearray] = {}
        self._last_sequence = 0
        # Both are set while the announcement plays.
        self._announcement_file_id: str | None = None
        self._announcement_listeners: list[LegState] = []
        self._key_detectors = {side: KeyDetector() for side in Side}
        # Set from the start of the first pending prompt until its reply ends.
        self._prompt_file_id: str | None = None
        self._reply_detector: ReplyDetector | None = None

    async def apply_plan(self, plan: CallPlan) -> None:
        has_early_media = any(
            leg.has_early_media and not leg.is_answered for leg in self._call.legs.values()
        )
        for room in self._call.rooms:
            is_looping = bool(self._list_listeners(room))
            if room is Room.CONVERSATION:
                is_looping &= plan.plays_ringback and not has_early_media
            await self._rooms.set_loop(room, self._sounds.loop_paths[room] if is_looping else None)
        if self._list_listeners(Room.SCREENING):
            await self._rooms.start_forwarding(Room.SCREENING, self._detect_key)
        else:
            await self._rooms.stop_forwarding(Room.SCREENING)
        await self._apply_recording_mode(plan.recording_mode)
        await self._play_next_prompt()

    async def add_prompt(self, prompt: Prompt) -> None:
        if prompt.id in self._call.accepted_prompt_ids:
            return
        await asyncio.to_thread(
            lambda: self._sounds.write_samples(str(prompt.id), decode_audio(prompt.audio))
        )
        self._call.accepted_prompt_ids.add(prompt.id)
        self._call.pending_prompts.append(PromptState.model_validate(prompt, from_attributes=True))

    def handle_file_end(self, file_id: str) -> None:
        if file_id == self._announcement_file_id:
            self._announcement_file_id, self._announcement_listeners = None, []
        if file_id != self._prompt_file_id or self._reply_detector:
            return
        prompt = self._call.pending_prompts[0]
        if prompt.captures_reply:
            self._reply_detector = ReplyDetector(
                prompt.end_silence_seconds, prompt.max_reply_seconds
            )
        else:
            self._finish_prompt()

    def stop_capturing(self) -> None:
        self._rooms.close_receivers()
        self._report_segment()

    def close(self) -> None:
        """Report what has been captured, including a reply that the hang-up cut short."""
        self.stop_capturing()
        while self._call.pending_prompts:
            self._finish_prompt()
        for prompt_id in self._call.accepted_prompt_ids:
            self._sounds.get_path(str(prompt_id)).unlink(missing_ok=True)

    def _list_listeners(self, room: Room) -> list[LegState]:
        return [leg for leg in self._call.legs.values() if leg.room is room and leg.is_listening]

    async def _apply_recording_mode(self, mode: RecordingMode) -> None:
        if mode is RecordingMode.OFF:
            await self._rooms.stop_forwarding(Room.CONVERSATION)
            self._report_segment()
            self._tracks.clear()
            for leg in self._call.legs.values():
                leg.has_heard_announcement = False
            return
        # The announcement comes first, so that nothing is recorded if it fails.
        if mode is RecordingMode.ANNOUNCED:
            await self._announce_recording()
        elif not self._call.accepted_prompt_ids:
            return
        if self._list_listeners(Room.CONVERSATION):
            await self._rooms.start_forwarding(Room.CONVERSATION, self._record_frame)

    async def _announce_recording(self) -> None:
        """Play the announcement from its start if a listener has not heard all of it."""
        for leg in self._announcement_listeners:
            if leg.room is not Room.CONVERSATION or not leg.is_listening:
                leg.has_heard_announcement = False
        listeners = self._list_listeners(Room.CONVERSATION)
        if all(leg.has_heard_announcement for leg in listeners):
            return
        if self._announcement_file_id:
            await self._rooms.stop_file(self._announcement_file_id)
        self._announcement_file_id = await self._rooms.play_file(self._sounds.announcement_path)
        self._announcement_listeners = listeners
        for leg in listeners:
            leg.has_heard_announcement = True

    async def _play_next_prompt(self) -> None:
        is_ready = self._prompt_file_id is None and self._list_listeners(Room.CONVERSATION)
        if is_ready and self._call.pending_prompts:
            path = self._sounds.get_path(str(self._call.pending_prompts[0].id))
            self._prompt_file_id = await self._rooms.play_file(path, group=Side.ADVISOR)

    def _finish_prompt(self) -> None:
        prompt = self._call.pending_prompts.pop(0)
        self._prompt_file_id = self._reply_detector = None
        self._report(events.PromptFinished(self._call.id, prompt.id))

    def _detect_key(self, side: Side, frame: Samples) -> None:
        if self._key_detectors[side].add_frame(frame) and self._call.plan:
            for leg in self._call.plan.legs:
                if (leg.room, leg.side) == (Room.SCREENING, side):
                    self._report(events.KeyPressed(self._call.id, leg.id))

    def _record_frame(self, side: Side, frame: Samples) -> None:
        if side is Side.REMOTE and self._reply_detector and self._reply_detector.add_frame(frame):
            self._finish_prompt()
        track = self._tracks.setdefault(side, bytearray())
        # The forwarders start one after the other. The tracks align from when both have begun.
        if len(self._tracks) == len(Side):
            track += frame.tobytes()
        if len(track) > SEGMENT_SIZE_BYTES:
            self._report_segment()

    def _report_segment(self) -> None:
        size_bytes = min(map(len, self._tracks.values()), default=0)
        if size_bytes == 0:
            return
        tracks = {side: bytes(track[:size_bytes]) for side, track in self._tracks.items()}
        for track in self._tracks.values():
            del track[:size_bytes]
        # Derived from the time, so that it keeps increasing across a restart.
        self._last_sequence = max(time.time_ns() // 1000, self._last_sequence + 1)
        self._report(events.AudioRecorded(self._call.id, self._last_sequence, tracks))
