"""A chat with its active members: the audience, archive parties and mentions of a message."""

import re
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.chats.models import Chat, ChatMember, ChatType
from ledgerline.modules.chats.schemas import Mention

_SELECT_ROSTER = (
    select(
        Chat.type,
        Chat.name,
        Chat.last_sequence,
        Chat.version,
        User.id,
        User.name,
        User.email,
    )
    .join_from(Chat, ChatMember)
    .join(User, User.id == ChatMember.user_id)
    .where(Chat.id == bindparam("chat_id"), User.deactivated_at.is_(None))
    .order_by(ChatMember.user_id)
)


@dataclass(frozen=True)
class RosterMember:
    name: str
    email: str


@dataclass(frozen=True)
class Roster:
    chat_type: ChatType
    chat_name: str | None
    last_sequence: int
    version: int
    members: dict[UUID, RosterMember]

    @property
    def title(self) -> str | None:
        return f"#{self.chat_name}" if self.chat_type is ChatType.CHANNEL else self.chat_name


def load_roster(transaction: Transaction, chat_id: UUID) -> Roster:
    """Call this while holding the chat's lock, so that a removed member is never in it."""
    rows = transaction.connection.execute(_SELECT_ROSTER, {"chat_id": chat_id}).all()
    chat_type, chat_name, last_sequence, version, *_ = rows[0]
    members = {user_id: RosterMember(name, email) for *_, user_id, name, email in rows}
    return Roster(chat_type, chat_name, last_sequence, version, members)


def find_mentions(body: str, roster: Roster) -> list[Mention]:
    """Find each "@" before a member's full name, or before a first name that no other shares."""
    if "@" not in body:
        return []
    first_name_counts = Counter(_get_first_name(member) for member in roster.members.values())
    lowercase_body = body.lower()
    mentions = []
    for user_id, member in roster.members.items():
        first_name = _get_first_name(member)
        if f"@{first_name}" not in lowercase_body:
            continue
        names = [member.name, first_name] if first_name_counts[first_name] == 1 else [member.name]
        pattern = rf"(?<!\w)@(?:{'|'.join(map(re.escape, names))})(?![\w-])"
        texts = dict.fromkeys(re.findall(pattern, body, re.IGNORECASE))
        mentions += [Mention(user_id=user_id, text=text) for text in texts]
    return mentions


def _get_first_name(member: RosterMember) -> str:
    return member.name.partition(" ")[0].lower()
