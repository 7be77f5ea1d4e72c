"""Push notifications for direct messages and mentions."""

from collections.abc import Set
from uuid import UUID

from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats.models import ChatType
from ledgerline.modules.chats.roster import Roster
from ledgerline.modules.chats.schemas import ChatMessageResponse
from ledgerline.modules.notifications import service as notifications
from ledgerline.modules.notifications.models import NotificationKind


def notify_recipients(
    transaction: Transaction, roster: Roster, message: ChatMessageResponse, preview: str
) -> None:
    if roster.chat_type is ChatType.DM:
        user_ids = set(roster.members)
        _notify_users(
            transaction, roster, message, preview, user_ids, NotificationKind.DIRECT_MESSAGE
        )
    else:
        notify_mentioned_members(transaction, roster, message, preview)


def notify_mentioned_members(
    transaction: Transaction,
    roster: Roster,
    message: ChatMessageResponse,
    preview: str,
    notified_user_ids: Set[UUID] = frozenset(),
) -> None:
    user_ids = {mention.user_id for mention in message.mentions} - notified_user_ids
    _notify_users(transaction, roster, message, preview, user_ids, NotificationKind.MENTION)


def _notify_users(
    transaction: Transaction,
    roster: Roster,
    message: ChatMessageResponse,
    preview: str,
    user_ids: Set[UUID],
    kind: NotificationKind,
) -> None:
    author_name = roster.members[message.author_id].name
    title = f"{author_name} in {roster.title}" if roster.title else author_name
    path = f"/chats/{message.chat_id}"
    if message.parent_id:
        path += f"/threads/{message.parent_id}"
    for user_id in user_ids - {message.author_id}:
        notifications.notify_user(
            transaction, user_id, kind, title=title, path=path, message_text=preview
        )
