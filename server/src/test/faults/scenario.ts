import { SECOND } from '@wardline/domain/time/units'
import { test as base, vi } from 'vitest'
import { callerOf } from '../../../../dev/server/caller.ts'
import {
    type FaultyLink,
    openFaultyLink,
} from '../../../../dev/server/faultyLink.ts'
import {
    type Actor,
    type Firm,
    foundFirm,
} from '../../../../dev/server/firm.ts'
import {
    type Cluster,
    openCluster,
} from '../../../../dev/server/serverCluster.ts'
import type { ServerProcess } from '../../../../dev/server/serverProcess.ts'
import { NIGHT } from '../scenario.ts'

interface Pair {
    readonly cluster: Cluster
    /** Reaches PostgreSQL directly. A logged error there fails the test. */
    readonly sound: ServerProcess
    /** Reaches PostgreSQL through `link`, and has quick watchdogs. */
    readonly frail: ServerProcess
    readonly link: FaultyLink
    /** Its people call the sound server. */
    readonly firm: Firm
}

/** Two server processes on one database, with a clock that stands still. */
export const test = base.extend<{ pair: Pair }>({
    pair: async ({ task }, use) => {
        const cluster = await openCluster({ startAt: NIGHT, ticking: false })
        const link = await openFaultyLink(cluster.databaseUrl)
        try {
            const [sound, frail] = await Promise.all([
                cluster.start(),
                cluster.start({
                    databaseUrl: link.url,
                    patience: { main: 3 * SECOND, emergency: 2 * SECOND },
                    connectionTimings: {
                        helloTimeout: 2 * SECOND,
                        heartbeatInterval: 200,
                        clientTimeout: 4 * SECOND,
                        probeInterval: 100,
                        listenTimeout: 2 * SECOND,
                        listenRetryInterval: 100,
                        listenLostTimeout: 3 * SECOND,
                    },
                }),
            ])
            await use({
                cluster,
                sound,
                frail,
                link,
                firm: await foundFirm({ ...cluster, url: sound.url }),
            })
            if (sound.loggedErrors.length > 0)
                throw new Error(
                    `"${task.name}" logged:\n${sound.loggedErrors.join('\n')}`,
                )
        } finally {
            link.close()
            await cluster.close()
        }
    },
})

export function through({ url }: ServerProcess, actor: Actor): Actor {
    return { ...actor, call: callerOf(url, actor.token) }
}

/** Tries until it works, as a phone or a desk does. */
export function persistently<Result>(work: () => Promise<Result>) {
    return vi.waitFor(work, { timeout: 40 * SECOND, interval: 100 })
}
