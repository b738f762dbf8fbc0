from topset.core.errors import ApiError


class ProviderError(ApiError):
    """The provider rejected the request or the club's configuration, or sent an invalid response."""

    status_code = 502
    code = "provider_error"


class ProviderUnavailableError(ProviderError):
    """A timeout, rate limit or outage."""

    status_code = 503
    code = "provider_unavailable"


class AccessTokenRejectedError(ProviderError):
    """The request can succeed after a token refresh."""


class GrantRejectedError(ProviderError):
    """The member must give consent again."""

    status_code = 409
    code = "link_expired"


class HealthProfileMissingError(ProviderError):
    status_code = 409
    code = "health_profile_missing"
