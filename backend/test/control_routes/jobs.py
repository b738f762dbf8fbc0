from fastapi import APIRouter, Request

from test.factories.jobs import run_all_jobs

router = APIRouter()


@router.post("/jobs", status_code=204)
async def run_jobs(request: Request):
    await run_all_jobs(request.app)
