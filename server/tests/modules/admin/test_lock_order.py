"""A send locks its contacts in id order, and then their owner.

A deactivation that waits for the first of those locks while it holds a later one would deadlock.
"""

from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import OperationalError

from ledgerline.core.actor import Actor
from ledgerline.modules.accounts.models import User
from ledgerline.modules.admin import members
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from tests.support.database import can_lock_row
from tests.support.messaging import CLIENT_PHONE, OTHER_CLIENT_PHONE

FIRST_CONTACT_ID, SECOND_CONTACT_ID = UUID(int=1), UUID(int=2)


@pytest.fixture
def send_transaction(runtime, admin, advisor, teammate):
    """Holds the first contact's lock, for which a deactivation of `advisor` has waited."""
    with runtime.begin() as transaction:
        # The indexes on the owner list these in the opposite order.
        for contact_id, phone in (
            (FIRST_CONTACT_ID, OTHER_CLIENT_PHONE),
            (SECOND_CONTACT_ID, CLIENT_PHONE),
        ):
            contacts.get_or_create_contact(transaction, advisor.user, phone, new_id=contact_id)
    actor = Actor(admin.user.id, admin.user.team_id, uuid4(), is_admin=True)
    with runtime.begin() as send_transaction, runtime.begin() as deactivation:
        contacts.lock_contact(send_transaction, FIRST_CONTACT_ID)
        # A timeout fails only the statement, so the transaction keeps the locks that it took.
        deactivation.connection.exec_driver_sql("SET innodb_lock_wait_timeout = 1")
        with pytest.raises(OperationalError, match="Lock wait timeout"):
            members.deactivate_member(deactivation, actor, advisor.user.id, teammate.user.id)
        deactivation.connection.exec_driver_sql("SET innodb_lock_wait_timeout = DEFAULT")
        yield send_transaction


def test_waiting_deactivation_holds_no_later_contact(send_transaction):
    assert can_lock_row(send_transaction, Contact, SECOND_CONTACT_ID)


def test_waiting_deactivation_does_not_hold_the_owner(send_transaction, advisor):
    assert can_lock_row(send_transaction, User, advisor.user.id)
