"""Business numbers. Each one is a user's own number, or is forwarded to a user."""

from uuid import UUID

from sqlalchemy import delete, select, update

from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import ForwardedNumber, User


def claim_number(transaction: Transaction, team_id: UUID, number: str) -> str:
    """Return `number` in E.164, free to assign. The team's own forwarding of it ends."""
    phone = _normalize_number(number)
    team_user_ids = select(User.id).filter_by(team_id=team_id)
    transaction.session.execute(
        delete(ForwardedNumber).where(
            ForwardedNumber.phone == phone, ForwardedNumber.user_id.in_(team_user_ids)
        )
    )
    has_owner = transaction.session.scalar(select(User.id).filter_by(business_number=phone))
    if has_owner or transaction.session.get(ForwardedNumber, phone):
        raise ConflictError(
            "number_taken", "This number is already assigned.", field="businessNumber"
        )
    return phone


def change_number(transaction: Transaction, user: User, number: str) -> None:
    """Clients know the previous number, so it keeps reaching the user."""
    if _normalize_number(number) == user.business_number:
        return
    phone = claim_number(transaction, user.team_id, number)
    if user.business_number:
        transaction.insert(ForwardedNumber(phone=user.business_number, user_id=user.id))
    user.business_number = phone


def forward_numbers(transaction: Transaction, user: User, successor: User) -> None:
    """Forward every number that reaches `user` to `successor`."""
    transaction.session.execute(
        update(ForwardedNumber).filter_by(user_id=user.id).values(user_id=successor.id)
    )
    transaction.insert(ForwardedNumber(phone=user.get_business_number(), user_id=successor.id))
    user.business_number = None


def list_forwarded_numbers(transaction: Transaction, user: User) -> list[str]:
    statement = select(ForwardedNumber.phone).filter_by(user_id=user.id)
    return list(transaction.session.scalars(statement.order_by(ForwardedNumber.phone)))


def release_forwarded_number(transaction: Transaction, user: User, phone: str) -> None:
    transaction.session.execute(delete(ForwardedNumber).filter_by(user_id=user.id, phone=phone))


def _normalize_number(number: str) -> str:
    try:
        return normalize_phone_number(number)
    except InvalidPhoneNumberError as error:
        raise InvalidInputError(error.code, error.message, field="businessNumber") from error
