"""Creates outbound, internal and inbound calls."""

from uuid import UUID

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Presence, User
from ledgerline.modules.calls import changes, connections, dialing, engine, legs, state_machine
from ledgerline.modules.calls.models import Call, CallDirection, CallState, LegStatus
from ledgerline.modules.calls.schemas import CallConnectionResponse, PlaceCallRequest
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.providers.voice.events import CallArrived
from ledgerline.providers.voice.protocol import CallPlan, LegKind, Side


def place_call(runtime: Runtime, actor: Actor, request: PlaceCallRequest) -> CallConnectionResponse:
    with runtime.read() as transaction:
        user = accounts.get_user(transaction, actor.user_id)
        team = accounts.get_team(transaction, actor.team_id)
    region = engine.choose_region(runtime, team, request.latencies_ms)
    contact_id = None
    if request.phone is not None:
        phone = normalize_phone_number(request.phone)
        dialing.require_allowed_number(runtime.settings, phone)
        dialing.enforce_call_rate(runtime, user.id)
        contact_id = _get_contact_id(runtime, user, phone)

    with runtime.begin() as transaction:
        content = (actor.session_id, contact_id, request.teammate_id)
        is_repeated = is_repeated_write(transaction, request.id, *content)
        if not is_repeated:
            call = _start_call(transaction, actor, request, region, contact_id)
    if is_repeated:
        return connections.reconnect_call(runtime, actor, request.id, request.offer_sdp)
    return connections.connect_new_leg(runtime, call, actor.user_id, request.offer_sdp)


def receive_call(runtime: Runtime, event: CallArrived) -> None:
    """Ring the number's owner or start the receptionist. Any other call is rejected unrecorded."""
    business_number = _parse_number(event.callee_number)
    caller_number = _parse_number(event.caller_number)
    with runtime.read() as transaction:
        owner = accounts.find_user_by_business_number(transaction, business_number or "")
    call = None
    if owner:
        contact_id = _get_contact_id(runtime, owner, caller_number) if caller_number else None
        with runtime.begin() as transaction:
            call = transaction.session.get(Call, event.call_id) or _start_inbound_call(
                transaction, event, owner.id, contact_id
            )
    rejection = CallPlan(call_id=event.call_id, region=event.region, version=1)
    engine.send_plan(runtime, engine.build_plan(call) if call else rejection)


def _start_call(
    transaction: Transaction,
    actor: Actor,
    request: PlaceCallRequest,
    region: str,
    contact_id: UUID | None,
) -> Call:
    contact = contacts.lock_contact(transaction, contact_id) if contact_id else None
    if contact and contact.blocked:
        raise ConflictError("contact_blocked", "Unblock this contact in Settings to call them.")
    callee = None
    if request.teammate_id:
        callee = accounts.get_active_teammate(transaction, actor.team_id, request.teammate_id)
        if callee.id == actor.user_id:
            raise InvalidInputError("own_number", "You can’t call yourself.", field="teammateId")
    changes.lock_users(transaction, [actor.user_id, callee.id] if callee else [actor.user_id])
    if legs.list_live_legs(transaction, actor.user_id):
        raise ConflictError("already_on_call", "Finish your current call first.")
    if callee and legs.list_live_legs(transaction, callee.id):
        raise ConflictError("teammate_on_call", f"{callee.name} is on another call.")

    user = accounts.get_user(transaction, actor.user_id)
    direction = CallDirection.INTERNAL if callee else CallDirection.OUT
    call = _add_call(transaction, request.id, user, direction, region, contact)
    own_leg = legs.add_leg(
        transaction,
        call,
        LegKind.APP,
        Side.ADVISOR,
        legs.CALL_TIME_LIMIT,
        status=LegStatus.CONNECTED,
        user=user,
    )
    own_leg.session_id = actor.session_id
    if callee:
        call.callee_user_id = callee.id
        timeout = legs.TEAMMATE_RING_TIMEOUT
        legs.add_leg(transaction, call, LegKind.APP, Side.REMOTE, timeout, user=callee)
    else:
        timeout, phone = legs.PHONE_RING_TIMEOUT, call.remote_number
        legs.add_leg(transaction, call, LegKind.PHONE, Side.REMOTE, timeout, dialed_number=phone)
    changes.publish_change(transaction, call)
    return call


def _start_inbound_call(
    transaction: Transaction, event: CallArrived, owner_id: UUID, contact_id: UUID | None
) -> Call | None:
    contact = contacts.lock_contact(transaction, contact_id) if contact_id else None
    if contact and contact.blocked:
        return None
    owner = accounts.lock_user(transaction, owner_id)
    can_answer = _can_answer(transaction, owner)
    call = _add_call(transaction, event.call_id, owner, CallDirection.IN, event.region, contact)
    # Long enough that the advisor's own deadline always comes first.
    timeout = legs.CALL_TIME_LIMIT
    legs.add_leg(transaction, call, LegKind.PHONE, Side.REMOTE, timeout, leg_id=event.leg_id)
    if can_answer:
        timeout = legs.ADVISOR_RING_TIMEOUT
        legs.add_leg(transaction, call, LegKind.APP, Side.ADVISOR, timeout, user=owner)
    else:
        participant = legs.add_participant(call, owner)
        participant.is_missed = participant.is_unseen = True
        state_machine.start_receptionist(transaction, call)
    changes.publish_change(transaction, call)
    return call


def _can_answer(transaction: Transaction, user: User) -> bool:
    team = accounts.get_team(transaction, user.team_id)
    if user.business_hours:
        is_open = user.business_hours.is_open_at(transaction.now, user.timezone)
    else:
        is_open = team.business_hours.is_open_at(transaction.now, team.timezone)
    is_away = user.chosen_presence is Presence.AWAY
    return is_open and not is_away and not legs.list_live_legs(transaction, user.id)


def _add_call(
    transaction: Transaction,
    call_id: UUID,
    owner: User,
    direction: CallDirection,
    region: str,
    contact: Contact | None,
) -> Call:
    call = Call(
        id=call_id,
        team_id=owner.team_id,
        user_id=owner.id,
        business_number=owner.get_business_number(),
        contact=contact,
        remote_number=contact.phone if contact else None,
        direction=direction,
        state=CallState.RINGING,
        region=region,
        started_at=transaction.now,
        engine_checked_at=transaction.now,
        legs=[],
        participants=[],
        recording=None,
    )
    return transaction.insert(call)


def _get_contact_id(runtime: Runtime, owner: User, phone: str) -> UUID:
    # Its own transaction, because the insert's shared lock on the owner would deadlock with a
    # concurrent call's exclusive lock.
    with runtime.begin() as transaction:
        return contacts.get_or_create_contact(transaction, owner, phone).id


def _parse_number(value: str) -> str | None:
    try:
        return normalize_phone_number(value)
    except InvalidPhoneNumberError:
        return None
