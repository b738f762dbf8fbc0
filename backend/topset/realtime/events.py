from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import ValidationError

from topset.core.context import TransactionContext
from topset.core.error_handler import build_field_error
from topset.core.errors import InvalidInputError
from topset.core.schemas import Schema
from topset.users.models import User

InputT = TypeVar("InputT", bound=Schema)


@dataclass(frozen=True)
class SocketEvent(Generic[InputT]):
    """An event that the app emits. `handler` runs in one transaction, and its result is the acknowledgement."""

    name: str
    input_class: type[InputT]
    handler: Callable[[TransactionContext, User, InputT], Awaitable[Schema | None]]


def parse_payload(input_class: type[InputT], payload: object) -> InputT:
    try:
        return input_class.model_validate(payload)
    except ValidationError as error:
        field_errors = [
            build_field_error({**details, "loc": ("payload", *details["loc"])}) for details in error.errors()
        ]
        raise InvalidInputError(*field_errors) from error
