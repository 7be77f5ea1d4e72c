"""Verifies a user's personal cell number with a texted code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import InvalidInputError, UnavailableError
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.auth.codes import CODE_LIFETIME, MAX_WRONG_ATTEMPTS
from ledgerline.modules.calls.dialing import require_allowed_number
from ledgerline.modules.cell_numbers.models import CellVerification
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.sms.protocol import OutboundText

CODE_REQUEST_LIMIT = RateLimit(
    "cell-codes", 5, timedelta(hours=1), "Too many codes requested. Try again in an hour."
)


def send_code(runtime: Runtime, user_id: UUID, typed_phone: str) -> CellVerification:
    phone = normalize_phone_number(typed_phone)
    require_allowed_number(runtime.settings, phone)
    if runtime.providers.sms is None:
        raise UnavailableError("texting_not_connected", "Texting is not connected.")
    enforce_rate_limit(runtime, CODE_REQUEST_LIMIT, str(user_id))
    code = f"{secrets.randbelow(1_000_000):06d}"
    with runtime.begin() as transaction:
        user = accounts.lock_user(transaction, user_id)
        if accounts.find_user_by_business_number(transaction, phone):
            raise InvalidInputError(
                "business_number", "Enter your personal cell, not a business number.", field="phone"
            )
        verification = transaction.session.merge(
            CellVerification(
                user_id=user_id,
                phone=phone,
                code_hash=_hash_code(transaction, phone, code),
                wrong_attempt_count=0,
                expires_at=transaction.now + CODE_LIFETIME,
            )
        )
    body = f"Your Ledgerline verification code is {code}."
    try:
        runtime.providers.sms.send_text(
            OutboundText(
                attempt_id=uuid4(), sender=user.get_business_number(), recipient=phone, body=body
            )
        )
    except ProviderError as error:
        raise UnavailableError("text_failed", "The code couldn’t be sent. Try again.") from error
    return verification


def verify_code(runtime: Runtime, user_id: UUID, code: str) -> User:
    with runtime.begin() as transaction:
        user = accounts.lock_user(transaction, user_id)
        verification = transaction.session.get(CellVerification, user_id)
        if (
            verification is None
            or verification.expires_at <= transaction.now
            or verification.wrong_attempt_count >= MAX_WRONG_ATTEMPTS
        ):
            raise InvalidInputError(
                "code_expired", "This code has expired. Request a new one.", field="code"
            )
        code_hash = _hash_code(transaction, verification.phone, code)
        if hmac.compare_digest(verification.code_hash, code_hash):
            transaction.session.delete(verification)
            set_cell_number(transaction, user, verification.phone)
            return user
        verification.wrong_attempt_count += 1
    # Raised after the commit, so that the wrong attempt counts.
    raise InvalidInputError("wrong_code", "That code isn’t right. Try again.", field="code")


def set_cell_number(transaction: Transaction, user: User, phone: str | None) -> None:
    user.cell_number = phone
    accounts.publish_user(transaction, user)


def _hash_code(transaction: Transaction, phone: str, code: str) -> str:
    key = derive_key(transaction.settings, "cell-codes")
    return hmac.new(key, f"{phone}:{code}".encode(), "sha256").hexdigest()
