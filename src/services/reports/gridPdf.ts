import {
    type ClientRound,
    MAX_GRID_COLUMNS,
} from '@wardline/domain/reports/clientSchemas'
import { html, type Html } from '@wardline/domain/text/html'
import type { ReportLocale } from './figures'
import { buildGrids, type GridBlock, type GridCell } from './grid'
import { getToneStyle } from './pdfTemplate'

const NAME_PERCENT = { min: 17, max: 25 }
const ROUND_PERCENT = { min: 10, max: 25 }
/** A block with no more rows than this stays on one page. */
const MAX_UNBROKEN_ROWS = 15

function renderText({ text, marks }: GridCell): Html {
    const reference = marks && html`<sup>${marks}</sup>`
    return html`${text}${reference}`
}

function renderCell(cell: GridCell | undefined): Html {
    return html`<td style="${getToneStyle(cell?.tone)}">
        ${cell && renderText(cell)}
    </td>`
}

function renderBlock(
    { rows, columns }: GridBlock,
    width: number,
    { t }: ReportLocale,
): Html {
    const nameWidth =
        width * ROUND_PERCENT.min + NAME_PERCENT.max > 100
            ? NAME_PERCENT.min
            : NAME_PERCENT.max
    const roundWidth = Math.min(ROUND_PERCENT.max, (100 - nameWidth) / width)
    const tableWidth = nameWidth + roundWidth * columns.length
    const headings = columns.map(
        (column) =>
            html`<th><small>${column.day}</small> ${renderText(column)}</th>`,
    )
    const lines = rows.map(
        ({ name }, row) =>
            html`<tr>
                <th>${name}</th>
                ${columns.map(({ cells }) => renderCell(cells[row]))}
            </tr>`,
    )
    const walkers = columns.map(
        ({ patrollers }) => html`<td>${patrollers}</td>`,
    )
    return html`<table
        class="times ${rows.length <= MAX_UNBROKEN_ROWS ? 'unbroken' : 'dense'}"
        style="width: ${tableWidth}%"
    >
        <thead>
            <tr>
                <th style="width: ${(100 * nameWidth) / tableWidth}%">
                    ${t('reports.columns.round')}
                </th>
                ${headings}
            </tr>
        </thead>
        <tbody>
            ${lines}
            <tr class="walkers">
                <th>${t('reports.patroller')}</th>
                ${walkers}
            </tr>
        </tbody>
    </table>`
}

export function renderGrids(
    rounds: readonly ClientRound[],
    reportLocale: ReportLocale,
): Html[] {
    return buildGrids(rounds, MAX_GRID_COLUMNS, reportLocale).map(
        ({ title, width, blocks, footnotes }) => {
            const notes = footnotes.map(
                (note, index) =>
                    html`<p class="footnote">
                        <sup>${index + 1}</sup> <bdi>${note}</bdi>
                    </p>`,
            )
            return html`<h2>${title}</h2>
                ${blocks.map((block) => renderBlock(block, width, reportLocale))}${notes}`
        },
    )
}
