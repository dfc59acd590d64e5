export interface LateSyncRow {
    round_id: string
    /** When the round's alert is raised, if it is still incomplete. */
    due_at: Date
}

declare module '../tables.ts' {
    interface Tables {
        late_syncs: LateSyncRow
    }
}
