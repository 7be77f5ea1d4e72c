from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.automations import sending


@run_periodically(timedelta(seconds=5))
def start_due_automations(runtime: Runtime) -> None:
    with runtime.read() as transaction:
        rule_ids = sending.list_due_rule_ids(transaction)
    for rule_id in rule_ids:
        with runtime.begin() as transaction:
            sending.start_run(transaction, rule_id)


@handle_job(sending.RUN_JOB)
def run_automation(runtime: Runtime, rule_id: UUID) -> None:
    with runtime.read() as transaction:
        contact_ids = sending.list_due_contact_ids(transaction, rule_id)
    for contact_id in contact_ids:
        with runtime.begin() as transaction:
            sending.send_to_contact(transaction, rule_id, contact_id)
    with runtime.begin() as transaction:
        sending.publish_skips(transaction, rule_id)
