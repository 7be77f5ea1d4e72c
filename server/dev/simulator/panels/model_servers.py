from http import HTTPStatus

from fastapi import APIRouter

from dev.fakes import model_servers
from dev.fakes.model_servers import ModelServerBehavior
from dev.simulator.dependencies import CurrentStore

router = APIRouter(tags=["Model servers"])


@router.put("/model-servers", status_code=HTTPStatus.NO_CONTENT)
def set_model_server_behavior(store: CurrentStore, behavior: ModelServerBehavior) -> None:
    """Make transcription, summaries or the receptionist's voice fail."""
    model_servers.set_behavior(store, behavior)
