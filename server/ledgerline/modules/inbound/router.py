from fastapi import APIRouter

from ledgerline.modules.inbound import kannel

router = APIRouter(tags=["webhooks"])
router.include_router(kannel.router)
