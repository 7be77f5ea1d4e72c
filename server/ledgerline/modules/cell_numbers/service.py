"""Verifies a user's personal cell number with a texted code."""

from datetime import timedelta
from uuid import UUID, uuid4

from ledgerline.core.errors import InvalidInputError, UnavailableError
from ledgerline.core.one_time_codes import CodeCheck, build_code_error, check_code, generate_code
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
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
    with runtime.begin() as transaction:
        user = accounts.lock_user(transaction, user_id)
        if accounts.find_user_by_business_number(transaction, phone):
            raise InvalidInputError(
                "business_number", "Enter your personal cell, not a business number.", field="phone"
            )
        code, values = generate_code(transaction, f"cell:{user_id}")
        verification = transaction.session.merge(
            CellVerification(user_id=user_id, phone=phone, **values)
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
        code_check = check_code(transaction, verification, f"cell:{user_id}", code)
        if verification and code_check is CodeCheck.VALID:
            set_cell_number(transaction, user, verification.phone)
            return user
    raise build_code_error(code_check)


def set_cell_number(transaction: Transaction, user: User, phone: str | None) -> None:
    user.cell_number = phone
    accounts.publish_user(transaction, user)
