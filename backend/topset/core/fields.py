"""Input types that reject what PostgreSQL or JSON cannot represent. Add limits with `Field`, so OpenAPI lists them."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, EmailStr, Field, StringConstraints

MIN_YEAR = 1900
MAX_YEAR = 2200


def normalize_timestamp(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value.astimezone(UTC)


# The pattern rejects NUL. Pydantic rejects lone surrogates in every constrained string.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Integer = Annotated[int, Field(strict=True)]
Number = Annotated[float, Field(strict=True, allow_inf_nan=False)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
