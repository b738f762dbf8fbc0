from pydantic import Field

from topset.core.fields import Text
from topset.core.schemas import Schema


class HandshakeInput(Schema):
    token: Text = Field(max_length=1000)
