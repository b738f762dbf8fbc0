from dataclasses import dataclass

from topset.core.clock import Clock


@dataclass(frozen=True)
class Gateways:
    """The external systems that an entry point passes to `create_app`."""

    clock: Clock
