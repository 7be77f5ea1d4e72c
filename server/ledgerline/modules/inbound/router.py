from fastapi import APIRouter

from ledgerline.modules.inbound import chat_network, kannel, mm7

router = APIRouter(tags=["webhooks"])
router.include_router(chat_network.router)
router.include_router(kannel.router)
router.include_router(mm7.router)
