from typing import Any

from topset.chat.messages import mark_messages_read, send_message
from topset.chat.schemas import MessageInput, MessageReadInput
from topset.realtime.events import SocketEvent

CHAT_EVENTS: list[SocketEvent[Any]] = [
    SocketEvent("message:send", MessageInput, send_message),
    SocketEvent("message:read", MessageReadInput, mark_messages_read),
]
