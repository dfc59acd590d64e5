import type { Point } from '@wardline/domain/geo/position'

declare module '../tables.ts' {
    interface Tables {
        photos: {
            id: string
            org_id: string
            user_id: string
            thread_id: string | null
            taken_by: string
            point: Point | null
            at: Date
            received_at: Date
            bytes: Uint8Array
        }
    }
}
