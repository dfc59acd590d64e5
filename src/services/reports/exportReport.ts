import type { Page } from '@wardline/domain/api/fields'
import type { PhotoCopy } from '@wardline/domain/photos/api'
import { MAX_PAGE_SIZE, reportsApi } from '@wardline/domain/reports/api'
import {
    type ClientFilter,
    MAX_PDF_ROWS,
} from '@wardline/domain/reports/clientSchemas'
import type {
    ReportFilter,
    ReportRows,
    ReportTable,
} from '@wardline/domain/reports/schemas'
import { sumCounts } from '@wardline/domain/reports/percentages'
import { fitsGrid } from '@wardline/domain/reports/range'
import pLimit from 'p-limit'
import type { FileSharer } from '../../device/fileSharer/fileSharer'
import { joinParts } from '../../i18n/joinParts'
import type { Api } from '../api'
import { fetchPhotoDataUri } from '../photoDataUri'
import { renderClientReport } from './clientPdf'
import { toCsv } from './csv'
import { countRows } from './figures'
import {
    type PdfDocument,
    type PdfHeader,
    renderPdfDocument,
    type PhotoSources,
} from './pdfTemplate'
import { formatRange } from './formatRange'
import { renderReport, type ReportSubject } from './reportPdf'

export const EXPORT_LIMITS = {
    pdfRows: MAX_PDF_ROWS,
    pdfPhotos: 300,
    csvRows: 50_000,
}
// Beyond this many, full-size photos would make a document too large for a phone to print.
const MAX_STAMPED_PHOTOS = 40
const PHOTO_CONCURRENCY = 4

export interface ExportJob extends PdfHeader {
    readonly api: Api
    readonly fileSharer: FileSharer
    /** Says how many rows and photos there are to fetch. */
    readonly expect: (total: number) => void
    /** Counts those that have come. It throws where the export was cancelled. */
    readonly advance: (count: number) => void
}

function assertWithinLimit(
    { t }: ExportJob,
    limit: number,
    count: number,
    what: 'tooManyRows' | 'tooManyPhotos',
): void {
    if (count > limit) throw new Error(t(`problems.${what}`, { limit }))
}

async function fetchRows<Table extends ReportTable>(
    { api, advance }: ExportJob,
    table: Table,
    filter: ReportFilter,
): Promise<ReportRows[Table][]> {
    const rows: ReportRows[Table][] = []
    const endpoint: (typeof reportsApi)[ReportTable] = reportsApi[table]
    let cursor: string | undefined
    do {
        const page = (await api.call(endpoint, {
            query: { ...filter, cursor, size: MAX_PAGE_SIZE },
        })) as Page<ReportRows[Table]>
        rows.push(...page.items)
        advance(page.items.length)
        cursor = page.next ?? undefined
    } while (cursor)
    return rows
}

/** iOS prints only the images that are inside the document. */
export async function fetchPhotos(
    { api, advance }: ExportJob,
    wanted: ReadonlyMap<string, PhotoCopy>,
): Promise<PhotoSources> {
    const limit = pLimit(PHOTO_CONCURRENCY)
    const sources = await limit
        .map(wanted, async ([photoId, copy]) => {
            const uri = await fetchPhotoDataUri(api, photoId, copy)
            advance(1)
            return [photoId, uri] as const
        })
        .finally(limit.clearQueue)
    return new Map(sources)
}

/** For the document of one round or one alert. */
export function fetchStampedPhotos(
    job: ExportJob,
    ids: readonly string[],
): Promise<PhotoSources> {
    const { size } = new Set(ids)
    const copy = size > MAX_STAMPED_PHOTOS ? 'thumbnail' : 'stamped'
    job.expect(size)
    return fetchPhotos(job, new Map(ids.map((id) => [id, copy])))
}

/** An internal copy says so in its file name too. */
export async function sharePdf(
    job: ExportJob,
    pdf: PdfDocument,
): Promise<void> {
    const file =
        pdf.copy === 'internal'
            ? `${job.t('reports.copy.internal')}, ${pdf.file}`
            : pdf.file
    // Throws where the export was cancelled meanwhile.
    job.advance(0)
    await job.fileSharer.sharePdf(
        file,
        renderPdfDocument(job, { ...pdf, file }),
    )
}

function formatFileName(
    heading: string,
    { filter, siteName }: ReportSubject,
    { formats }: ExportJob,
): string {
    return `${heading}, ${siteName}, ${formatRange(filter, formats.locale, true)}`
}

/** The filter of a report that has a grid: one site, over a night or little more. */
export function toGridFilter({
    siteId,
    ...filter
}: ReportFilter): ClientFilter | null {
    return siteId && fitsGrid(filter) ? { ...filter, siteId } : null
}

export async function exportClientReport(
    job: ExportJob,
    { filter, patrollerName, isNight }: ReportSubject,
    siteId: string,
): Promise<void> {
    const { t, formats } = job
    const report = await job.api.call(reportsApi.client, {
        query: { ...filter, siteId },
    })
    const photoIds = report.occurrences.flatMap(
        (occurrence) => occurrence.photoIds,
    )
    assertWithinLimit(
        job,
        EXPORT_LIMITS.pdfPhotos,
        photoIds.length,
        'tooManyPhotos',
    )
    const photos = await fetchStampedPhotos(job, photoIds)

    const heading = t(`clientReport.${isNight ? 'nightTitle' : 'title'}`, {
        site: report.siteName,
    })
    const range = formatRange(filter, formats.locale, true)
    const zones = report.timeZones.map((zone) =>
        t('admin.sites.zoneTime', { city: formats.zoneCity(zone) }),
    )
    const patroller =
        filter.patrollerId &&
        t('clientReport.onlyPatroller', { name: patrollerName })
    await sharePdf(job, {
        copy: 'client',
        heading,
        subheading: joinParts(range, ...zones, patroller),
        file: `${heading}, ${range}`,
        content: renderClientReport(report, filter, photos, job),
    })
}

export async function exportInternalReport(
    job: ExportJob,
    subject: ReportSubject,
): Promise<void> {
    const { filter } = subject
    const summary = await job.api.call(reportsApi.summary, { query: filter })
    const rowCount = sumCounts(countRows(summary))
    assertWithinLimit(job, EXPORT_LIMITS.pdfRows, rowCount, 'tooManyRows')
    assertWithinLimit(
        job,
        EXPORT_LIMITS.pdfPhotos,
        summary.photos,
        'tooManyPhotos',
    )
    job.expect(rowCount + summary.photos)

    const [rounds, visits, occurrences, alerts, cancellations] =
        await Promise.all([
            fetchRows(job, 'rounds', filter),
            fetchRows(job, 'visits', filter),
            fetchRows(job, 'occurrences', filter),
            fetchRows(job, 'alerts', filter),
            fetchRows(job, 'cancellations', filter),
        ])
    const photoIds = occurrences.flatMap(
        ({ occurrence }) => occurrence.photoIds,
    )
    const photos = await fetchPhotos(
        job,
        new Map(photoIds.map((photoId) => [photoId, 'thumbnail'])),
    )

    const query = toGridFilter(filter)
    const grid =
        query && (await job.api.call(reportsApi.client, { query })).listedRounds

    const heading = job.t('reports.pdf.title')
    const rows = { rounds, visits, occurrences, alerts, cancellations }
    await sharePdf(job, {
        copy: 'internal',
        heading,
        file: formatFileName(heading, subject, job),
        content: renderReport({ ...subject, summary, photos, rows, grid }, job),
    })
}

export async function exportTable(
    job: ExportJob,
    subject: ReportSubject,
    table: ReportTable,
): Promise<void> {
    const rowCount = countRows(
        await job.api.call(reportsApi.summary, { query: subject.filter }),
    )[table]
    assertWithinLimit(job, EXPORT_LIMITS.csvRows, rowCount, 'tooManyRows')
    job.expect(rowCount)

    const rows = await fetchRows(job, table, subject.filter)
    await job.fileSharer.shareCsv(
        formatFileName(job.t(`reports.tables.${table}`), subject, job),
        toCsv(table, rows, job),
    )
}
