from collections.abc import Mapping
from dataclasses import asdict, dataclass
from typing import Any

from pydantic import Field

from topset.core.errors import FieldError, InvalidInputError
from topset.measurements.models import MeasurementMetric


@dataclass(frozen=True)
class ValueRange:
    minimum: float
    maximum: float

    def __contains__(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum

    def check_value(self, field: str, value: float) -> None:
        if value not in self:
            message = f"{field} must be between {self.minimum} and {self.maximum}, got {value}"
            raise InvalidInputError(FieldError(field=field, code="out_of_range", message=message))


PLAUSIBLE_RANGES: Mapping[str, ValueRange] = {
    MeasurementMetric.WEIGHT_KG: ValueRange(20, 400),
    MeasurementMetric.BODY_FAT_PCT: ValueRange(2, 70),
    MeasurementMetric.WAIST_CM: ValueRange(40, 250),
    MeasurementMetric.HIP_CM: ValueRange(50, 250),
    MeasurementMetric.CHEST_CM: ValueRange(50, 250),
    MeasurementMetric.ARM_CM: ValueRange(15, 80),
    MeasurementMetric.THIGH_CM: ValueRange(25, 130),
    MeasurementMetric.RESTING_HR: ValueRange(25, 200),
}


def build_value_field(ranges: Mapping[str, ValueRange]) -> Any:
    """A field that admits the values of every metric. OpenAPI lists each metric's own range for the app's forms."""
    return Field(
        ge=min(value_range.minimum for value_range in ranges.values()),
        le=max(value_range.maximum for value_range in ranges.values()),
        json_schema_extra={"x-limitsByMetric": {metric: asdict(value_range) for metric, value_range in ranges.items()}},
    )
