import type { ReportSummary } from './schemas.ts'

export function sumCounts(counts: Record<string, number>): number {
    return Object.values(counts).reduce((sum, count) => sum + count, 0)
}

/** Null where there is nothing to count. Rounding never turns "nearly all" into 100, or "a few" into 0. */
function percent(part: number, whole: number): number | null {
    if (whole === 0) return null
    if (part === 0 || part === whole) return (100 * part) / whole
    return Math.min(99, Math.max(1, Math.round((100 * part) / whole)))
}

export function getCompletionPercent({
    rounds,
}: Pick<ReportSummary, 'rounds'>): number | null {
    return percent(rounds.completed, sumCounts(rounds))
}

export function getVerifiedPercent({
    visits,
}: Pick<ReportSummary, 'visits'>): number | null {
    return percent(visits.verified, sumCounts(visits))
}
