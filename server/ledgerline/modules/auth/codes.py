"""One-time sign-in codes."""

from sqlalchemy.dialects.mysql import insert

from ledgerline.core.one_time_codes import CodeCheck, check_code, generate_code
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.auth.models import SignInCode


def issue_code(transaction: Transaction, user: User) -> str:
    code, values = generate_code(transaction, _get_subject(user))
    transaction.session.execute(
        insert(SignInCode).values(user_id=user.id, **values).on_duplicate_key_update(**values)
    )
    return code


def consume_code(transaction: Transaction, user: User, code: str) -> CodeCheck:
    stored_code = transaction.session.get(SignInCode, user.id, with_for_update=True)
    return check_code(transaction, stored_code, _get_subject(user), code)


def _get_subject(user: User) -> str:
    # The email is included so that changing it voids a code that the previous address received.
    return f"sign-in:{user.id}:{user.email}"
