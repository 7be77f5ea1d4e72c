from fastapi import APIRouter

from dev.fakes.push import FakePushGateway, SentAlert, SentVoipPush
from dev.simulator.dependencies import CurrentStore

router = APIRouter(tags=["Notifications"])


@router.get("/notifications")
def list_sent_alerts(store: CurrentStore) -> list[SentAlert]:
    """What the push gateway received, oldest first."""
    return FakePushGateway(store).list_alerts()


@router.get("/voip-pushes", summary="List Sent VoIP Pushes")
def list_sent_voip_pushes(store: CurrentStore) -> list[SentVoipPush]:
    return FakePushGateway(store).list_voip_pushes()
