from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from topset.core.context import TransactionContext, open_transaction_context

JOB_INTERVAL_SECONDS = 15
# Later than the hours that a daylight saving change skips or repeats.
NIGHTLY_JOB_HOUR = 4

# Every worker runs every job, so a job must be idempotent or claim its rows with SKIP LOCKED.
Job = Callable[[TransactionContext], Awaitable[None]]


async def run_job(app: FastAPI, job: Job) -> None:
    async with open_transaction_context(app) as context:
        await job(context)


@contextmanager
def schedule_jobs(app: FastAPI, interval_jobs: Sequence[Job], nightly_jobs: Sequence[Job]) -> Iterator[None]:
    """Run `interval_jobs` every JOB_INTERVAL_SECONDS, and `nightly_jobs` at start-up and each night at the club."""
    scheduler = AsyncIOScheduler(timezone=app.state.settings.club_time_zone, job_defaults={"misfire_grace_time": None})
    for job in interval_jobs:
        scheduler.add_job(run_job, "interval", [app, job], name=job.__name__, seconds=JOB_INTERVAL_SECONDS)
    for job in nightly_jobs:
        scheduler.add_job(
            run_job, "cron", [app, job], name=job.__name__, hour=NIGHTLY_JOB_HOUR, next_run_time=datetime.now(UTC)
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
