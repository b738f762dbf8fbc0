import asyncio
from datetime import UTC, datetime

from topset.core.jobs import schedule_jobs


async def test_nightly_job_runs_at_start_up_on_the_injected_clock(app, clock):
    clock.set_time(datetime(2040, 6, 1, tzinfo=UTC))
    run_times = asyncio.Queue()

    async def record_run_time(context):
        await run_times.put(context.now)

    with schedule_jobs(app, interval_jobs=[], nightly_jobs=[record_run_time]):
        run_time = await asyncio.wait_for(run_times.get(), timeout=20)

    assert run_time.year == 2040
