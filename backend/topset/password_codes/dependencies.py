from typing import Annotated

from fastapi import Depends

from topset.core.dependencies import AppDatabase, AppGateways, AppSettings
from topset.password_codes.issuing import CodeIssuer


async def get_code_issuer(database: AppDatabase, gateways: AppGateways, settings: AppSettings) -> CodeIssuer:
    return CodeIssuer(database, gateways.mailer, settings)


AppCodeIssuer = Annotated[CodeIssuer, Depends(get_code_issuer)]
