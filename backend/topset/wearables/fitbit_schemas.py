"""Response bodies of the Google Health API v4 and of Google's token endpoint."""

from pydantic import AwareDatetime, BaseModel, Field

from topset.core.schemas import Schema


class TokenResponse(BaseModel):
    access_token: str
    refresh_token: str | None = None


class ErrorDetail(Schema):
    reason: str = ""


class ErrorStatus(Schema):
    details: list[ErrorDetail] = Field(default_factory=list)


class ErrorResponse(Schema):
    # A string from the OAuth endpoints, an object from the API.
    error: ErrorStatus | str

    def get_reasons(self) -> set[str]:
        return {self.error} if isinstance(self.error, str) else {detail.reason for detail in self.error.details}


class SampleTime(Schema):
    physical_time: AwareDatetime


class Weight(Schema):
    # Google's JSON encoding can omit a number whose value is 0.
    weight_grams: float = 0
    sample_time: SampleTime


class BodyFat(Schema):
    percentage: float = 0
    sample_time: SampleTime


class CivilDate(Schema):
    year: int
    month: int
    day: int


class DailyRestingHeartRate(Schema):
    beats_per_minute: float = 0
    date: CivilDate


class DataSource(Schema):
    platform: str = ""


class DataPoint(Schema):
    name: str = ""
    data_source: DataSource = Field(default_factory=DataSource)
    weight: Weight | None = None
    body_fat: BodyFat | None = None
    daily_resting_heart_rate: DailyRestingHeartRate | None = None


class DataPointPage(Schema):
    data_points: list[DataPoint] = Field(default_factory=list)
    next_page_token: str | None = None
