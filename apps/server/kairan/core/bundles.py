from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle


class DictBundle(Bundle[dict[str, Any]]):
    """Selects several columns as one dictionary, for a nested object of a response model."""

    # `Any` follows the signature of the overridden method.
    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[..., Any]], labels: Sequence[str]
    ) -> Callable[[Any], dict[str, Any]]:
        column_readers = list(zip(labels, procs, strict=True))
        return lambda row: {label: read_column(row) for label, read_column in column_readers}
