"""Searches every table, every fake provider, the files and the logs for a draft's text."""

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from ledgerline.core.database import Base
from tests.access.routes import read_every_list
from tests.support.accounts import get_json
from tests.support.notifications import list_alerts, register_push_token
from tests.support.summaries import (
    approve_summary,
    connect_crm,
    edit_summary,
    fetch_summary,
    make_summarized_call,
    post_summary_action,
)

# The model's own wording and an edit. Neither occurs in the transcript, which is archived.
GENERATED_TEXT = "plans to retire"
EDITED_TEXT = "confidential remark"


@pytest.fixture
def logs():
    with capture_logs() as logs:
        yield logs


@pytest.fixture
def call(advisor, admin, clock, run_workers, logs):
    connect_crm(admin)
    register_push_token(advisor)
    get_json(
        advisor.put(
            "/me/notification-preferences", json={"mutedKinds": [], "showsMessageText": True}
        )
    )
    call = make_summarized_call(advisor)
    get_json(edit_summary(call, f"{fetch_summary(call)['body']} {EDITED_TEXT}"))
    clock.advance(minutes=30)
    run_workers()
    return call


@pytest.fixture
def find_draft_text(runtime, settings, logs):
    """Returns a function that names each location that holds the text."""

    def find_locations():
        contents = {"logs": str(logs)}
        with runtime.engine.connect() as connection:
            for table in Base.metadata.tables.values():
                contents[table.name] = str(
                    [tuple(row) for row in connection.execute(select(table))]
                )
        for key in runtime.redis.scan_iter(f"{settings.redis_namespace}:fake:*"):
            is_list = runtime.redis.type(key) == b"list"
            value = runtime.redis.lrange(key, 0, -1) if is_list else runtime.redis.get(key)
            contents[key.decode().rpartition(":fake:")[2]] = str(value)
        for path in settings.storage_directory.rglob("*.*"):
            contents[path.name] = path.read_bytes().decode("latin-1")
        return {
            location
            for location, content in contents.items()
            if GENERATED_TEXT in content or EDITED_TEXT in content
        }

    return find_locations


def test_draft_text_exists_only_in_its_own_row(call, find_draft_text):
    assert find_draft_text() == {"call_summaries"}


def test_approved_text_reaches_its_destinations(call, find_draft_text, run_workers):
    """Shows that `find_draft_text` would notice a copy."""
    approve_summary(call, "crm")
    run_workers()

    assert find_draft_text() >= {"archive_records", "archived-records", "crm-notes"}


def test_notification_announces_the_draft_without_its_text(call, runtime):
    assert [alert.body for alert in list_alerts(runtime)] == ["Call summary ready to review"]


def test_admin_cannot_read_the_draft(call, admin):
    visible_text = read_every_list(admin) + admin.get(f"{call.path}/summary").text

    assert EDITED_TEXT not in visible_text


def test_draft_is_excluded_from_http_caches(call, advisor):
    assert advisor.get(f"{call.path}/summary").headers["Cache-Control"] == "no-store"


def test_draft_text_is_gone_after_discard(call, find_draft_text, run_workers):
    get_json(post_summary_action(call, "discard"))
    run_workers()

    assert find_draft_text() == set()


def test_discard_leaves_one_audit_note(call, archiver, run_workers):
    post_summary_action(call, "discard")
    post_summary_action(call, "discard")
    run_workers()

    [record] = [each for each in archiver.list_records() if each.record_type == "summary_discarded"]
    assert record.body.strip() == "Alex Morgan discarded the draft at 2027-01-13 15:30:00 UTC."
