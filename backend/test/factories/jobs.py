from topset.core.jobs import run_job
from topset.registry import INTERVAL_JOBS, NIGHTLY_JOBS


async def run_all_jobs(app):
    """Run every job once, at the time of the app's clock."""
    for job in [*INTERVAL_JOBS, *NIGHTLY_JOBS]:
        await run_job(app, job)
