from http import HTTPStatus

from fastapi import APIRouter

from dev.fakes.crm import CrmBehavior, FakeCrm
from dev.simulator.dependencies import CurrentStore
from ledgerline.providers.crm.protocol import CrmContact, CrmNoteContent

router = APIRouter(prefix="/crm", tags=["CRM"])


@router.get("/notes", summary="List CRM Notes")
def list_crm_notes(store: CurrentStore) -> list[CrmNoteContent]:
    return FakeCrm(store).list_notes()


@router.get("/contacts", summary="List CRM Contacts")
def list_crm_contacts(store: CurrentStore) -> list[CrmContact]:
    """The contacts at https://crm.example.com/ledgerline."""
    return FakeCrm(store).list_contacts()


@router.put("/contacts", summary="Put CRM Contact", status_code=HTTPStatus.NO_CONTENT)
def put_crm_contact(store: CurrentStore, contact: CrmContact) -> None:
    """Add or replace a contact in the CRM. It reaches the app within a minute."""
    FakeCrm(store).put_contact(contact)


@router.put("/behavior", summary="Set CRM Behavior", status_code=HTTPStatus.NO_CONTENT)
def set_crm_behavior(store: CurrentStore, behavior: CrmBehavior) -> None:
    FakeCrm(store).set_behavior(behavior)
