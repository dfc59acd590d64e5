import type { Devices } from '../device/devices'
import { type Core, createCore } from './core'
import { createDrafts, type Drafts } from './drafts'
import { runServicesForSession } from './lifecycle'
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
    const patroller = createPatrollerServices({ ...core, ...live })
    const drafts = createDrafts(devices.storage, core.errorLog)
    const services = { ...core, ...live, ...patroller, drafts }
    runServicesForSession(services)

    async function restore(): Promise<void> {
        await Promise.all([
            core.clock.restore(),
            core.language.restore(),
            core.awaitedCode.restore(),
        ])
        await core.session.restore()
        await Promise.all([patroller.sync.restore(), drafts.restore()])
    }

    return { ...services, ready: restore() }
}
