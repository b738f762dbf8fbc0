from topset.core.errors import ApiError


class InvalidImageError(ApiError):
    status_code = 422
    code = "image_invalid"


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "image_too_many_pixels"
