"""Fitbit measurements, read from the Google Health API v4."""

import random
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import httpx

from topset.wearables.errors import (
    AccessTokenRejectedError,
    GrantRejectedError,
    HealthProfileMissingError,
    ProviderError,
    ProviderUnavailableError,
)
from topset.wearables.fitbit_schemas import DataPoint, DataPointPage, ErrorResponse
from topset.wearables.gateway import WearableRecord
from topset.wearables.http import ProviderHttp, parse_response

USER_URL = "https://health.googleapis.com/v4/users/me"
GRANT_REJECTION_REASONS = {"invalid_grant", "ACCESS_TOKEN_SCOPE_INSUFFICIENT", "MISSING_OAUTH_SCOPE"}
RETRY_DELAYS_SECONDS = (0.5, 1, 2)
GRAMS_PER_KILOGRAM = 1000

Sleep = Callable[[float], Awaitable[None]]


def check_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    reasons = parse_response(response, ErrorResponse).get_reasons()
    message = f"Google returned HTTP {response.status_code} with reasons {sorted(reasons)}"
    if reasons & GRANT_REJECTION_REASONS:
        raise GrantRejectedError(message)
    if "ACCOUNT_NOT_LINKED" in reasons:
        raise HealthProfileMissingError(message)
    raise ProviderError(message)


def convert_data_point(point: DataPoint, time_zone: ZoneInfo) -> WearableRecord | None:
    if weight := point.weight:
        weight_kg = weight.weight_grams / GRAMS_PER_KILOGRAM
        return WearableRecord(point.name, "weightKg", weight_kg, weight.sample_time.physical_time)
    if body_fat := point.body_fat:
        return WearableRecord(point.name, "bodyFatPct", body_fat.percentage, body_fat.sample_time.physical_time)
    if heart_rate := point.daily_resting_heart_rate:
        noon = datetime(heart_rate.date.year, heart_rate.date.month, heart_rate.date.day, 12, tzinfo=time_zone)
        return WearableRecord(f"restingHr:{noon.date()}", "restingHr", heart_rate.beats_per_minute, noon)
    return None


@dataclass(frozen=True, repr=False)
class FitbitSource:
    http: ProviderHttp
    access_token: str
    time_zone: ZoneInfo
    sleep: Sleep

    async def pull_measurements(self, since: datetime) -> list[WearableRecord]:
        since_time = f"{since.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        since_date = since.astimezone(self.time_zone).date()
        points = [
            *await self._fetch_points("weight", f'weight.sample_time.physical_time >= "{since_time}"'),
            *await self._fetch_points("body-fat", f'body_fat.sample_time.physical_time >= "{since_time}"'),
            *await self._fetch_points("daily-resting-heart-rate", f'daily_resting_heart_rate.date >= "{since_date}"'),
        ]
        # Fitbit's own points sort last, so they replace another platform's heart rate for the same date.
        points.sort(key=lambda point: point.data_source.platform == "FITBIT")
        records = (convert_data_point(point, self.time_zone) for point in points)
        return list({record.external_id: record for record in records if record}.values())

    async def _fetch_points(self, data_type: str, time_filter: str) -> list[DataPoint]:
        points: list[DataPoint] = []
        params = {"filter": time_filter}
        while True:
            response = await self._get_with_retries(f"{USER_URL}/dataTypes/{data_type}/dataPoints", params)
            if response.status_code == httpx.codes.UNAUTHORIZED:
                raise AccessTokenRejectedError("Google returned HTTP 401")
            check_response(response)
            page = parse_response(response, DataPointPage)
            points += page.data_points
            if not page.next_page_token:
                return points
            params["pageToken"] = page.next_page_token

    async def _get_with_retries(self, url: str, params: dict[str, str]) -> httpx.Response:
        for delay_seconds in RETRY_DELAYS_SECONDS:
            try:
                return await self.http.send_request("GET", url, self.access_token, params=params)
            except ProviderUnavailableError:
                await self.sleep(random.uniform(delay_seconds / 2, delay_seconds))
        return await self.http.send_request("GET", url, self.access_token, params=params)
