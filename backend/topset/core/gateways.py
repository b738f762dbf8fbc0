from dataclasses import dataclass

from topset.core.clock import Clock
from topset.core.push import PushGateway
from topset.core.sockets import SocketGateway
from topset.mail.gateway import Mailer
from topset.wearables.gateway import WearableGateway


@dataclass(frozen=True)
class Gateways:
    """The external systems that an entry point passes to `create_app`."""

    clock: Clock
    push: PushGateway
    sockets: SocketGateway
    mailer: Mailer
    wearables: WearableGateway
