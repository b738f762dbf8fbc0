from datetime import timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from topset.announcements.models import Announcement, AnnouncementRead

# Age in days, whether it was pushed, title and body.
PUBLISHED_ANNOUNCEMENTS = [
    (
        0,
        True,
        "New lifting platforms are in",
        "Three new oak platforms are ready along the river windows, each with its own rack and a full set of "
        "calibrated plates.\n\nPlease keep deadlifts and Olympic lifts on the platforms, and share them between sets "
        "from 17:00 to 20:00.\n\nChalk is welcome. Brushes hang beside each rack.",
    ),
    (
        4,
        True,
        "Club meet: entries open",
        "Squat, bench and deadlift, with three attempts each and friendly judges. First-timers are very welcome."
        "\n\nEntry is free for members. Sign up at the front desk by the end of the month.",
    ),
    (
        12,
        False,
        "Earlier opening on weekdays",
        "You asked, so we now open at 05:30 from Monday to Friday. Weekends stay at 08:00 to 20:00.",
    ),
    (
        23,
        False,
        "Saturday technique clinic",
        "Our coaches look at one lift every Saturday at 10:00. Bring your questions. No booking needed.",
    ),
    (41, True, "The sauna is open again", "The new heater is in. Thank you for bearing with us."),
    (
        66,
        False,
        "Lost property: belts, bottles and one very nice pair of lifting shoes",
        "Have a look in the box at the front desk. Anything left after four weeks goes to charity.",
    ),
]


async def seed_announcements(session: AsyncSession, club: SeedClub) -> None:
    for age_days, is_pushed, title, body in PUBLISHED_ANNOUNCEMENTS:
        published_at = club.now - timedelta(days=age_days, minutes=40)
        announcement = Announcement(
            author_id=club.staff.id,
            title=title,
            body=body,
            published=True,
            published_at=published_at,
            notification_id=uuid4() if is_pushed else None,
            created_at=published_at,
        )
        session.add(announcement)
        await session.flush()
        if age_days > 0:
            session.add(AnnouncementRead(announcement_id=announcement.id, user_id=club.member.id, read_at=club.now))
    draft_body = "For one week, every member can bring a guest for free. Dates to follow."
    session.add(
        Announcement(author_id=club.staff.id, title="Bring a friend week", body=draft_body, created_at=club.now)
    )
