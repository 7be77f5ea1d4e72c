from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, SearchQuery
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.contacts import editing, service
from ledgerline.modules.contacts.schemas import (
    ContactCountResponse,
    ContactResponse,
    CreateContactRequest,
)

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
def list_contacts(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    search: SearchQuery = "",
    blocked: bool = False,
) -> Page[ContactResponse]:
    with runtime.read() as transaction:
        return service.list_contacts(
            transaction, actor, page, search=search.strip(), blocked=blocked
        )


@router.post("")
def create_contact(
    runtime: CurrentRuntime, actor: CurrentActor, request: CreateContactRequest
) -> ContactResponse:
    with runtime.begin() as transaction:
        if is_repeated_write(transaction, request.id, actor.user_id, request):
            contact = editing.get_created_contact(transaction, actor, request)
        else:
            owner = accounts.get_user(transaction, actor.user_id)
            contact = editing.create_contact(transaction, owner, request, new_id=request.id)
        return ContactResponse.model_validate(contact)


@router.get("/count")
def get_contact_count(runtime: CurrentRuntime, actor: CurrentActor) -> ContactCountResponse:
    with runtime.read() as transaction:
        return service.count_contacts(transaction, actor)


@router.get("/{contact_id}")
def get_contact(runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID) -> ContactResponse:
    with runtime.read() as transaction:
        return ContactResponse.model_validate(service.get_contact(transaction, actor, contact_id))
