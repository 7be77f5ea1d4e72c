"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from enum import Enum, auto

from sqlalchemy.dialects.mysql import insert

from ledgerline.core.encryption import derive_key
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.auth.models import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPTS = 5


class CodeCheck(Enum):
    VALID = auto()
    WRONG = auto()
    EXPIRED = auto()


def issue_code(transaction: Transaction, user: User) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(transaction, user, code),
        "wrong_attempt_count": 0,
        "expires_at": transaction.now + CODE_LIFETIME,
    }
    transaction.session.execute(
        insert(SignInCode).values(user_id=user.id, **values).on_duplicate_key_update(**values)
    )
    return code


def consume_code(transaction: Transaction, user: User, code: str) -> CodeCheck:
    """Returns instead of raising, because a wrong attempt must be committed."""
    stored_code = transaction.session.get(SignInCode, user.id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= transaction.now
        or stored_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS
    ):
        return CodeCheck.EXPIRED
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(transaction, user, code)):
        stored_code.wrong_attempt_count += 1
        return CodeCheck.WRONG
    transaction.session.delete(stored_code)
    return CodeCheck.VALID


def _hash_code(transaction: Transaction, user: User, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = derive_key(transaction.settings, "sign-in-codes")
    return hmac.new(key, f"{user.id}:{code}".encode(), "sha256").hexdigest()
