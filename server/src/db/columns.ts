import type { Named } from '@wardline/domain/api/fields'
import type { Timing } from '@wardline/domain/time/capture'

export function toNamed(id: string | null, name: string | null): Named | null {
    return id === null || name === null ? null : { id, name }
}

export function toTimingColumns({ at, receivedAt, timeUnverified }: Timing): {
    at: Date
    received_at: Date
    time_unverified: boolean
} {
    return {
        at: new Date(at),
        received_at: new Date(receivedAt),
        time_unverified: timeUnverified,
    }
}
