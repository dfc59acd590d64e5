import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { welfareApi } from '@wardline/domain/welfare/api'
import { test as base } from 'vitest'
import {
    type Actor,
    createFirm,
    type Firm,
} from '../../../../dev/server/fixtures/firm.ts'
import { openCluster } from '../../../../testing/serverCluster.ts'
import { viaServer } from '../faults/scenario.ts'
import { NIGHT } from '../scenario.ts'

/** Guards call one process and the operator another. Both race for every deadline. */
async function startService() {
    const cluster = await openCluster({ startAt: NIGHT, ticking: false })
    let servers = await Promise.all([0, 1].map(() => cluster.start()))
    const ports = servers.map(({ url }) => Number(new URL(url).port))
    const started = [...servers]
    return {
        ...cluster,
        url: servers[0]!.url,
        takeLoggedErrors: () =>
            started.flatMap((one) => one.loggedErrors.splice(0)),
        addFirm: async (): Promise<Firm> => {
            const server = { ...cluster, url: servers[0]!.url }
            const firm = await createFirm(server, randomUUID())
            return { ...firm, operator: viaServer(servers[1]!, firm.operator) }
        },
        advance: (milliseconds: number) =>
            cluster.advance(milliseconds, servers),
        restartAfter: async (outage: number) => {
            await Promise.all(servers.map((server) => server.kill()))
            await cluster.advance(outage, [])
            servers = await Promise.all(
                ports.map((port) => cluster.start({ port })),
            )
            await cluster.advance(0, servers)
        },
    }
}

export type Service = Awaited<ReturnType<typeof startService>>

/** The tests of a file share two server processes and their clock, and each has a firm of its own. */
export const test = base.extend<{ service: Service; firm: Firm }>({
    service: [
        // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
        async ({}, use) => {
            const service = await startService()
            await use(service)
            await service.close()
        },
        { scope: 'file' },
    ],
    firm: async ({ service, task }, use) => {
        await use(await service.addFirm())
        const errors = service.takeLoggedErrors()
        if (errors.length > 0)
            throw new Error(`"${task.name}" logged:\n${errors.join('\n')}`)
    },
})

/** What this person's snapshot holds. */
export async function getChecks({ call }: Actor) {
    const { records } = await call(alertsApi.current)
    return records.filter((record) => record.kind === 'welfare_check')
}

export function ask(
    { operator, guard }: Pick<Firm, 'operator' | 'guard'>,
    clientId = randomUUID(),
) {
    return operator.call(welfareApi.ask, {
        body: { clientId, patrollerId: guard.id },
    })
}

export function confirm(guard: Actor, { id }: { id: string }) {
    return guard.call(welfareApi.shown, { params: { checkId: id } })
}

export function answer(
    guard: Actor,
    { id }: { id: string },
    body = guard.newWrite(),
) {
    return guard.call(welfareApi.answer, { params: { checkId: id }, body })
}
