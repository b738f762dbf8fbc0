from typing import Annotated

from fastapi import Query

from topset.core.fields import Timestamp

DeletionTime = Annotated[
    Timestamp | None, Query(alias="updatedAt", description="The time of an offline deletion. Defaults to now")
]
