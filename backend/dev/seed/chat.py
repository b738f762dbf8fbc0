from datetime import datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from topset.chat.images import attach_image, upload_image
from topset.chat.models import ChatThread, Message
from topset.core.settings import Settings
from topset.users.models import Role, User

COACH, MEMBER = Role.COACH, Role.MEMBER
IMAGE_CAPTION = "Loaded and ready. The new plates are lovely."

# The sender, day offset, hour, minute and text.
SeedMessage = tuple[Role, int, int, int, str]

MEMBER_MESSAGES: list[SeedMessage] = [
    (COACH, -9, 8, 5, "Your new block is in the app. Same three days, a little more bench volume."),
    (MEMBER, -9, 8, 31, "Looks good! Should I still pause the first rep?"),
    (COACH, -9, 8, 34, "Yes, one second on the chest. Touch and go for the rest."),
    (MEMBER, -5, 19, 12, "Left shoulder felt a bit tight on the last set. No pain, just stiff."),
    (COACH, -5, 19, 40, "Thanks for telling me. Add two sets of face pulls to your warm-up."),
    (COACH, -5, 19, 41, "If it's still there next week, we'll look at your grip width."),
    (MEMBER, -3, 17, 48, IMAGE_CAPTION),
    (COACH, -3, 18, 2, "Enjoy! How's the shoulder?"),
    (MEMBER, -3, 18, 55, "Much better, the warm-up helped."),
    (COACH, -1, 9, 14, "Missed you this morning. All good?"),
    (MEMBER, -1, 9, 40, "Stuck at work. I'll be in tomorrow."),
    (COACH, 0, 7, 2, "Bench today. If the first set moves well, go for 105 on the second."),
]
# For each of the coach's first clients: how many of the last messages are unread, and the messages.
CLIENT_THREADS: list[tuple[int, list[SeedMessage]]] = [
    (
        2,
        [
            (COACH, -2, 12, 10, "Strong squats this week. Keep the same load next time."),
            (MEMBER, 0, 6, 48, "I'm travelling next week and the hotel only has dumbbells."),
            (MEMBER, 0, 6, 49, "Could you swap a few exercises for me?"),
        ],
    ),
    (1, [(MEMBER, -1, 20, 15, "Struggling to hit my protein on rest days. Any vegetarian ideas?")]),
    (
        0,
        [
            (MEMBER, -2, 18, 20, "Finally got that deadlift off the floor!"),
            (COACH, -2, 18, 26, "I saw it from across the room. Well earned."),
        ],
    ),
    (1, [(MEMBER, -1, 13, 5, "Exams are over. Can we go back to four days a week?")]),
    (0, [(COACH, -12, 10, 30, "Haven't seen you in a while. Shall we start with something short?")]),
]


def draw_barbell() -> BytesIO:
    image = Image.new("RGB", (1200, 900), "#DAD5CC")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 600, 1200, 900), "#2E2D33")
    canvas.polygon([(390, 600), (810, 600), (900, 900), (300, 900)], "#C8975A")
    for window_x in (130, 470, 810):
        canvas.rectangle((window_x, 70, window_x + 260, 330), "#C4E1F2", "#3B3A42", 12)
    canvas.rounded_rectangle((70, 558, 1130, 582), 10, "#9EA3AD")
    for offset, radius, color in [(310, 180, "#C9372C"), (362, 180, "#2459B8"), (414, 110, "#F1F1EE")]:
        for center_x in (600 - offset, 600 + offset):
            canvas.rounded_rectangle((center_x - 24, 570 - radius, center_x + 24, 570 + radius), 16, color)
    output = BytesIO()
    image.save(output, "PNG")
    return output


def get_send_time(club: SeedClub, day_offset: int, hour: int, minute: int) -> datetime:
    """Cap the time, because a message of today must not be in the future when the seed runs early."""
    return min(club.get_local_time(day_offset, hour, minute), club.now - timedelta(minutes=1))


async def insert_thread(
    session: AsyncSession,
    settings: Settings,
    club: SeedClub,
    member: User,
    unread_count: int,
    messages: list[SeedMessage],
) -> None:
    thread = ChatThread(member_id=member.id, coach_id=club.coach.id, last_sequence=len(messages))
    session.add(thread)
    await session.flush()
    for sequence, (role, day_offset, hour, minute, text) in enumerate(messages, 1):
        sender = club.coach if role is COACH else member
        sent_at = get_send_time(club, day_offset, hour, minute)
        message = Message(
            thread_id=thread.id,
            sequence=sequence,
            sender_id=sender.id,
            client_id=uuid4().hex,
            text=text,
            sent_at=sent_at,
            read_at=sent_at if sequence <= len(messages) - unread_count else None,
        )
        if text == IMAGE_CAPTION:
            message.image_path = await upload_image(session, settings, sender, thread.id, draw_barbell(), sent_at)
            await attach_image(session, sender, thread.id, message.image_path)
        session.add(message)


async def seed_chat(session: AsyncSession, settings: Settings, club: SeedClub) -> None:
    await insert_thread(session, settings, club, club.member, 1, MEMBER_MESSAGES)
    for client, (unread_count, messages) in zip(club.clients, CLIENT_THREADS, strict=False):
        await insert_thread(session, settings, club, client, unread_count, messages)
