import pytest
from fastapi import WebSocketDisconnect

from tests.support.messaging import receive_text


def read_through(socket, is_last_frame):
    frames = [socket.receive_json()]
    while not is_last_frame(frames[-1]):
        frames.append(socket.receive_json())
    return frames


def is_new_message(frame):
    return frame["kind"] == "event" and frame["event"]["type"] == "message.new"


def read_next_body(socket):
    return read_through(socket, is_new_message)[-1]["event"]["message"]["body"]


def get_last_event_id(member):
    with member.connect_socket() as socket:
        return socket.receive_json()["id"]


def test_inbound_text_arrives_live(advisor):
    with advisor.connect_socket() as socket:
        socket.receive_json()

        receive_text(advisor, "Hello")

        assert read_next_body(socket) == "Hello"


def test_event_arrives_by_polling_when_its_signal_is_lost(advisor, runtime, monkeypatch):
    with advisor.connect_socket() as socket:
        socket.receive_json()
        monkeypatch.setattr(runtime.redis, "publish", lambda channel, message: None)

        receive_text(advisor, "Hello")

        assert read_next_body(socket) == "Hello"


def test_event_whose_signal_was_lost_precedes_the_next_one(advisor, runtime, monkeypatch):
    with advisor.connect_socket() as socket:
        socket.receive_json()
        with monkeypatch.context() as patch:
            patch.setattr(runtime.redis, "publish", lambda channel, message: None)
            receive_text(advisor, "First")

        receive_text(advisor, "Second")

        assert [read_next_body(socket), read_next_body(socket)] == ["First", "Second"]


def test_repeated_signal_delivers_its_event_once(advisor, runtime, monkeypatch):
    publish = runtime.redis.publish
    monkeypatch.setattr(
        runtime.redis, "publish", lambda *arguments: (publish(*arguments), publish(*arguments))
    )
    with advisor.connect_socket() as socket:
        socket.receive_json()

        receive_text(advisor, "First")
        receive_text(advisor, "Second")

        assert [read_next_body(socket), read_next_body(socket)] == ["First", "Second"]


def test_teammates_text_is_not_replayed(advisor, teammate):
    last_event_id = get_last_event_id(advisor)
    receive_text(teammate, "For Jordan")
    receive_text(advisor, "For Alex")

    with advisor.connect_socket(after=last_event_id) as socket:
        assert read_next_body(socket) == "For Alex"


def test_teammates_text_is_not_sent(advisor, teammate):
    with advisor.connect_socket() as socket:
        socket.receive_json()

        receive_text(teammate, "For Jordan")
        receive_text(advisor, "For Alex")

        assert read_next_body(socket) == "For Alex"


def test_missed_events_are_replayed_once_in_order(advisor):
    last_event_id = get_last_event_id(advisor)
    bodies = [str(index) for index in range(60)]
    for body in bodies:
        receive_text(advisor, body)

    with advisor.connect_socket(after=last_event_id) as socket:
        frames = read_through(socket, lambda frame: frame["kind"] == "ready")

    assert [
        frame["event"]["message"]["body"] for frame in frames if is_new_message(frame)
    ] == bodies


def test_client_is_reset_when_its_events_were_deleted(advisor, clock, run_workers):
    last_event_id = get_last_event_id(advisor)
    receive_text(advisor, "Hello")
    clock.advance(days=8)
    run_workers()

    with advisor.connect_socket(after=last_event_id) as socket:
        assert socket.receive_json()["kind"] == "reset"


def test_socket_without_a_token_is_closed(client):
    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 4401


def test_signing_out_closes_the_socket(advisor):
    with advisor.connect_socket() as socket:
        socket.receive_json()

        advisor.post("/auth/sign-out")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()
    assert disconnect.value.code == 4401
