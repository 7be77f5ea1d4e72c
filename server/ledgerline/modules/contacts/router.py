from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, SearchQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.contacts import service
from ledgerline.modules.contacts.schemas import ContactResponse

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
def list_contacts(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    search: SearchQuery = "",
    blocked: bool = False,
) -> Page[ContactResponse]:
    with runtime.begin() as transaction:
        return service.list_contacts(
            transaction, actor, page, search=search.strip(), blocked=blocked
        )


@router.get("/{contact_id}")
def get_contact(runtime: CurrentRuntime, actor: CurrentActor, contact_id: UUID) -> ContactResponse:
    with runtime.begin() as transaction:
        return ContactResponse.model_validate(service.get_contact(transaction, actor, contact_id))
