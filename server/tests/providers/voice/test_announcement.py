import asyncio
from unittest.mock import create_autospec
from uuid import uuid4

import pytest

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.janus.call_audio import CallAudio
from ledgerline.providers.voice.janus.rooms import Rooms
from ledgerline.providers.voice.janus.sounds import Sounds, read_speech
from ledgerline.providers.voice.janus.state import CallState, LegState
from ledgerline.providers.voice.protocol import CallPlan, LegKind, Prompt, RecordingMode, Room

FILE_ID = "announcement"


@pytest.fixture
def rooms():
    rooms = create_autospec(Rooms, instance=True)
    rooms.play_file.return_value = FILE_ID
    return rooms


@pytest.fixture
def client_leg():
    return LegState(kind=LegKind.PHONE, room=Room.CONVERSATION, has_media=True, is_answered=True)


@pytest.fixture
def audio(rooms, client_leg, tmp_path):
    advisor_leg = LegState(kind=LegKind.APP, room=Room.CONVERSATION, has_media=True)
    call = CallState(id=uuid4(), legs={uuid4(): advisor_leg, uuid4(): client_leg})
    return CallAudio(call, rooms, Sounds(tmp_path), report=print)


def apply_recording_mode(audio, mode=RecordingMode.ANNOUNCED):
    plan = CallPlan(call_id=uuid4(), region="east", version=1, recording_mode=mode)
    asyncio.run(audio.apply_plan(plan))


def hold_and_resume(audio, leg):
    for room in (Room.HOLD, Room.CONVERSATION):
        leg.room = room
        apply_recording_mode(audio)


def test_repeated_plan_does_not_restart_the_announcement(audio, rooms):
    apply_recording_mode(audio)

    apply_recording_mode(audio)

    assert rooms.play_file.call_count == 1


def test_client_held_during_the_announcement_hears_it_again(audio, rooms, client_leg):
    apply_recording_mode(audio)

    hold_and_resume(audio, client_leg)

    assert rooms.play_file.call_count == 2


def test_client_held_after_the_announcement_does_not_hear_it_again(audio, rooms, client_leg):
    apply_recording_mode(audio)
    audio.handle_file_end(FILE_ID)

    hold_and_resume(audio, client_leg)

    assert rooms.play_file.call_count == 1


def test_restarted_recording_is_announced_again(audio, rooms):
    apply_recording_mode(audio)
    audio.handle_file_end(FILE_ID)
    apply_recording_mode(audio, RecordingMode.OFF)

    apply_recording_mode(audio)

    assert rooms.play_file.call_count == 2


def test_nothing_is_recorded_if_the_announcement_fails(audio, rooms):
    rooms.play_file.side_effect = ProviderError

    with pytest.raises(ProviderError):
        apply_recording_mode(audio)

    rooms.start_forwarding.assert_not_called()


def test_receptionist_records_nothing_before_its_greeting(audio, rooms):
    apply_recording_mode(audio, RecordingMode.RECEPTIONIST)

    rooms.start_forwarding.assert_not_called()


def test_receptionist_records_from_its_greeting_on(audio, rooms):
    greeting = Prompt(
        id=uuid4(),
        audio=read_speech("press-a-key"),
        captures_reply=True,
        end_silence_seconds=2,
        max_reply_seconds=60,
    )
    asyncio.run(audio.add_prompt(greeting))

    apply_recording_mode(audio, RecordingMode.RECEPTIONIST)

    rooms.start_forwarding.assert_called_once()
