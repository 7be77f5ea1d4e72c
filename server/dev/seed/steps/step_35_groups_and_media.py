import io
from collections.abc import Sequence
from uuid import UUID, uuid4

from dev.sample_media import create_audio, create_photo
from dev.seed.context import SeedContext
from ledgerline.modules.inbound.service import InboundMessage, receive_message
from ledgerline.modules.media.uploads import store_inbound_media, store_upload
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel

ADVISOR = "Alex"
BECKERS = ["Tom Becker", "Linda Becker"]


def seed(context: SeedContext) -> None:
    group = Thread(context, Channel.SMS, BECKERS)
    group.send(2, "10:10", "Tom and Linda, shall we open Emma's 529 before the month ends?")
    group.receive(2, "10:24", "Linda Becker", "Yes, let's. What do you need from us?")
    group.receive(2, "10:26", "Tom Becker", "Can we start with $500 a month?")
    group.send(0, "08:30", "Of course. The 529 forms are ready to sign.")

    open_chat = Thread(context, Channel.CHAT_NETWORK, ["Samuel Adeyemi"])
    open_chat.receive(
        0, "08:52", "Samuel Adeyemi", "My bonus just landed. Same split as last year?"
    )
    open_chat.send(0, "08:58", "Congratulations! Let's look at the tax side first. I'll call at 3.")

    closed_chat = Thread(context, Channel.CHAT_NETWORK, ["Grace Lindqvist"])
    closed_chat.receive(
        4, "15:02", "Grace Lindqvist", "Back from Stockholm next week. Catch up then?"
    )
    closed_chat.send(4, "15:20", "Gladly. Safe travels, Grace!")

    photo = store_inbound_media(context.runtime, create_photo(), "View.jpg")
    helen = Thread(context, Channel.SMS, ["Helen Brandt"])
    helen.receive(1, "11:05", "Helen Brandt", "The view from our new balcony!", [photo.id])

    priya = Thread(context, Channel.SMS, ["Priya Nair"])
    recording = io.BytesIO(create_audio(18))
    audio = store_upload(context.runtime, priya.advisor.id, uuid4(), recording, "Recording.mp3")
    priya.send(1, "16:24", "", [audio.id])


class Thread:
    def __init__(self, context: SeedContext, channel: Channel, names: Sequence[str]) -> None:
        self.context = context
        self.channel = channel
        self.advisor = context.get_user(ADVISOR)
        self.contacts = {name: context.get_contact(name) for name in names}

    def send(self, days_ago: int, time: str, body: str, media_ids: Sequence[UUID] = ()) -> None:
        with self.context.begin_at(self.context.get_past_time(days_ago, time)) as transaction:
            conversation = conversations.get_or_create_conversation(
                transaction, self.channel, list(self.contacts.values())
            )
            conversations.mark_read(transaction, conversation, transaction.now)
            outbound.add_outbound_message(transaction, conversation, body, media_ids=media_ids)
        self.context.deliver_messages()

    def receive(
        self, days_ago: int, time: str, name: str, body: str, media_ids: Sequence[UUID] = ()
    ) -> None:
        is_on_chat_network = self.channel is Channel.CHAT_NETWORK
        inbound = InboundMessage(
            provider_message_id=str(uuid4()),
            channel=self.channel,
            sender=self.contacts[name].phone,
            sender_chat_network_id=name.lower().replace(" ", ".") if is_on_chat_network else None,
            recipient=self.advisor.get_business_number(),
            group_recipients=[contact.phone for contact in self.contacts.values()],
            body=body,
            media_ids=media_ids,
        )
        with self.context.begin_at(self.context.get_past_time(days_ago, time)) as transaction:
            receive_message(transaction, inbound)
