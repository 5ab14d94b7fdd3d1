from cornerflag.core.errors import InvalidInputError, PayloadTooLargeError


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"
