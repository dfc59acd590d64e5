import { expect, test } from '@jest/globals'
import type { Alert } from '@wardline/domain/alerts/schemas'
import * as fc from 'fast-check'
import { getUnresolvedAlerts } from '../../stores/liveStore'
import { sampleAlert } from '../../test/samples'
import { createSequence, createVersionedCache } from './versionedCache'

function createAlertCache() {
    const nextSeq = createSequence()
    const cache = createVersionedCache<Alert>(
        nextSeq,
        ({ status }) => status === 'resolved',
    )
    return { ...cache, nextSeq }
}

const withStatus = (alert: Alert, status: Alert['status']): Alert => ({
    ...alert,
    status,
    version: alert.version + 1,
})

/** A server and a desk. Frames keep their order, but any may be lost with the socket, and replies come in any order. */
function createSimulation() {
    const cache = createAlertCache()
    const server: Alert[] = []
    const replies: (() => void)[] = []
    let frames: (() => void)[] | null = null
    let pollReply: (() => void) | null = null
    const unresolved = () =>
        server.filter(({ status }) => status !== 'resolved')

    function commit(alert: Alert, index = server.length) {
        server[index] = alert
        frames?.push(() => cache.applyEvent(alert))
    }

    function revise(pick: number, status: Alert['status']) {
        const alert = unresolved()[pick % unresolved().length]
        if (alert) commit(withStatus(alert, status), server.indexOf(alert))
    }

    const steps = {
        raise: () => commit(sampleAlert()),
        acknowledge: (pick: number) => revise(pick, 'acknowledged'),
        pressAgain: (pick: number) => revise(pick, 'open'),
        resolve: (pick: number) => revise(pick, 'resolved'),
        connect: () => {
            const [connected, alerts] = [cache.nextSeq(), unresolved()]
            frames ??= [() => cache.applySnapshot(alerts, connected)]
        },
        drop: () => {
            frames = null
        },
        poll: () => {
            const [asked, alerts] = [cache.nextSeq(), unresolved()]
            pollReply ??= () => cache.applyPoll(alerts, asked)
        },
        ask: (pick: number) => {
            const [asked, alert] = [
                cache.nextSeq(),
                server[pick % server.length],
            ]
            if (alert) replies.push(() => cache.applyReply([alert], asked))
        },
        hearFrame: () => frames?.shift()?.(),
        deliverFrames: () => frames?.splice(0).forEach((deliver) => deliver()),
        hearReply: (pick: number) =>
            replies.splice(pick % replies.length, 1)[0]?.(),
        hearPoll: () => {
            pollReply?.()
            pollReply = null
        },
    }
    return { cache, steps, replies, unresolved }
}

const histories = fc.array(
    fc.tuple(
        fc.constantFrom(...Object.keys(createSimulation().steps)),
        fc.nat(20),
    ),
    { maxLength: 80, size: 'max' },
)
const seeded = { seed: 20270114, numRuns: 1500 }

test('once the socket has caught up, the desk has exactly the unresolved alerts, whatever late replies follow', async () => {
    await fc.assert(
        fc.property(histories, (history) => {
            const { cache, steps, replies, unresolved } = createSimulation()
            for (const [step, pick] of history) steps[step](pick)

            steps.connect()
            steps.deliverFrames()
            steps.hearPoll()
            for (const deliver of replies) deliver()

            expect(new Set(getUnresolvedAlerts(cache.byId()))).toEqual(
                new Set(unresolved()),
            )
        }),
        seeded,
    )
})

test('with no socket at all, one fresh poll gives the desk exactly the unresolved alerts', async () => {
    await fc.assert(
        fc.property(histories, (history) => {
            const { cache, steps, replies, unresolved } = createSimulation()
            for (const [step, pick] of history) steps[step](pick)

            steps.drop()
            steps.hearPoll()
            steps.poll()
            steps.hearPoll()
            for (const deliver of replies) deliver()

            expect(new Set(getUnresolvedAlerts(cache.byId()))).toEqual(
                new Set(unresolved()),
            )
        }),
        seeded,
    )
})

test('an alert that the desk has seen resolved never comes back, even for a moment', async () => {
    await fc.assert(
        fc.property(histories, (history) => {
            const { cache, steps } = createSimulation()
            const seenResolved = new Set<string>()
            const revived: Alert[] = []
            for (const [step, pick] of history) {
                steps[step](pick)
                for (const alert of Object.values(cache.byId())) {
                    if (alert.status === 'resolved') seenResolved.add(alert.id)
                    else if (seenResolved.has(alert.id)) revived.push(alert)
                }
            }
            expect(revived).toEqual([])
        }),
        seeded,
    )
})

test('after the database is restored from a backup, its older copy of an emergency is believed', () => {
    const cache = createAlertCache()
    const backedUp = sampleAlert()
    cache.applyEvent(withStatus(backedUp, 'resolved'))

    cache.applySnapshot([backedUp], cache.nextSeq())

    expect(getUnresolvedAlerts(cache.byId())).toEqual([backedUp])
})

test('a desk that is open for days forgets old resolved alerts, and no unresolved one', () => {
    const cache = createAlertCache()
    const waiting = sampleAlert()
    cache.applyEvent(waiting)

    for (let count = 0; count < 2000; count += 1)
        cache.applyEvent(sampleAlert({ status: 'resolved' }))

    expect(Object.keys(cache.byId())).toHaveLength(501)
    expect(getUnresolvedAlerts(cache.byId())).toEqual([waiting])
})
