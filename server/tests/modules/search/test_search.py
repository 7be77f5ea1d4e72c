import pytest

from ledgerline.modules.calls.models import CallParticipant
from ledgerline.modules.messaging.models import Conversation
from tests.support.messaging import receive_text
from tests.support.summaries import make_summarized_call


def find_bodies(member, search, **parameters):
    matches = member.list_all("/search/messages", search=search, **parameters)
    return [match["body"] for match in matches]


def find_lines(member, search):
    matches = member.list_all("/search/transcripts", search=search)
    return [(match["lineIndex"], match["text"]) for match in matches]


@pytest.mark.parametrize(
    ("search", "matching_body", "other_body"),
    [
        ("100%", "I am 100% sure", "1000 shares"),
        ("a_b", "plan a_b", "plan axb"),
        ("will", "My will is signed", "My trust is signed"),
        ("@", "me@example.com", "no address"),
        ("jose", "JOSÉ called", "Josh called"),
    ],
)
def test_messages_match_literally(advisor, search, matching_body, other_body):
    receive_text(advisor, matching_body)
    receive_text(advisor, other_body)

    assert find_bodies(advisor, search) == [matching_body]


def test_messages_page_newest_first(advisor, clock):
    for index in range(3):
        receive_text(advisor, f"Roth {index}")
        clock.advance(minutes=1)

    assert find_bodies(advisor, "roth", limit=2) == ["Roth 2", "Roth 1", "Roth 0"]


def test_admin_does_not_find_a_members_messages(advisor, admin):
    receive_text(advisor, "Roth conversion")

    assert find_bodies(admin, "roth") == []


def test_deleted_conversation_is_not_searched(advisor, runtime):
    receive_text(advisor, "Roth conversion")
    with runtime.begin() as transaction:
        transaction.session.query(Conversation).update({"deleted_at": transaction.now})

    assert find_bodies(advisor, "roth") == []


def test_transcript_match_names_its_line(advisor):
    make_summarized_call(advisor)

    assert find_lines(advisor, "FRIDAY") == [(1, "I will send a conversion estimate by Friday.")]


def test_call_with_several_matching_lines_is_listed_once(advisor):
    make_summarized_call(advisor)

    assert [line_index for line_index, _ in find_lines(advisor, " a ")] == [0]


def test_transcripts_match_literally(advisor):
    make_summarized_call(advisor)

    assert find_lines(advisor, "%") == []


def test_admin_does_not_find_a_members_transcripts(advisor, admin):
    make_summarized_call(advisor)

    assert find_lines(admin, "Friday") == []


@pytest.mark.parametrize(("has_recorded", "expected_count"), [(False, 0), (True, 1)])
def test_other_participant_finds_a_transcript_only_after_recording(
    advisor, teammate, runtime, has_recorded, expected_count
):
    call = make_summarized_call(advisor)
    with runtime.begin() as transaction:
        transaction.insert(
            CallParticipant(
                call_id=call.id,
                user_id=teammate.user.id,
                started_at=transaction.now,
                has_recorded=has_recorded,
            )
        )

    assert len(find_lines(teammate, "Friday")) == expected_count
