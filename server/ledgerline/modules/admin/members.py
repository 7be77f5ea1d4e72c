"""An admin's changes to the members of their team."""

from uuid import UUID

from sqlalchemy import func, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import numbers
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.accounts.schemas import TeammateResponse
from ledgerline.modules.admin import offboarding, reassignment
from ledgerline.modules.admin.schemas import AddMemberRequest, MemberResponse, UpdateMemberRequest
from ledgerline.modules.audit import service as audit
from ledgerline.modules.auth import sessions
from ledgerline.modules.contacts.models import Contact


def get_member(transaction: Transaction, admin: Actor, user_id: UUID) -> User:
    user = transaction.session.get(User, user_id)
    if user is None or user.team_id != admin.team_id:
        raise NotFoundError("This member was not found.")
    return user


def describe_member(transaction: Transaction, user: User) -> MemberResponse:
    count_statement = select(func.count()).where(Contact.owner_id == user.id)
    return MemberResponse(
        **TeammateResponse.model_validate(user).model_dump(by_alias=False),
        contact_count=transaction.session.scalars(count_statement).one(),
        forwarded_numbers=numbers.list_forwarded_numbers(transaction, user),
    )


def add_member(transaction: Transaction, admin: Actor, request: AddMemberRequest) -> User:
    if is_repeated_write(transaction, request.id, admin.user_id, request):
        return get_member(transaction, admin, request.id)
    team = accounts.get_team(transaction, admin.team_id)
    user = accounts.create_user(transaction, team, request, new_id=request.id)
    description = f"Added {user.name} ({user.email}) as {user.role}"
    audit.record_action(transaction, admin, "member.added", description, subject_id=user.id)
    return user


def update_member(
    transaction: Transaction, admin: Actor, user_id: UUID, request: UpdateMemberRequest
) -> User:
    admins = _lock_admins_and_members(transaction, admin, user_id)
    user = get_member(transaction, admin, user_id)
    if not user.is_active and not request.reactivate:
        raise ConflictError("already_deactivated", f"{user.name} has been deactivated.")
    if request.role is not Role.ADMIN:
        _require_another_admin(admins, user)
    previous_fields = _get_audited_fields(user)
    if request.email != user.email:
        accounts.require_unused_email(transaction, request.email)
        # Whoever holds the previous address no longer holds the account.
        sessions.revoke_sessions(transaction, user)
    numbers.change_number(transaction, user, request.business_number)
    user.name, user.email, user.role = request.name, request.email, request.role
    user.deactivated_at = user.successor_id = None
    accounts.publish_user(transaction, user)
    changes = [
        f"{name} from {previous_fields[name]} to {value}"
        for name, value in _get_audited_fields(user).items()
        if value != previous_fields[name]
    ]
    if changes:
        description = f"Changed {user.name}’s {', '.join(changes)}"
        audit.record_action(transaction, admin, "member.changed", description, subject_id=user.id)
    return user


def deactivate_member(
    transaction: Transaction, admin: Actor, user_id: UUID, successor_id: UUID
) -> User:
    # Before the users, which is the order in which a text or a call locks them.
    reassignment.lock_clients(transaction, admin.team_id, user_id, successor_id)
    admins = _lock_admins_and_members(transaction, admin, user_id, successor_id)
    user = get_member(transaction, admin, user_id)
    if not user.is_active:
        if user.successor_id == successor_id:
            return user
        raise ConflictError("already_deactivated", f"{user.name} is already deactivated.")
    _require_another_admin(admins, user)
    successor = transaction.session.get(User, successor_id)
    if not (successor and successor.team_id == user.team_id and successor.is_active):
        raise InvalidInputError("invalid_successor", "Choose an active teammate.")
    if successor is user:
        raise InvalidInputError("invalid_successor", "Choose another teammate.")
    offboarding.offboard_user(transaction, user, successor)
    description = f"Deactivated {user.name} and reassigned their clients to {successor.name}"
    audit.record_action(transaction, admin, "member.deactivated", description, subject_id=user.id)
    return user


def release_number(transaction: Transaction, admin: Actor, user: User, phone: str) -> None:
    if phone in numbers.list_forwarded_numbers(transaction, user):
        numbers.release_forwarded_number(transaction, user, phone)
        description = f"Stopped forwarding {phone} to {user.name}"
        audit.record_action(transaction, admin, "number.released", description, subject_id=user.id)


def _lock_admins_and_members(transaction: Transaction, admin: Actor, *user_ids: UUID) -> list[User]:
    """Return the active admins. The locks keep two admins from removing each other at once."""
    locked_ids = transaction.session.scalars(
        select(User.id).where(
            User.team_id == admin.team_id, or_(User.role == Role.ADMIN, User.id.in_(user_ids))
        )
    ).all()
    users = [accounts.lock_user(transaction, user_id) for user_id in sorted(locked_ids)]
    admins = [user for user in users if user.role is Role.ADMIN and user.is_active]
    if admin.user_id not in [user.id for user in admins]:
        raise ForbiddenError("admin_required", "Only an admin can do this.")
    return admins


def _require_another_admin(admins: list[User], user: User) -> None:
    if admins == [user]:
        raise ConflictError("last_admin", "Make someone else an admin first.", field="role")


def _get_audited_fields(user: User) -> dict[str, str]:
    return {
        "status": "active" if user.is_active else "deactivated",
        "name": user.name,
        "email": user.email,
        "role": user.role,
        "number": user.business_number or "none",
    }
