"""The sample club, with one module per feature. Dates are relative to today."""

from contextlib import aclosing

from sqlmodel import select

from dev.seed.accounts import seed_accounts
from dev.seed.announcements import seed_announcements
from dev.seed.avatars import seed_avatars
from dev.seed.chat import seed_chat
from dev.seed.coaching import seed_coaching
from dev.seed.devices import seed_devices
from dev.seed.invitations import seed_invitations
from dev.seed.nutrition import seed_nutrition
from dev.seed.progress import seed_progress
from dev.seed.workouts import seed_workouts
from topset.core.database import Database
from topset.core.settings import Settings
from topset.users.models import User


async def seed_database_if_empty(settings: Settings) -> None:
    async with aclosing(Database(settings.database_url)) as database, database.begin_transaction() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        club = await seed_accounts(session, settings)
        await seed_avatars(session, settings, club)
        await seed_invitations(session, club, settings)
        await seed_workouts(session, club)
        await seed_nutrition(session, club)
        await seed_coaching(session, club, settings)
        await seed_announcements(session, club)
        await seed_chat(session, settings, club)
        await seed_progress(session, settings, club)
        seed_devices(session, settings, club)
