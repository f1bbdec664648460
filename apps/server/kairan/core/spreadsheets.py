"""CSV files for spreadsheet programs."""

import csv
import io
from collections.abc import Iterable

from flask import Response

from kairan.core.text import fold_text

FORMULA_PREFIXES = ("=", "+", "-", "@")

# The OpenAPI description of a response from `build_csv_response`.
CSV_RESPONSE = {
    "description": "A CSV file in UTF-8 with a byte order mark.",
    "content": {"text/csv": {"schema": {"type": "string"}}},
}


def build_csv_response(
    file_name: str, header: Iterable[str], rows: Iterable[Iterable[str]]
) -> Response:
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    writer.writerow(header)
    writer.writerows(map(escape_formula, row) for row in rows)
    return Response(
        # Without the byte order mark, Excel decodes the file in the system's legacy code page.
        buffer.getvalue().encode("utf-8-sig"),
        mimetype="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe if `cell` starts with a formula sign, of either character width."""
    return f"'{cell}" if fold_text(cell).lstrip().startswith(FORMULA_PREFIXES) else cell
