"""A CRM with one set of records per address. It accepts any API key but `wrong-key`."""

from uuid import uuid4

from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel
from ledgerline.providers.crm.protocol import (
    CrmContact,
    CrmContactChange,
    CrmContactMissingError,
    CrmContactPage,
    CrmNoteContent,
    CrmRejectedError,
    CrmTarget,
    CrmUnauthorizedError,
)
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError

CRM_URL = "https://crm.example.com/ledgerline"
REFUSED_API_KEY = "wrong-key"


class CrmBehavior(ApiModel):
    is_down: bool = False
    is_rejecting_writes: bool = False
    # Saving a contact with this name fails as with a 500.
    failing_contact_name: str | None = None
    # Stores a note, and then fails as if the response had timed out.
    is_losing_responses: bool = False


class FakeCrm:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def list_changed_contacts(
        self, target: CrmTarget, cursor: str | None, limit: int
    ) -> CrmContactPage:
        self._require_access(target)
        changes = self._list_changes(target.url)
        # A change is listed only while it is its contact's latest.
        latest_indexes = {contact.id: index for index, contact in enumerate(changes)}
        indexes = sorted(index for index in latest_indexes.values() if index >= int(cursor or 0))
        page_indexes = indexes[:limit]
        return CrmContactPage(
            [changes[index] for index in page_indexes],
            cursor=str(page_indexes[-1] + 1) if page_indexes else None,
            has_more=len(indexes) > limit,
        )

    def save_contact(self, target: CrmTarget, change: CrmContactChange) -> str:
        self._require_write_access(target)
        if change.fields.name and change.fields.name == self._get_behavior().failing_contact_name:
            raise ProviderError("The CRM responded with status_code=500")
        if change.id:
            contact = self._get_contact(target.url, change.id)
        else:
            identity = (change.owner_email, change.fields.phone)
            matches = [
                contact
                for contact in self.list_contacts(target.url)
                if (contact.owner_email, contact.phone) == identity
            ]
            new_contact = CrmContact(id=f"C-{uuid4().hex[:8]}", owner_email=change.owner_email)
            contact = matches[0] if matches else new_contact
        values = change.fields.model_dump(exclude_unset=True, by_alias=False)
        self.put_contact(contact.model_copy(update=values), target.url)
        return contact.id

    def save_note(self, target: CrmTarget, note: CrmNoteContent) -> None:
        self._require_write_access(target)
        self._get_contact(target.url, note.contact_id)
        self._store.append_item("crm-notes", note)
        if self._get_behavior().is_losing_responses:
            raise UnknownOutcomeError("No complete response in 10 s")

    def put_contact(self, contact: CrmContact, url: str = CRM_URL) -> None:
        self._store.append_item(f"crm-contacts:{url}", contact)

    def list_contacts(self, url: str = CRM_URL) -> list[CrmContact]:
        latest = {contact.id: contact for contact in self._list_changes(url)}
        return [contact for contact in latest.values() if not contact.is_deleted]

    def list_notes(self) -> list[CrmNoteContent]:
        latest = {item["id"]: item for item in self._store.list_items("crm-notes")}
        return [CrmNoteContent.model_validate(item) for item in latest.values()]

    def set_behavior(self, behavior: CrmBehavior) -> None:
        self._store.set_value("crm-behavior", behavior)

    def _get_behavior(self) -> CrmBehavior:
        return CrmBehavior(**self._store.get_value("crm-behavior", {}))

    def _list_changes(self, url: str) -> list[CrmContact]:
        items = self._store.list_items(f"crm-contacts:{url}")
        return [CrmContact.model_validate(item) for item in items]

    def _get_contact(self, url: str, contact_id: str) -> CrmContact:
        for contact in self.list_contacts(url):
            if contact.id == contact_id:
                return contact
        raise CrmContactMissingError("The CRM responded with status_code=410")

    def _require_access(self, target: CrmTarget) -> None:
        if self._get_behavior().is_down:
            raise ProviderError("The CRM responded with status_code=503")
        if target.api_key == REFUSED_API_KEY:
            raise CrmUnauthorizedError("The CRM responded with status_code=401")

    def _require_write_access(self, target: CrmTarget) -> None:
        self._require_access(target)
        if self._get_behavior().is_rejecting_writes:
            raise CrmRejectedError("The CRM responded with status_code=422")
