import type { ReportRows, ReportTable } from '@wardline/domain/reports/schemas'
import { getOffsetMin, toWallTime } from '@wardline/domain/time/siteClock'
import { HOUR } from '@wardline/domain/time/units'
import Papa from 'papaparse'
import { formatUtcOffset } from '../../i18n/formats'
import { type Cell, type Column, getColumns, type TimeCell } from './columns'
import type { ReportLocale } from './figures'

const FORMULA_START = /^[=+\-@\t\r]/

/** Times are `2027-01-14 02:00:00` and lengths of time are `0:01:30`, which spreadsheets read in any region. */
function formatCell(cell: Cell): string | number | null {
    if (cell === null || typeof cell !== 'object') return cell
    if ('at' in cell)
        return toWallTime(cell.at, cell.clock)
            .toISOString()
            .slice(0, 19)
            .replace('T', ' ')
    const span = Math.max(0, cell.span)
    return (
        String(Math.floor(span / HOUR)) +
        new Date(span).toISOString().slice(13, 19)
    )
}

/** In a column of its own, since a spreadsheet takes a time with an offset for text. */
function toOffsetColumn<Row>(
    { heading, cell }: Column<Row>,
    t: ReportLocale['t'],
): Column<Row> {
    return {
        heading: t('reports.columns.offset', { column: heading }),
        cell: (row) => {
            const time = cell(row) as TimeCell | null
            return time && formatUtcOffset(getOffsetMin(time.at, time.clock))
        },
    }
}

export function toCsv<Table extends ReportTable>(
    table: Table,
    rows: readonly ReportRows[Table][],
    { t, formats }: ReportLocale,
): string {
    const columns = getColumns(table, t).flatMap((column) =>
        column.holds === 'time'
            ? [column, toOffsetColumn(column, t)]
            : [column],
    )
    // Where the comma is the decimal mark, spreadsheets expect semicolons.
    const delimiter = (0.5).toLocaleString(formats.locale).includes(',')
        ? ';'
        : ','
    const lines = [
        columns.map(({ heading }) => heading),
        ...rows.map((row) => columns.map(({ cell }) => formatCell(cell(row)))),
    ]
    // Without the byte order mark, Excel does not read the file as UTF-8.
    return (
        Papa.BYTE_ORDER_MARK +
        Papa.unparse(lines, { delimiter, escapeFormulae: FORMULA_START })
    )
}
