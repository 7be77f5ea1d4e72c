from typing import Literal

from ledgerline.core.schemas import ApiModel


class ControlFrame(ApiModel):
    """A frame without an event.

    `ready`: the client has every event through `id`. `reset`: the server cannot resume from the
    client's id, so the client refetches and continues from `id`. `heartbeat`: the connection is
    alive.
    """

    kind: Literal["ready", "reset", "heartbeat"]
    id: int
