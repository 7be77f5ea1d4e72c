from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from ledgerline.core.errors import ConflictError, NotFoundError
from ledgerline.core.events import EventCounter
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import numbers
from ledgerline.modules.accounts.models import ForwardedNumber, Team, User
from ledgerline.modules.accounts.schemas import (
    NewUser,
    PresenceChangedEvent,
    TeammateResponse,
    TeamResponse,
    TeamUpdatedEvent,
    UserResponse,
    UserUpdatedEvent,
)


def create_team(transaction: Transaction, *, name: str, timezone: str) -> Team:
    team = transaction.insert(Team(name=name, timezone=timezone, created_at=transaction.now))
    transaction.insert(EventCounter(team_id=team.id))
    return team


def create_user(
    transaction: Transaction, team: Team, new_user: NewUser, *, new_id: UUID | None = None
) -> User:
    require_unused_email(transaction, new_user.email)
    business_number = numbers.claim_number(transaction, team.id, new_user.business_number)
    user = User(
        id=new_id or uuid4(),
        team_id=team.id,
        role=new_user.role,
        name=new_user.name,
        email=new_user.email,
        business_number=business_number,
        timezone=team.timezone,
        created_at=transaction.now,
    )
    publish_user(transaction, transaction.insert(user))
    return user


def require_unused_email(transaction: Transaction, email: str) -> None:
    if transaction.session.scalar(select(User.id).where(User.email == email)):
        raise ConflictError("email_taken", "This email already has an account.", field="email")


def get_team(transaction: Transaction, team_id: UUID) -> Team:
    return transaction.session.get_one(Team, team_id)


def get_user(transaction: Transaction, user_id: UUID) -> User:
    return transaction.session.get_one(User, user_id)


def preload_users(transaction: Transaction, user_ids: Collection[UUID]) -> None:
    """Load `user_ids` in one statement, so that `get_user` needs none for them."""
    users = transaction.session.scalars(select(User).where(User.id.in_(user_ids))).all()
    # The session's identity map holds only weak references.
    transaction.session.info["preloaded_users"] = users


def lock_user(transaction: Transaction, user_id: UUID) -> User:
    return transaction.session.get_one(User, user_id, with_for_update=True, populate_existing=True)


def get_active_teammate(transaction: Transaction, team_id: UUID, user_id: UUID) -> User:
    user = transaction.session.get(User, user_id)
    if user is None or user.team_id != team_id or not user.is_active:
        raise NotFoundError("This teammate was not found.")
    return user


def find_active_user_by_email(transaction: Transaction, email: str) -> User | None:
    return transaction.session.scalar(
        select(User).where(User.email == email, User.deactivated_at.is_(None))
    )


def get_active_user_by_email(transaction: Transaction, email: str) -> User:
    user = find_active_user_by_email(transaction, email)
    if user is None:
        raise NotFoundError("No account found; ask your administrator.", code="account_not_found")
    return user


def find_user_by_business_number(transaction: Transaction, business_number: str) -> User | None:
    """Return the user who receives texts and calls to the number, as their own or forwarded."""
    return transaction.session.scalar(
        select(User).where(User.business_number == business_number)
    ) or transaction.session.scalar(
        select(User).join(ForwardedNumber).where(ForwardedNumber.phone == business_number)
    )


def list_teammates(
    transaction: Transaction, team_id: UUID, page: PageRequest
) -> Page[TeammateResponse]:
    """List the team by name, with deactivated members, whose authorship stays visible."""
    return fetch_page(
        transaction.session,
        select(User).where(User.team_id == team_id),
        page,
        sort_columns=(User.name, User.id),
        descending=False,
        serialize=TeammateResponse.model_validate,
    )


def publish_team(transaction: Transaction, team: Team) -> TeamResponse:
    # Read again under the row's lock, so that the event includes a concurrent admin's change.
    transaction.session.flush()
    transaction.session.refresh(team, with_for_update=True)
    response = TeamResponse.model_validate(team)
    transaction.publish(team.id, TeamUpdatedEvent(team=response), audience=None)
    return response


def publish_user(transaction: Transaction, user: User) -> None:
    user_event = UserUpdatedEvent(user=UserResponse.model_validate(user))
    transaction.publish(user.team_id, user_event, audience=[user.id])
    team_event = PresenceChangedEvent(teammate=TeammateResponse.model_validate(user))
    transaction.publish(user.team_id, team_event, audience=None)
