"""Every feature's routers, socket events and jobs."""

from typing import Any

from topset.accounts.router import router as accounts_router
from topset.announcements.router import router as announcements_router
from topset.auth.router import router as auth_router
from topset.chat.events import CHAT_EVENTS
from topset.chat.jobs import prune_unattached_images
from topset.chat.router import router as chat_router
from topset.clients.router import router as clients_router
from topset.core.jobs import Job
from topset.devices.callback_router import router as device_callback_router
from topset.devices.jobs import prune_device_authorizations
from topset.devices.router import router as devices_router
from topset.exercise_edits.router import router as exercise_edits_router
from topset.exercise_history.router import router as exercise_history_router
from topset.exercises.router import router as exercises_router
from topset.foods.router import router as foods_router
from topset.goals.router import router as goals_router
from topset.health.router import router as health_router
from topset.log_writes.router import router as log_writes_router
from topset.measurements.router import router as measurements_router
from topset.memberships.router import router as memberships_router
from topset.notifications.jobs import emit_due_notifications, prune_notifications
from topset.notifications.router import router as notifications_router
from topset.nutrition_targets.router import router as nutrition_targets_router
from topset.passes.router import router as passes_router
from topset.password_codes.router import router as password_codes_router
from topset.personal_bests.router import router as personal_bests_router
from topset.photos.router import router as photos_router
from topset.plans.router import router as plans_router
from topset.profile.router import router as profile_router
from topset.realtime.events import SocketEvent
from topset.realtime.jobs import disconnect_expiring_sockets
from topset.schedule.jobs import mark_missed_workouts
from topset.schedule.router import router as schedule_router
from topset.workouts.router import router as workouts_router

PUBLIC_ROUTERS = [
    auth_router,
    device_callback_router,
    health_router,
    password_codes_router,
]
AUTHENTICATED_ROUTERS = [
    accounts_router,
    announcements_router,
    chat_router,
    clients_router,
    devices_router,
    exercise_edits_router,
    exercise_history_router,
    exercises_router,
    foods_router,
    goals_router,
    log_writes_router,
    measurements_router,
    memberships_router,
    notifications_router,
    nutrition_targets_router,
    passes_router,
    personal_bests_router,
    photos_router,
    plans_router,
    profile_router,
    schedule_router,
    workouts_router,
]
SOCKET_EVENTS: list[SocketEvent[Any]] = [*CHAT_EVENTS]
INTERVAL_JOBS: list[Job] = [
    disconnect_expiring_sockets,
    emit_due_notifications,
]
NIGHTLY_JOBS: list[Job] = [
    mark_missed_workouts,
    prune_device_authorizations,
    prune_notifications,
    prune_unattached_images,
]
