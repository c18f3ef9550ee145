"""Reads the company directory from CSV text, as a spreadsheet saves it."""

import csv
import io
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from raumfolio_server.companies.csv_rows import REQUIRED_COLUMNS, CompanyRow
from raumfolio_server.errors import DomainError

DELIMITERS = (",", ";", "\t")
COLUMNS_BY_LETTERS = {column.replace("_", ""): column for column in CompanyRow.model_fields}


class CompanyImportError(DomainError):
    def __init__(self, messages: Sequence[str]) -> None:
        super().__init__("\n".join([*messages, "Nothing was imported."]))


@dataclass(frozen=True)
class CompanyTable:
    columns: set[str]
    ignored_headers: list[str]
    rows_by_number: dict[int, CompanyRow]


def parse_company_csv(text: str) -> CompanyTable:
    """Return the validated rows, or raise CompanyImportError with the errors of all rows."""
    records = _read_records(text)
    header_number = _find_header_number(records)
    header = records[header_number]
    columns = [_get_column_name(cell) for cell in header]
    _validate_header(columns, header_number)

    rows_by_number: dict[int, CompanyRow] = {}
    messages: list[str] = []
    for row_number, cells in records.items():
        if row_number <= header_number or cells == header:
            continue
        if len(cells) > len(header):
            messages.append(
                f"Row {row_number}: {len(cells)} cells, but the header has {len(header)}. "
                "Quote cells that contain the delimiter."
            )
            continue
        values = {name: cell for name, cell in zip(columns, cells, strict=False) if name and cell}
        try:
            rows_by_number[row_number] = CompanyRow.model_validate(values)
        except ValidationError as error:
            messages.extend(_format_cell_error(row_number, detail) for detail in error.errors())
    if messages:
        raise CompanyImportError(messages)
    ignored_headers = [cell for cell in header if cell and not _get_column_name(cell)]
    return CompanyTable({name for name in columns if name}, ignored_headers, rows_by_number)


def _get_column_name(header_cell: str) -> str | None:
    """Match header_cell regardless of case and separators: "Service Area" is service_area."""
    return COLUMNS_BY_LETTERS.get(re.sub(r"[\W_]", "", header_cell.lower()))


def _count_known_columns(cells: Sequence[str]) -> int:
    return sum(_get_column_name(cell) is not None for cell in cells)


def _find_delimiter(text: str) -> str:
    """Return the delimiter that splits some line of text into the most known column names."""
    lines = text.splitlines()
    return max(
        DELIMITERS,
        key=lambda delimiter: max(
            (_count_known_columns(line.split(delimiter)) for line in lines), default=0
        ),
    )


def _read_records(text: str) -> dict[int, list[str]]:
    """Return the non-blank records by spreadsheet row number, without trailing empty cells."""
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=_find_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote silently merges the following rows into one cell.
        strict=True,
    )
    records = {}
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [" ".join(unicodedata.normalize("NFC", cell).split()) for cell in raw_cells]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                records[row_number] = cells
    except csv.Error as error:
        message = f"Row {row_number + 1}: invalid CSV ({error}). Check the quotation marks."
        raise CompanyImportError([message]) from error
    return records


def _find_header_number(records: dict[int, list[str]]) -> int:
    """Return the number of the row with the most known column names. A title may precede it."""
    if not records:
        raise CompanyImportError(["The file is empty."])
    return max(records, key=lambda row_number: _count_known_columns(records[row_number]))


def _validate_header(columns: Sequence[str | None], row_number: int) -> None:
    messages = [
        f"Row {row_number}: the header lacks the column {name}."
        for name in REQUIRED_COLUMNS
        if name not in columns
    ] + [
        f"Row {row_number}: the header repeats the column {name}."
        for name in CompanyRow.model_fields
        if columns.count(name) > 1
    ]
    if messages:
        raise CompanyImportError(messages)


def _format_cell_error(row_number: int, detail: ErrorDetails) -> str:
    location = f"Row {row_number}, column {detail['loc'][0]}"
    if detail["type"] == "missing":
        return f"{location}: the cell is empty."
    return f"{location}, value {detail['input']!r}: {detail['msg']}"
