from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, TextColumn, UuidPrimaryKey


class TemplateScope(StrEnum):
    PERSONAL = "personal"
    TEAM = "team"


class Template(Base):
    __tablename__ = "templates"

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    # NULL for a team template.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    body: Mapped[TextColumn]
    # The name under which the chat network approved exactly this body.
    approved_name: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=0)

    @property
    def scope(self) -> TemplateScope:
        return TemplateScope.TEAM if self.owner_id is None else TemplateScope.PERSONAL
