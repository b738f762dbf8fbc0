from collections.abc import Callable
from dataclasses import dataclass

from dev.discovery import import_submodules
from test.access import cases
from test.api_client import ApiClient


@dataclass(frozen=True)
class Actors:
    """`coach` is assigned to `member`, and `other_coach` to `other_member`."""

    anonymous: ApiClient
    member: ApiClient
    other_member: ApiClient
    coach: ApiClient
    other_coach: ApiClient
    staff: ApiClient


MEMBER_AND_COACH = {"member", "coach"}
SIGNED_IN = {"member", "other_member", "coach", "other_coach", "staff"}
PUBLIC = SIGNED_IN | {"anonymous"}


async def prepare_empty_request(_actors):
    return {}


async def prepare_member_query(actors):
    return {"params": {"memberId": str(actors.member.user.id)}}


@dataclass(frozen=True)
class AccessCase:
    """The actors in `allowed` must get a 2xx. Every other actor must get a 403, or a 401 if anonymous.

    `prepare_request(actors)` runs before each actor's request. It creates the data that the request needs, and returns
    keyword arguments for httpx's `request`, including `url` if `path` has parameters.
    """

    method: str
    path: str
    allowed: set[str]
    prepare_request: Callable = prepare_empty_request


def list_access_cases():
    return [case for module in import_submodules(cases).values() for case in module.CASES]
