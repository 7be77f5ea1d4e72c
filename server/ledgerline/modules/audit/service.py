from uuid import UUID

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.audit.models import AuditEntry


def record_action(
    transaction: Transaction,
    actor: Actor,
    action: str,
    description: str,
    *,
    subject_id: UUID | None = None,
) -> None:
    """Log an action in the transaction that performs it.

    `action` is a stable identifier such as `member.deactivated`. `description` is what admins
    read, such as "Deactivated Jordan Park"; it holds no secret and no message text.
    """
    transaction.session.add(
        AuditEntry(
            team_id=actor.team_id,
            actor_id=actor.user_id,
            action=action,
            subject_id=subject_id,
            description=description,
            created_at=transaction.now,
        )
    )
