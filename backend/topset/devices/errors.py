from topset.core.errors import ApiError


class ProviderNotConfiguredError(ApiError):
    status_code = 409
    code = "provider_not_configured"


class NotConnectedError(ApiError):
    status_code = 409
    code = "not_connected"


class InvalidAuthorizationError(ApiError):
    status_code = 409
    code = "invalid_authorization"


class ConsentDeniedError(ApiError):
    status_code = 409
    code = "consent_denied"
