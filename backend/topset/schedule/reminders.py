from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.dependencies import AppGateways, AppSettings
from topset.core.push import PushGateway, PushPayload
from topset.schedule.models import ScheduledWorkout, ScheduleStatus

# A reminder expires when its workout starts, but one that is due at the start needs time to be delivered.
MIN_REMINDER_LIFETIME = timedelta(minutes=1)


@dataclass(frozen=True)
class ReminderScheduler:
    push: PushGateway
    time_zone: ZoneInfo

    async def cancel_reminder(self, session: AsyncSession, workout: ScheduledWorkout) -> None:
        if workout.notification_id:
            await self.push.cancel_notification(session, workout.notification_id)
            workout.notification_id = None

    async def replace_reminder(self, session: AsyncSession, workout: ScheduledWorkout, now: datetime) -> None:
        """Cancel the reminder, then schedule a new one if `workout` is planned and has not started."""
        await self.cancel_reminder(session, workout)
        if workout.status is not ScheduleStatus.PLANNED or workout.starts_at <= now:
            return
        # Subtracting in UTC keeps the offset exact across a daylight saving change.
        due_at = workout.starts_at.astimezone(UTC) - timedelta(minutes=workout.reminder_minutes)
        payload = PushPayload(
            title=workout.title,
            body=f"Your workout starts {workout.starts_at.astimezone(self.time_zone):%A at %H:%M}.",
            url=f"topset://schedule/{workout.id}",
            expires_at=max(workout.starts_at, due_at + MIN_REMINDER_LIFETIME),
        )
        workout.notification_id = await self.push.schedule_notification(session, workout.member_id, due_at, payload)


async def get_reminder_scheduler(gateways: AppGateways, settings: AppSettings) -> ReminderScheduler:
    return ReminderScheduler(gateways.push, settings.club_time_zone)


Reminders = Annotated[ReminderScheduler, Depends(get_reminder_scheduler)]
