"""How the receptionist speaks to a caller, waits for the reply and hangs up."""

from uuid import UUID

from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls import engine, state_machine
from ledgerline.modules.calls.changes import change_call, lock_call
from ledgerline.modules.calls.milestones import Milestone, report_milestone
from ledgerline.modules.calls.models import CallPrompt, CallState
from ledgerline.providers.voice.events import EndReason, PromptFinished
from ledgerline.providers.voice.protocol import Prompt


def play_prompt(runtime: Runtime, call_id: UUID, prompt: Prompt) -> None:
    """Start playing `prompt`; Milestone.PROMPT_FINISHED follows with its id.

    Does nothing if the receptionist is no longer on the call. After a ProviderError, call it
    again with the same `prompt.id`: the engine plays each id once.
    """
    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        row = transaction.session.get(CallPrompt, prompt.id)
        if call.state is not CallState.RECEPTIONIST or (row and row.finished_at):
            return
        if row is None:
            transaction.insert(
                CallPrompt(id=prompt.id, call_id=call_id, created_at=transaction.now)
            )
    voice_engine = engine.get_engine(runtime)
    # This can run before the plan that answers the caller has been sent.
    voice_engine.apply_plan(engine.build_plan(call))
    voice_engine.play_prompt(call.region, call.id, prompt)


def finish_prompt(runtime: Runtime, event: PromptFinished) -> None:
    with runtime.begin() as transaction:
        prompt = transaction.session.get_one(CallPrompt, event.prompt_id, with_for_update=True)
        if prompt.finished_at is None:
            prompt.finished_at = transaction.now
            report_milestone(transaction, Milestone.PROMPT_FINISHED, prompt.id)


def end_receptionist_call(runtime: Runtime, call_id: UUID) -> None:
    with change_call(runtime, call_id) as (transaction, call):
        if call.state is CallState.RECEPTIONIST:
            state_machine.end_call(transaction, call, EndReason.HUNG_UP)
