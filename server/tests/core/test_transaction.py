from contextlib import suppress

import pytest
from sqlalchemy.exc import IntegrityError, PendingRollbackError

from ledgerline.core.events import EventCounter
from ledgerline.modules.accounts.models import Team


def test_error_rolls_back_flushed_changes(runtime, team):
    with suppress(LookupError), runtime.begin() as transaction:
        transaction.session.get_one(Team, team.id).name = "Renamed"
        transaction.session.flush()
        raise LookupError

    with runtime.read() as transaction:
        assert transaction.session.get_one(Team, team.id).name == team.name


def test_suppressed_flush_failure_fails_the_commit(runtime, team):
    duplicate = EventCounter(team_id=team.id)

    with (
        pytest.raises(PendingRollbackError),
        runtime.begin() as transaction,
        suppress(IntegrityError),
    ):
        transaction.insert(duplicate)


def test_failure_to_store_events_rolls_back_the_change(runtime, team, monkeypatch):
    def fail_to_append(*arguments):
        raise LookupError

    monkeypatch.setattr("ledgerline.core.transaction.append_events", fail_to_append)

    with suppress(LookupError), runtime.begin() as transaction:
        transaction.session.get_one(Team, team.id).name = "Renamed"
        transaction.pending_events[team.id] = []

    with runtime.read() as transaction:
        assert transaction.session.get_one(Team, team.id).name == team.name
