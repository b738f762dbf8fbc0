from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from topset.core.fields import Text
from topset.core.pagination import Page
from topset.core.schemas import Schema

MAX_TEXT_LENGTH = 2000


class MessageInput(Schema):
    thread_id: UUID
    client_id: Text = Field(min_length=1, max_length=64, description="Unique per sender, and the same on a retry")
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] | None = None
    image_path: Annotated[Text, Field(min_length=1, max_length=200)] | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image_path:
            raise ValueError("text must not be empty unless imagePath is set")
        return self


class MessageReadInput(Schema):
    thread_id: UUID
    up_to: UUID = Field(description="The id of the newest message that the reader has seen")


class MessageReference(Schema):
    id: UUID


class MessageOutput(MessageReference):
    thread_id: UUID
    sequence: int
    sender_id: UUID
    client_id: str
    text: str | None
    image_path: str | None
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[MessageOutput]):
    """Newest first."""


class ReadReceiptOutput(MessageReference):
    """The reader has read every received message through `up_to_sequence`. `id` is the newest of them."""

    thread_id: UUID
    reader_id: UUID
    up_to_sequence: int
    read_at: datetime


class ParticipantOutput(Schema):
    id: UUID
    name: str
    avatar_url: str | None


class ThreadOutput(Schema):
    id: UUID
    member_id: UUID
    coach_id: UUID
    peer: ParticipantOutput = Field(description="The participant who is not the signed-in user")
    is_open: bool = Field(description="False for a member's thread with an earlier coach, which is read-only")
    last_message: MessageOutput | None
    unread_count: int


class ThreadPage(Page[ThreadOutput]):
    """Ordered by id, so that a new message moves no thread between pages."""


class ChatImageOutput(Schema):
    image_path: str
