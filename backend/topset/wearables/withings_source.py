from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
from pydantic import BaseModel, Field

from topset.wearables.errors import (
    AccessTokenRejectedError,
    GrantRejectedError,
    ProviderError,
    ProviderUnavailableError,
)
from topset.wearables.gateway import WearableRecord
from topset.wearables.http import ProviderHttp, parse_response

MEASURE_URL = "https://wbsapi.withings.net/measure"
METRICS_BY_TYPE = {1: "weightKg", 6: "bodyFatPct"}
MEASUREMENT_CATEGORY = 1
AMBIGUOUS_USER_ATTRIB = 1

SUCCESS_STATUS = 0
INVALID_PARAMETERS_STATUS = 503
AUTHENTICATION_FAILURE_STATUSES = {100, 101, 102, 200, 401}
TRANSIENT_STATUSES = {522, 601}


class StatusResponse(BaseModel):
    status: int
    error: str = ""


class Measure(BaseModel):
    value: int
    type: int
    unit: int


class MeasureGroup(BaseModel):
    grpid: int
    attrib: int
    category: int
    date: int
    measures: list[Measure]


class MeasurePage(BaseModel):
    measuregrps: list[MeasureGroup] = Field(default_factory=list)
    more: int = 0
    offset: int = 0


class MeasureResponse(BaseModel):
    body: MeasurePage


def check_response(response: httpx.Response) -> None:
    """Withings reports errors in the `status` field of an HTTP 200 response."""
    result = parse_response(response, StatusResponse)
    message = f"Withings returned status {result.status}"
    if result.status in AUTHENTICATION_FAILURE_STATUSES:
        raise AccessTokenRejectedError(message)
    if result.status == INVALID_PARAMETERS_STATUS and "invalid refresh_token" in result.error.lower():
        raise GrantRejectedError(message)
    if result.status in TRANSIENT_STATUSES:
        raise ProviderUnavailableError(message)
    if result.status != SUCCESS_STATUS:
        raise ProviderError(message)


def convert_group(group: MeasureGroup) -> list[WearableRecord]:
    if group.category != MEASUREMENT_CATEGORY or group.attrib == AMBIGUOUS_USER_ATTRIB:
        return []
    return [
        WearableRecord(
            external_id=f"{group.grpid}:{measure.type}",
            metric=METRICS_BY_TYPE[measure.type],
            value=measure.value * 10**measure.unit,
            taken_at=datetime.fromtimestamp(group.date, UTC),
        )
        for measure in group.measures
        if measure.type in METRICS_BY_TYPE
    ]


@dataclass(frozen=True, repr=False)
class WithingsSource:
    http: ProviderHttp
    access_token: str
    is_first_sync: bool
    now: datetime

    async def pull_measurements(self, since: datetime) -> list[WearableRecord]:
        """`since` is a measurement time in the first sync, and a creation or modification time afterwards."""
        fields: dict[str, str | int] = {
            "action": "getmeas",
            "meastypes": ",".join(map(str, METRICS_BY_TYPE)),
            "category": MEASUREMENT_CATEGORY,
        }
        if self.is_first_sync:
            fields |= {"startdate": int(since.timestamp()), "enddate": int(self.now.timestamp())}
        else:
            fields["lastupdate"] = int(since.timestamp())

        records: list[WearableRecord] = []
        while True:
            response = await self.http.send_request("POST", MEASURE_URL, self.access_token, data=fields)
            check_response(response)
            page = parse_response(response, MeasureResponse).body
            records += [record for group in page.measuregrps for record in convert_group(group)]
            if not page.more:
                return records
            fields["offset"] = page.offset
