from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.bulk_actions.schemas import SetReadStateRequest
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging import conversations
from ledgerline.modules.messaging.models import Conversation, ConversationParticipant


def set_read_state(
    transaction: Transaction, actor: Actor, request: SetReadStateRequest
) -> list[Conversation]:
    """Change every conversation or none. One that is already unread keeps its count."""
    participant_ids = select(ConversationParticipant.contact_id).where(
        ConversationParticipant.conversation_id.in_(request.conversation_ids)
    )
    # All at once, because locking conversation by conversation would break the contacts' id order.
    contacts.lock_contacts(
        transaction, Contact.owner_id == actor.user_id, Contact.id.in_(participant_ids)
    )
    selection = [
        conversations.lock_own_conversation(transaction, actor, conversation_id)
        for conversation_id in sorted(set(request.conversation_ids))
    ]
    for conversation in selection:
        if (conversation.unread_count > 0) != request.is_unread:
            conversation.unread_count = 1 if request.is_unread else 0
            conversations.publish_conversation(transaction, conversation)
    return selection
