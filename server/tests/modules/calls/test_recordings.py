import numpy as np
import pytest
from sqlalchemy import select

from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordContent
from ledgerline.modules.calls import recordings
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.providers.voice import events
from ledgerline.providers.voice.audio import SAMPLE_RATE, decode_audio, encode_audio
from ledgerline.providers.voice.protocol import Side
from tests.support.accounts import get_json
from tests.support.calls import make_recorded_call, start_active_call


def fetch_recording(call):
    return get_json(call.owner.get(f"{call.path}/recording"))


def list_archived_recordings(runtime):
    statement = select(ArchiveRecord.content).filter_by(source_type="call_recording")
    with runtime.read() as transaction:
        return list(map(RecordContent.model_validate_json, transaction.session.scalars(statement)))


def report_one_second(runtime, call, sequence):
    tracks = dict.fromkeys(Side, np.zeros(SAMPLE_RATE, np.int16).tobytes())
    handle_event(runtime, events.AudioRecorded(call.id, sequence, tracks))


def hang_up_without_call_closed(runtime, advisor, segment_count):
    call = start_active_call(advisor)
    call.toggle("record")
    for sequence in range(segment_count):
        report_one_second(runtime, call, sequence)
    call.engine.set_reachable(False)
    call.post("hang-up")
    return call


def read_track_seconds(runtime, call):
    """Return the duration of each side's track, in whole seconds."""
    tracks = [decode_audio(recordings.read_track(runtime, call.id, side)) for side in Side]
    return [len(track) // SAMPLE_RATE for track in tracks]


def test_link_serves_audio_of_the_stated_duration(advisor, client, run_workers):
    call = make_recorded_call(advisor)
    run_workers()
    recording = fetch_recording(call)

    samples = decode_audio(client.get(recording["url"]).content)

    assert abs(len(samples) * 1000 / SAMPLE_RATE - recording["durationMs"]) < 200


def test_link_serves_a_byte_range(advisor, client, run_workers):
    call = make_recorded_call(advisor)
    run_workers()
    url = fetch_recording(call)["url"]

    response = client.get(url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, client.get(url).content[10:20])


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(359, 200), (361, 404)])
def test_link_expires_after_six_hours(
    advisor, client, clock, run_workers, age_minutes, expected_status
):
    call = make_recorded_call(advisor)
    run_workers()
    url = fetch_recording(call)["url"]

    clock.advance(minutes=age_minutes)

    assert client.get(url).status_code == expected_status


def test_link_stops_working_after_sign_out(advisor, client, run_workers):
    call = make_recorded_call(advisor)
    run_workers()
    url = fetch_recording(call)["url"]

    advisor.post("/auth/sign-out")

    assert client.get(url).status_code == 401


def test_each_side_has_its_own_track(advisor, runtime, run_workers):
    call = make_recorded_call(advisor, [(Side.REMOTE, "Only the client speaks")])
    run_workers()

    tracks = [decode_audio(recordings.read_track(runtime, call.id, side)) for side in Side]

    assert [bool(np.abs(track).max() > 500) for track in tracks] == [False, True]


def test_recording_is_archived_once_with_its_tracks(advisor, runtime, clock, run_workers):
    make_recorded_call(advisor)
    run_workers()
    clock.advance(minutes=20)
    run_workers()

    [content] = list_archived_recordings(runtime)
    file_names = [attachment.file_name for attachment in content.attachments]
    assert file_names == ["mixed.mp3", "advisor.mp3", "remote.mp3"]


def test_segments_are_stored_during_the_call_and_deleted_after_assembly(
    advisor, settings, run_workers
):
    call = make_recorded_call(advisor)
    segments_directory = settings.storage_directory / "calls" / str(call.id) / "segments"
    assert list(segments_directory.iterdir())

    run_workers()

    assert list(segments_directory.iterdir()) == []


def test_acknowledged_recording_has_its_archive_time(advisor, run_workers):
    call = make_recorded_call(advisor)

    run_workers()

    assert fetch_recording(call)["archivedAt"] is not None


def test_audio_captured_before_an_engine_failure_is_kept(advisor, clock, run_workers):
    call = start_active_call(advisor)
    call.toggle("record")
    call.speak(Side.REMOTE, "Hello")
    call.engine.set_reachable(False)

    for _ in range(2):
        clock.advance(minutes=15)
        run_workers()

    assert call.fetch()["recordingStatus"] == "ready"


@pytest.mark.parametrize("early_segment_count", [0, 1])
def test_audio_that_arrives_after_the_assembly_is_archived(
    advisor, runtime, clock, run_workers, early_segment_count
):
    call = hang_up_without_call_closed(runtime, advisor, early_segment_count)
    clock.advance(minutes=15)
    run_workers()

    report_one_second(runtime, call, early_segment_count)
    handle_event(runtime, events.CallClosed(call.id))
    run_workers()

    segment_count = early_segment_count + 1
    assert fetch_recording(call)["durationMs"] == segment_count * 1000
    assert len(list_archived_recordings(runtime)) == segment_count


def test_slow_assembly_does_not_overwrite_audio_that_arrived_during_it(
    advisor, runtime, clock, run_workers, monkeypatch
):
    call = hang_up_without_call_closed(runtime, advisor, segment_count=1)

    def finish_call_and_encode_audio(*arguments, **options):
        monkeypatch.setattr(recordings, "encode_audio", encode_audio)
        audio = encode_audio(*arguments, **options)
        report_one_second(runtime, call, 1)
        handle_event(runtime, events.CallClosed(call.id))
        run_workers()
        return audio

    monkeypatch.setattr(recordings, "encode_audio", finish_call_and_encode_audio)

    for _ in range(2):
        clock.advance(minutes=15)
        run_workers()

    assert read_track_seconds(runtime, call) == [2, 2]


def test_late_audio_does_not_replace_tracks_whose_segments_are_deleted(
    advisor, runtime, clock, run_workers
):
    call = hang_up_without_call_closed(runtime, advisor, segment_count=3)
    handle_event(runtime, events.CallClosed(call.id))
    run_workers()

    report_one_second(runtime, call, 3)
    clock.advance(minutes=15)
    run_workers()

    assert read_track_seconds(runtime, call) == [3, 3]


def test_transfer_target_cannot_play_the_owners_recording(advisor, teammate, run_workers):
    call = start_active_call(advisor)
    call.toggle("record")
    call.transfer(teammate, "cold")
    call.answer(teammate)
    call.hang_up_as_client()
    run_workers()

    assert teammate.get(f"{call.path}/recording").status_code == 404


def test_recording_url_leads_to_the_stored_recording(advisor, run_workers):
    call = make_recorded_call(advisor)

    run_workers()

    assert get_json(advisor.get(call.fetch()["recordingUrl"]))["durationMs"] > 0
