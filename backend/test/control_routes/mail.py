from fastapi import APIRouter

from topset.core.dependencies import AppGateways

router = APIRouter()


@router.get("/mail")
async def list_sent_mails(gateways: AppGateways, recipient: str):
    return [mail for mail in gateways.mailer.sent_mails if mail.recipient == recipient]


@router.put("/mail/rejected-recipients", status_code=204)
async def set_rejected_recipients(gateways: AppGateways, recipients: list[str]):
    gateways.mailer.rejected_recipients = set(recipients)
