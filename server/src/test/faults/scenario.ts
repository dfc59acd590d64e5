import { SECOND } from '@wardline/domain/time/units'
import { test as base, vi } from 'vitest'
import { createCaller } from '../../../../dev/server/fixtures/caller.ts'
import {
    type FaultyLink,
    openFaultyLink,
} from '../../../../testing/faultyLink.ts'
import {
    type Actor,
    type Firm,
    createFirm,
} from '../../../../dev/server/fixtures/firm.ts'
import {
    type ServerCluster,
    openCluster,
} from '../../../../testing/serverCluster.ts'
import type { ServerProcess } from '../../../../testing/serverProcess.ts'
import { NIGHT } from '../scenario.ts'

interface Pair {
    readonly cluster: ServerCluster
    /** Reaches PostgreSQL directly. A logged error there fails the test. */
    readonly healthy: ServerProcess
    /** Reaches PostgreSQL through `link`, and has short timeouts. */
    readonly faulty: ServerProcess
    readonly link: FaultyLink
    /** Its people call the healthy server. */
    readonly firm: Firm
}

/** Two server processes on one database, with a clock that stands still. */
export const test = base.extend<{ pair: Pair }>({
    pair: async ({ task }, use) => {
        const cluster = await openCluster({ startAt: NIGHT, ticking: false })
        const link = await openFaultyLink(cluster.databaseUrl)
        try {
            const [healthy, faulty] = await Promise.all([
                cluster.start(),
                cluster.start({
                    databaseUrl: link.url,
                    poolTimeouts: { main: 3 * SECOND, emergency: 2 * SECOND },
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
                healthy,
                faulty,
                link,
                firm: await createFirm({ ...cluster, url: healthy.url }),
            })
            if (healthy.loggedErrors.length > 0)
                throw new Error(
                    `"${task.name}" logged:\n${healthy.loggedErrors.join('\n')}`,
                )
        } finally {
            link.close()
            await cluster.close()
        }
    },
})

export function viaServer({ url }: ServerProcess, actor: Actor): Actor {
    return { ...actor, call: createCaller(url, actor.token) }
}

/** Tries until it works, as a phone or a desk does. */
export function retryUntilSuccess<Result>(work: () => Promise<Result>) {
    return vi.waitFor(work, { timeout: 40 * SECOND, interval: 100 })
}
