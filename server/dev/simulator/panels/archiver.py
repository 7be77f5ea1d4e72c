from http import HTTPStatus

from fastapi import APIRouter

from dev.fakes.archiver import ArchivedRecord, ArchiverBehavior, FakeArchiver
from dev.simulator.dependencies import CurrentStore

router = APIRouter(tags=["Archiver"])


@router.get("/archived-records")
def list_archived_records(store: CurrentStore) -> list[ArchivedRecord]:
    return FakeArchiver(store).list_records()


@router.put("/archiver", status_code=HTTPStatus.NO_CONTENT)
def set_archiver_behavior(store: CurrentStore, behavior: ArchiverBehavior) -> None:
    FakeArchiver(store).set_behavior(behavior)
