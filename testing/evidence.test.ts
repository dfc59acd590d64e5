import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { createRange } from '@wardline/domain/reports/range'
import { roundsApi } from '@wardline/domain/rounds/api'
import { evaluateTag } from '@wardline/domain/rounds/evidence'
import { isWalkedBy, listWalkers } from '@wardline/domain/rounds/status'
import { applyWindowEnd, isSettled } from '@wardline/domain/rounds/transitions'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { DAY, HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import * as fc from 'fast-check'
import { expect } from 'vitest'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { createFirm } from '../dev/server/fixtures/firm.ts'
import { fixAt } from '../dev/server/fixtures/roundSteps.ts'
import { NIGHT, test } from '../server/src/test/scenario.ts'
import { applyOutboxToRounds } from '../src/services/patroller/optimisticRounds.ts'
import { findNextToSend } from '../src/services/patroller/outbox/sendOrder.ts'
import { ENDPOINTS } from '../src/services/patroller/outbox/writes.ts'

function ignoreRefusal(error) {
    if (error.status < 500) return null
    throw error
}

/** An outbox in memory, with the app's own rules for what it shows and what it sends next. */
function createPhone(guard, clock) {
    const work = { items: [], rounds: {} }
    let listed = []
    const phone = {
        guard,
        isPatroller: true,
        /** What was captured as a patroller, and so must count. */
        captured: [],
        getShown: () =>
            applyOutboxToRounds(listed, work, guard).map((round) =>
                applyWindowEnd(round, clock.now()),
            )[0],
        capture: (round, kind, payload) => {
            const item = {
                ...guard.newWrite(),
                kind,
                payload,
                params: { roundId: round.id },
                at: clock.now(),
                status: 'waiting',
            }
            work.rounds[round.id] ??= round
            work.items.push(item)
            if (phone.isPatroller) phone.captured.push(item)
        },
        /** The signal lasts for `writes` requests. */
        sync: async ({ writes = Infinity, fault = 'none' } = {}) => {
            const setAside = new Set(
                fault === 'setAside' ? [work.items[0]?.clientId] : [],
            )
            const findNext = () => findNextToSend(work, setAside, clock.now())
            let left = writes
            for (let item = findNext(); item; item = findNext()) {
                left -= 1
                const { kind, params, payload, clientId, capture } = item
                const reply = await guard
                    .call(ENDPOINTS[kind], {
                        params,
                        body: { ...payload, clientId, capture },
                    })
                    .catch(ignoreRefusal)
                if (left === 0 && fault === 'loseReply') return
                work.items = work.items.filter((other) => other !== item)
                if (reply) work.rounds[reply.id] = reply
                if (left === 0) return
            }
            if (phone.isPatroller)
                listed = (await guard.call(roundsApi.today)).rounds
        },
    }
    return phone
}

/** The guard does what their screen offers next. */
function walk(phone, { index, skips }, { tags, clock }) {
    const round = phone.getShown()
    if (round?.status === 'scheduled')
        return phone.capture(round, 'start', { itineraryId: round.itineraryId })
    if (round?.status !== 'in_progress' || !isWalkedBy(round, phone.guard.id))
        return
    const pending = round.visits.filter((visit) => !isSettled(visit))
    if (pending.length === 0) return phone.capture(round, 'submit', {})
    const { checkpoint } = pending[index % pending.length]
    const here = {
        checkpointId: checkpoint.id,
        fix: fixAt(checkpoint, clock.now()),
    }
    if (skips)
        return phone.capture(round, 'skip', {
            ...here,
            reason: 'Blocked by a lorry',
        })
    const tagUid = tags.get(checkpoint.id)
    const kind = evaluateTag(checkpoint, tagUid) ? 'wrongTag' : 'verify'
    return phone.capture(round, kind, { ...here, tagUid, photoId: null })
}

const ACTIONS = {
    walk,
    sync: (phone, options) => phone.sync(options),
    wait: (_phone, { index }, { testServer }) =>
        testServer.advance((index + 1) * 6 * MINUTE),
    reassign: ({ guard }, _options, { firm, round }) =>
        firm.operator
            .call(roundsApi.reassign, {
                params: { roundId: round.id },
                body: { assigneeIds: [guard.id] },
            })
            .catch(ignoreRefusal),
    dropCheckpoint: (_phone, { index }, { firm, plan }) =>
        firm.admin
            .call(plansApi.update, {
                params: { planId: plan.id },
                body: {
                    ...plan,
                    checkpointIds: plan.checkpointIds.toSpliced(index, 1),
                },
            })
            .catch(ignoreRefusal),
    deletePlan: (_phone, _options, { firm, plan }) =>
        firm.admin
            .call(plansApi.remove, { params: { planId: plan.id } })
            .catch(ignoreRefusal),
    replaceTag: async (
        _phone,
        { index },
        { firm, checkpoints, tags, clock },
    ) => {
        const { id, nfcUid } = await firm.admin.call(checkpointsApi.revise, {
            params: { checkpointId: checkpoints[index].id },
            body: {
                ...checkpoints[index],
                nfcUid: `040${clock.now().toString(16)}`,
            },
        })
        tags.set(id, nfcUid)
    },
    promote: async (phone, _options, { firm }) => {
        const changed = await firm.admin
            .call(usersApi.change, {
                params: { userId: phone.guard.id },
                body: { role: 'operator' },
            })
            .catch(ignoreRefusal)
        if (changed) phone.isPatroller = false
    },
}
const WEIGHTS = { walk: 30, sync: 7, wait: 4, replaceTag: 2 }

const action = fc.record({
    name: fc.oneof(
        ...Object.keys(ACTIONS).map((name) => ({
            arbitrary: fc.constant(name),
            weight: WEIGHTS[name] ?? 1,
        })),
    ),
    guard: fc.nat(2),
    index: fc.nat(2),
    skips: fc.constantFrom(false, false, true),
    writes: fc.constantFrom(1, 2, Infinity),
    fault: fc.constantFrom('none', 'loseReply', 'setAside'),
})

/** A firm of its own, with one round that opens now on the phones of three guards. */
async function setUpNight(testServer, night) {
    const { clock } = testServer
    clock.set(NIGHT + night * DAY)
    const firm = await createFirm(testServer, `Firm ${night}`)
    const guards = [
        firm.guard,
        await firm.addUser('patroller', 'Luis Ferro'),
        await firm.addUser('patroller', 'Ben Okafor'),
    ]
    const depot = await planDepot(firm, {
        startAt: clock.now() + 10 * MINUTE,
        checkpoints: { Gate: ['nfc'], Dock: ['nfc', 'geo'], Yard: ['nfc'] },
        plan: { assigneeIds: guards.map(({ id }) => id), windowMin: 30 },
    })
    const phones = guards.map((guard) => createPhone(guard, clock))
    for (const phone of phones) await phone.sync()
    const tags = new Map(
        depot.checkpoints.map(({ id, nfcUid }) => [id, nfcUid]),
    )
    return { ...depot, testServer, clock, firm, phones, tags }
}

function listValidEvidence(phones) {
    return phones
        .flatMap(({ guard, captured }) =>
            captured
                .filter(({ payload }) => payload.checkpointId)
                .map(({ clientId, kind, payload, at }) => ({
                    id: clientId,
                    checkpointId: payload.checkpointId,
                    outcome: kind === 'skip' ? 'skipped' : 'verified',
                    by: { id: guard.id },
                    at,
                })),
        )
        .sort((one, other) => one.at - other.at)
}

async function expectAgreement({
    firm,
    phones,
    round: { id, scheduledStart },
}) {
    const params = { roundId: id }
    const round = await firm.operator.call(roundsApi.read, { params })
    const evidence = listValidEvidence(phones)
    const starters = phones.filter(({ captured }) => captured.length > 0)
    const getBestOutcome = ({ checkpoint }) =>
        ['verified', 'skipped'].find((best) =>
            evidence.some(
                ({ checkpointId, outcome }) =>
                    checkpointId === checkpoint.id && outcome === best,
            ),
        ) ?? 'missed'

    expect(await firm.admin.call(reportsApi.record, { params })).toMatchObject({
        round,
        attempts: evidence,
    })
    expect(new Set(listWalkers(round).map(({ name }) => name))).toEqual(
        new Set(starters.map(({ guard }) => guard.name)),
    )
    if (starters.length === 0) return

    const progress = round.visits.map(getBestOutcome)
    const result = {
        progress,
        status: progress.includes('missed') ? 'incomplete' : 'completed',
    }
    const range = createRange(scheduledStart, scheduledStart + HOUR)
    expect(round).toMatchObject(result)
    for (const phone of phones) {
        const hasStarted = starters.includes(phone)
        const report = await firm.admin.call(reportsApi.rounds, {
            query: { ...range, patrollerId: phone.guard.id },
        })
        expect(report.items).toMatchObject(hasStarted ? [result] : [])
        if (phone.isPatroller && (hasStarted || phone.getShown()))
            expect(phone.getShown()).toEqual(round)
    }
}

test(
    'whatever guards, desk and admin do, valid evidence counts once, and phones, desk and report agree',
    { timeout: 240_000 },
    async ({ testServer }) => {
        let nights = 0
        await fc.assert(
            fc.asyncProperty(
                fc.array(action, { minLength: 15, maxLength: 50, size: 'max' }),
                async (actions) => {
                    const night = await setUpNight(testServer, nights++)
                    for (const { name, guard, ...options } of actions) {
                        night.clock.set(night.clock.now() + 10 * SECOND)
                        await ACTIONS[name](night.phones[guard], options, night)
                    }
                    for (const phone of night.phones) await phone.sync()
                    await testServer.advance(HOUR)
                    for (const phone of night.phones) await phone.sync()

                    await expectAgreement(night)
                },
            ),
            { seed: 15, numRuns: 20, endOnFailure: true },
        )
    },
)
