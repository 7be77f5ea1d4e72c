from dataclasses import dataclass, field
from functools import cache
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from ledgerline.modules.chats import membership, messages, sending, service
from ledgerline.modules.chats.models import ChatType
from ledgerline.modules.chats.schemas import (
    CreateChatRequest,
    ReactionEmoji,
    SendChatMessageRequest,
    SetReactionRequest,
)

EVERYONE = ["Sofia", "Alex", "Jordan", "Marcus", "Renee"]


@dataclass
class SeedMessage:
    days_ago: int
    time_of_day: str
    author: str
    body: str
    # A reply belongs to the thread of the last message before it that is not one.
    is_reply: bool = False
    reactions: dict[str, ReactionEmoji] = field(default_factory=dict)


@dataclass
class SeedChat:
    type: ChatType
    name: str | None
    members: list[str]
    messages: list[SeedMessage]
    is_pinned: bool = False
    unread_count: int = 0


# fmt: off
CHATS = [
    SeedChat(ChatType.CHANNEL, "client-service", EVERYONE, is_pinned=True, unread_count=2, messages=[
        SeedMessage(1, "14:05", "Renee", "The custodian is running two days behind on ACATs this week.", reactions={"Alex": "👀", "Jordan": "👀"}),
        SeedMessage(1, "14:12", "Alex", "Does that affect the Becker transfer?", is_reply=True),
        SeedMessage(1, "14:20", "Renee", "It went in before the backlog, so it should be fine.", is_reply=True),
        SeedMessage(1, "16:40", "Alex", "Margaret Okafor is coming in Thursday at 2. Can someone book the small conference room?"),
        SeedMessage(1, "16:44", "Renee", "Booked, and her parking is validated.", reactions={"Alex": "👍"}),
        SeedMessage(0, "09:36", "Jordan", "Morning! RMD letters went out to all 38 households."),
        SeedMessage(0, "09:38", "Jordan", "@Alex the Becker transfer cleared. Want me to let them know?"),
    ]),
    SeedChat(ChatType.CHANNEL, "compliance", EVERYONE, is_pinned=True, messages=[
        SeedMessage(5, "10:00", "Sofia", "The updated marketing policy is at https://intranet.example.com/marketing"),
        SeedMessage(1, "11:15", "Sofia", "Q4 attestations are due Friday", reactions={"Marcus": "✅", "Renee": "✅"}),
    ]),
    SeedChat(ChatType.DM, None, ["Alex", "Jordan"], unread_count=1, messages=[
        SeedMessage(2, "15:30", "Alex", "Nice work on the Reyes proposal.", reactions={"Jordan": "🎉"}),
        SeedMessage(0, "09:20", "Jordan", "Can you take the 11:30?"),
    ]),
    SeedChat(ChatType.DM, None, ["Alex", "Marcus"], [
        SeedMessage(3, "13:02", "Alex", "Do we have cost basis for Priya’s old brokerage account?"),
        SeedMessage(3, "13:25", "Marcus", "Everything after 2011. The older lots are in her scanned statements."),
        SeedMessage(3, "13:27", "Alex", "Thanks, that covers it."),
    ]),
    SeedChat(ChatType.GROUP, "Okafor estate plan", ["Alex", "Marcus", "Sofia"], [
        SeedMessage(4, "10:10", "Alex", "Margaret wants the lake house to pass to both daughters equally."),
        SeedMessage(4, "11:45", "Marcus", "Her attorney suggests a revocable trust, with Ada as successor trustee.", is_reply=True),
        SeedMessage(4, "11:47", "Marcus", "Draft trust terms are in the thread"),
    ]),
    SeedChat(ChatType.CHANNEL, "market-notes", ["Marcus", "Alex", "Jordan"], [
        SeedMessage(6, "08:15", "Marcus", "Model portfolios rebalance on the 15th. Flag any tax holds by the 12th."),
    ]),
    SeedChat(ChatType.CHANNEL, "operations", ["Renee", "Sofia"], [
        SeedMessage(2, "12:00", "Renee", "The scanner on the second floor is working again."),
    ]),
]
# fmt: on


def seed(context: SeedContext) -> None:
    get_actor = cache(context.get_actor)
    for chat in CHATS:
        actors = [get_actor(name) for name in chat.members]
        request = CreateChatRequest(
            id=uuid4(),
            type=chat.type,
            name=chat.name,
            member_ids=[actor.user_id for actor in actors],
        )
        with context.begin_at(context.get_past_time(30, "09:00")) as transaction:
            service.create_chat(transaction, actors[0], request)
        root_id: UUID | None = None
        for message in chat.messages:
            parent_id = root_id if message.is_reply else None
            draft = SendChatMessageRequest(id=uuid4(), body=message.body, parent_id=parent_id)
            root_id = parent_id or draft.id
            sent_at = context.get_past_time(message.days_ago, message.time_of_day)
            with context.begin_at(sent_at) as transaction:
                sending.send_message(transaction, get_actor(message.author), request.id, draft)
                for name, emoji in message.reactions.items():
                    reaction = SetReactionRequest(emoji=emoji, is_selected=True)
                    messages.set_reaction(transaction, get_actor(name), draft.id, reaction)
        with context.begin_at(context.now) as transaction:
            read_sequence = len(chat.messages) - chat.unread_count
            for actor in actors:
                membership.mark_read(transaction, actor, request.id, read_sequence)
            if chat.is_pinned:
                membership.set_pinned(transaction, get_actor("Alex"), request.id, is_pinned=True)
