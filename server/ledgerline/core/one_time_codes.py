"""Six-digit codes that are hashed at rest, expire, and are void after a few wrong attempts."""

import hmac
import secrets
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Annotated

from pydantic import Field
from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.transaction import Transaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPTS = 5

OneTimeCode = Annotated[str, Field(pattern=r"^[0-9]{6}$", examples=["123456"])]


class CodeCheck(Enum):
    VALID = auto()
    WRONG = auto()
    EXPIRED = auto()


class StoredCode:
    """The columns of a model that holds a code."""

    code_hash: Mapped[str] = mapped_column(String(64))
    wrong_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


def generate_code(transaction: Transaction, subject: str) -> tuple[str, dict[str, object]]:
    """Return a code that is valid only for `subject`, and the StoredCode values for it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    return code, {
        "code_hash": _hash_code(transaction, subject, code),
        "wrong_attempt_count": 0,
        "expires_at": transaction.now + CODE_LIFETIME,
    }


def check_code(
    transaction: Transaction, stored_code: StoredCode | None, subject: str, code: str
) -> CodeCheck:
    """Delete the locked `stored_code` if `code` is valid.

    Returns instead of raising, because a wrong attempt must be committed.
    """
    if (
        stored_code is None
        or stored_code.expires_at <= transaction.now
        or stored_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS
    ):
        return CodeCheck.EXPIRED
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(transaction, subject, code)):
        stored_code.wrong_attempt_count += 1
        return CodeCheck.WRONG
    transaction.session.delete(stored_code)
    return CodeCheck.VALID


def build_code_error(code_check: CodeCheck) -> InvalidInputError:
    if code_check is CodeCheck.WRONG:
        return InvalidInputError("wrong_code", "That code isn’t right. Try again.", field="code")
    return InvalidInputError("expired_code", "That code has expired. Send a new one.", field="code")


def _hash_code(transaction: Transaction, subject: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = derive_key(transaction.settings, "one-time-codes")
    return hmac.new(key, f"{subject}:{code}".encode(), "sha256").hexdigest()
