import type { Devices } from '../device/devices'
import { type Core, createCore } from './core'
import { createFieldServices, type FieldServices } from './field/fieldServices'
import { createLiveServices, type LiveServices } from './live/liveServices'

export type Services = Core &
    LiveServices &
    FieldServices & {
        /** Settles once what was stored on the device has been read. */
        readonly ready: Promise<void>
    }

/** Runs at module load, because the background task needs the services with no screen mounted. */
export function createServices(devices: Devices): Services {
    const core = createCore(devices)
    const live = createLiveServices(core)
    const field = createFieldServices({ ...core, ...live })

    async function restore(): Promise<void> {
        await Promise.all([core.clock.restore(), core.language.restore()])
        await core.session.restore()
        await Promise.all([core.reads.restored(), field.fieldRestored()])
    }

    return { ...core, ...live, ...field, ready: restore() }
}
