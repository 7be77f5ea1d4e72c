from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class Actor:
    """The signed-in user on whose behalf a request runs."""

    user_id: UUID
    team_id: UUID
    session_id: UUID
    is_admin: bool
