import type { Core } from '../core'
import type { LiveServices } from '../live/liveServices'

export interface FieldServices {
    /** Settles once the signed-in user's outbox and SOS are back from storage. */
    readonly fieldRestored: () => Promise<void>
}

export function createFieldServices(
    _parts: Core & LiveServices,
): FieldServices {
    return { fieldRestored: () => Promise.resolve() }
}
