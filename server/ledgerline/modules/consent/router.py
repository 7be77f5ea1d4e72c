from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.consent import service
from ledgerline.modules.consent.schemas import (
    ConsentChangeResponse,
    OptInRequest,
    StopBlockDeleteRequest,
)
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.schemas import ContactDetails, ContactResponse
from ledgerline.modules.messaging.schemas import ConversationResponse

router = APIRouter(tags=["consent"])


@router.post("/conversations/{conversation_id}/stop-block-delete")
def stop_block_delete_conversation(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    conversation_id: UUID,
    request: StopBlockDeleteRequest | None = None,
) -> ConversationResponse:
    contact_ids = request.contact_ids if request else None
    with runtime.begin() as transaction:
        conversation = service.stop_block_delete(transaction, actor, conversation_id, contact_ids)
        return ConversationResponse.model_validate(conversation)


# In this module because a new number can change the contact's consent.
@router.put("/contacts/{contact_id}")
def update_contact(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID, request: ContactDetails
) -> ContactResponse:
    with runtime.begin() as transaction:
        contact = contacts.lock_own_contact(transaction, actor, contact_id)
        service.edit_contact(transaction, contact, request)
        return ContactResponse.model_validate(contact)


@router.get("/contacts/{contact_id}/consent-changes")
def list_consent_changes(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID, page: PageQuery
) -> Page[ConsentChangeResponse]:
    with runtime.read() as transaction:
        contact = contacts.get_contact(transaction, actor, contact_id)
        return service.list_consent_changes(transaction, contact, page)


@router.post("/contacts/{contact_id}/opt-in")
def opt_in_contact(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID, request: OptInRequest
) -> ContactResponse:
    with runtime.begin() as transaction:
        contact = service.opt_in_contact(transaction, actor, contact_id, request.reason)
        return ContactResponse.model_validate(contact)


@router.post("/contacts/{contact_id}/opt-out")
def opt_out_contact(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID
) -> ContactResponse:
    with runtime.begin() as transaction:
        return ContactResponse.model_validate(
            service.opt_out_contact(transaction, actor, contact_id)
        )


@router.post("/contacts/{contact_id}/block")
def block_contact(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID
) -> ContactResponse:
    with runtime.begin() as transaction:
        return ContactResponse.model_validate(service.block_contact(transaction, actor, contact_id))


@router.post("/contacts/{contact_id}/unblock")
def unblock_contact(
    runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID
) -> ContactResponse:
    with runtime.begin() as transaction:
        return ContactResponse.model_validate(
            service.unblock_contact(transaction, actor, contact_id)
        )
