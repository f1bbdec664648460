from http import HTTPStatus

from kairan.core.errors import ApiError


class UnsupportedFileError(ApiError):
    def __init__(self, message: str = "File type not supported") -> None:
        super().__init__(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "unsupported_file", message, "file")


class FileTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message, "file")


class StorageUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "Kairan can't reach its file storage right now. Try again in a moment."
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "storage_unavailable", message)
