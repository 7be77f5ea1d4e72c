from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import func, select

from dev.fakes.email import FakeEmailSender, SentEmail
from dev.seed.firms import connect_archiver
from dev.simulator.dependencies import CurrentStore
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import NotFoundError
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.accounts.schemas import NewUser
from ledgerline.modules.auth import sessions
from ledgerline.modules.auth.schemas import SignInResponse

router = APIRouter(tags=["Accounts"])


class Account(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role
    team_id: UUID
    business_number: str | None


class CreateFirmRequest(ApiModel):
    # The first one is the admin.
    member_names: list[str] = Field(examples=[["Dana Whitfield", "Omar Haddad"]])
    is_archiver_connected: bool = True


class CreateSessionRequest(ApiModel):
    email: str = Field(examples=["alex@example.com"])


@router.get("/emails")
def list_emails(store: CurrentStore, to: str = "") -> list[SentEmail]:
    """The mailbox, with sign-in codes, newest first."""
    return [email for email in FakeEmailSender(store).list_emails() if to in ("", email.to)]


@router.get("/accounts")
def list_accounts(runtime: CurrentRuntime) -> list[Account]:
    with runtime.begin() as transaction:
        users = transaction.session.scalars(
            select(User).where(User.deactivated_at.is_(None)).order_by(User.created_at, User.name)
        )
        return [Account.model_validate(user) for user in users]


@router.post("/firms")
def create_firm(runtime: CurrentRuntime, request: CreateFirmRequest) -> list[Account]:
    """An empty firm in New York, with unused addresses and numbers."""
    with runtime.begin() as transaction:
        user_count = transaction.session.scalars(select(func.count(User.id))).one()
        team = accounts.create_team(
            transaction, name="Elm Street Advisors", timezone="America/New_York"
        )
        if request.is_archiver_connected:
            connect_archiver(transaction, team)
        new_users = [
            NewUser(
                name=name,
                email=f"{name.split()[0]}{index}@example.com",
                role=Role.ADMIN if index == user_count else Role.MEMBER,
                business_number=f"+1{701 + index // 100}55501{index % 100:02d}",
            )
            for index, name in enumerate(request.member_names, start=user_count)
        ]
        users = [accounts.create_user(transaction, team, new_user) for new_user in new_users]
        return [Account.model_validate(user) for user in users]


@router.post("/sessions")
def create_session(runtime: CurrentRuntime, request: CreateSessionRequest) -> SignInResponse:
    """A token for API calls, without the emailed code."""
    with runtime.begin() as transaction:
        user = accounts.find_active_user_by_email(transaction, request.email)
        if user is None:
            raise NotFoundError(f"No active account has email={request.email}.")
        return sessions.create_session(transaction, user, "Simulator")
