from uuid import UUID

from sqlalchemy import delete

from ledgerline.core.jobs import handle_job
from ledgerline.core.runtime import Runtime
from ledgerline.modules.notifications import service
from ledgerline.modules.notifications.models import PendingPush, PushToken, PushType
from ledgerline.providers.push.protocol import PushAlert, PushTarget


@handle_job(service.SEND_PUSH_JOB)
def send_push(runtime: Runtime, push_id: UUID) -> None:
    """A ProviderError propagates, so that the job is retried until the push expires."""
    with runtime.read() as transaction:
        push = transaction.session.get(PendingPush, push_id)
        if push is None:
            return
        push_token = transaction.session.scalar(
            service.SELECT_VALID_PUSH_TOKENS.where(PushToken.id == push.push_token_id),
            {"now": transaction.now},
        )
    gateway = runtime.providers.push
    if gateway and push_token and push.expires_at > transaction.now:
        target = PushTarget(push_token.platform, push_token.token)
        if push_token.type is PushType.VOIP:
            gateway.send_voip_push(target, push.payload, push.expires_at - transaction.now)
        else:
            gateway.send_alert(target, PushAlert(**push.payload))
    with runtime.begin() as transaction:
        transaction.session.execute(delete(PendingPush).where(PendingPush.id == push_id))
