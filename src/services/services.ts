import type { Devices } from '../device/devices'
import { type Core, createCore } from './core'
import { createDrafts, type Drafts } from './drafts'
import {
    createPatrollerServices,
    type PatrollerServices,
} from './patroller/patrollerServices'
import { createLiveServices, type LiveServices } from './live/liveServices'

export type Services = Core &
    LiveServices &
    PatrollerServices & {
        readonly drafts: Drafts
        /** Settles once what was stored on the device has been read. */
        readonly ready: Promise<void>
    }

/** Runs at module load, because the background task needs the services with no screen mounted. */
export function createServices(devices: Devices): Services {
    const core = createCore(devices)
    const live = createLiveServices(core)
    const field = createPatrollerServices({ ...core, ...live })
    const drafts = createDrafts(devices.storage)

    async function restore(): Promise<void> {
        await Promise.all([core.clock.restore(), core.language.restore()])
        await core.session.restore()
        await Promise.all([
            core.queries.restored(),
            field.fieldRestored(),
            drafts.restore(),
        ])
    }

    return { ...core, ...live, ...field, drafts, ready: restore() }
}
