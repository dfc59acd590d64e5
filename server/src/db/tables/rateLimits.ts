export interface RateCountRow {
    key: string
    count: number
    expires_at: Date
}

declare module '../tables.ts' {
    interface Tables {
        rate_counts: RateCountRow
    }
}
