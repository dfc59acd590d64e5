import { randomUUID } from 'node:crypto'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { getWelfareStage } from '@wardline/domain/welfare/rules'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    getCheckpoint,
    sendTrack,
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlertDetails, press } from '../test/emergencies.ts'
import { getAlerts } from '../test/patrol.ts'
import {
    answer,
    ask,
    confirm,
    getChecks,
    type Service,
    test,
} from '../test/welfare/scenario.ts'

async function startWalking(firm: Firm) {
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'], Boiler: ['nfc'], Vault: ['nfc'] },
    })
    return startRound(firm.guard, round)
}

/** Four fixes a minute, each up to 15 m from the gate, and one in twenty 150 m off. */
async function stand(
    { advance, clock }: Service,
    { guard }: Firm,
    round: Round,
    minutes: number,
) {
    for (let minute = 0; minute < minutes; minute++) {
        await advance(MINUTE)
        const points = [3, 2, 1, 0].map((age) => {
            const seq = 4 * minute + 3 - age
            const metres = seq % 20 === 9 ? 150 : (seq * 7) % 16
            const point = offsetPoint(
                getCheckpoint(round, 1),
                metres,
                seq * 137,
            )
            return fixAt(point, clock.now() - age * 15 * SECOND)
        })
        await sendTrack(guard, round, points)
    }
}

test('standing with GPS jitter for 10 minutes is asked, and no answer 2 minutes after the phone confirms is one emergency', async ({
    service,
    firm,
}) => {
    const { guard } = firm
    const round = await startWalking(firm)
    await stand(service, firm, round, 9)
    expect(await getChecks(guard)).toEqual([])

    await stand(service, firm, round, 1)
    const checks = await getChecks(guard)
    expect(checks).toMatchObject([{ reason: 'inactivity', dueAt: null }])
    await stand(service, firm, round, 3)
    await confirm(guard, checks[0]!)
    await service.advance(2 * MINUTE - SECOND)
    await confirm(guard, checks[0]!)
    expect(await getAlerts(firm, 'emergency')).toEqual([])
    await service.advance(SECOND)

    expect(await getAlerts(firm, 'emergency')).toMatchObject([
        {
            status: 'open',
            round: { id: round.id },
            place: { checkpointName: 'Gate' },
            causes: [{ kind: 'inactivity', minutes: 10 }],
        },
    ])
})

test('scanning tags indoors with no fix is not asked, nor is writing a message or walking', async ({
    service,
    firm,
}) => {
    const { guard } = firm
    const round = await startWalking(firm)
    const walk = [0, 40, 60].map((metres) =>
        offsetPoint(getCheckpoint(round, 1), metres, 0),
    )

    for (const act of [
        () => verifyVisit(guard, round, 1, { fix: null }),
        () => verifyVisit(guard, round, 2, { fix: null }),
        () =>
            guard.call(messagesApi.send, {
                params: { threadId: round.id },
                body: { ...guard.newWrite(), body: 'Quiet.', photoId: null },
            }),
        () =>
            sendTrack(
                guard,
                round,
                walk.map((point, step) =>
                    fixAt(
                        point,
                        service.clock.now() - (2 - step) * 15 * SECOND,
                    ),
                ),
            ),
    ]) {
        await service.advance(9 * MINUTE)
        await act()
    }
    await service.advance(9 * MINUTE)

    expect(await getChecks(firm.operator)).toEqual([])
})

test.for(['scan', 'submit'])(
    'a phone in a basement could not be asked, raises no emergency, and its late %s withdraws the check',
    async (work, { service, firm }) => {
        const { guard, operator } = firm
        const round = await startWalking(firm)
        await service.advance(10 * MINUTE)
        const offline = () => guard.newWrite(round.startedAt! + 20 * MINUTE)
        await service.advance((work === 'scan' ? 15 : 30) * MINUTE)

        const checks = await getChecks(operator)
        expect(
            checks.map((check) => getWelfareStage(check, service.clock.now())),
        ).toEqual(['unreachable'])
        expect(await getAlerts(firm, 'lost_contact')).toHaveLength(1)

        await confirm(guard, checks[0]!)
        for (const { seq } of round.visits)
            await verifyVisit(guard, round, seq, offline())
        if (work === 'submit') await submitRound(guard, round, offline())
        await service.advance(SECOND)

        expect(await getChecks(operator)).toMatchObject([
            { outcome: 'withdrawn' },
        ])
        await service.advance(2 * MINUTE)
        expect(await getAlerts(firm, 'emergency')).toEqual([])
    },
)

test('the organisation sets the time, which an answer starts again, or turns it off', async ({
    service,
    firm,
}) => {
    const { guard, admin } = firm
    const set = (inactivityMin: number | null) =>
        admin.call(organisationApi.change, { body: { inactivityMin } })
    await expect(set(2)).rejects.toMatchObject({ status: 400 })
    await set(3)
    await startWalking(firm)

    await service.advance(3 * MINUTE)
    await service.advance(MINUTE)
    await answer(guard, (await getChecks(guard))[0]!)
    await service.advance(3 * MINUTE - SECOND)
    expect(await getChecks(guard)).toEqual([])

    await set(null)
    await service.advance(20 * MINUTE)
    expect(await getChecks(guard)).toEqual([])
})

test('two desks that ask make one check, the answer reaches them, and a repeat asks nothing more', async ({
    service,
    firm,
}) => {
    const { guard, admin } = firm
    const phone = await openLive(service.url, guard.token)
    const desk = await openLive(service.url, admin.token)
    const clientId = randomUUID()

    const [check, other] = await Promise.all([
        ask(firm, clientId),
        ask({ ...firm, operator: admin }),
    ])
    expect(other).toEqual(check)
    expect((await phone.next('record.updated')).record).toEqual(check)
    await confirm(guard, check)
    await answer(guard, check)

    expect(
        await desk.next('record.updated', ({ record }) => record.version === 3),
    ).toMatchObject({ record: { outcome: 'ok' } })
    await ask(firm, clientId)
    await service.advance(3 * MINUTE)
    expect(await getChecks(firm.operator)).toMatchObject([{ outcome: 'ok' }])
    expect(await getAlerts(firm)).toEqual([])
})

test('"I am OK" pressed offline and delivered late shows on the emergency, and only the desk resolves it', async ({
    service,
    firm,
}) => {
    const { guard } = firm
    const check = await confirm(guard, await ask(firm))
    await service.advance(MINUTE)
    const pressed = guard.newWrite()
    await service.advance(5 * MINUTE)

    await answer(guard, check, pressed)
    await answer(guard, check, pressed)

    const [emergency] = await getAlerts(firm)
    expect(emergency).toMatchObject({
        status: 'open',
        sentByMistake: true,
        causes: [{ kind: 'desk', by: { id: firm.operator.id } }],
    })
    const { timeline } = await getAlertDetails(firm, emergency!)
    expect(timeline.filter(({ kind }) => kind === 'said_ok')).toMatchObject([
        { at: pressed.capture.at, by: { id: guard.id } },
    ])
})

test('a late "I am OK" says nothing about an SOS pressed since', async ({
    service,
    firm,
}) => {
    const check = await confirm(firm.guard, await ask(firm))
    await service.advance(2 * MINUTE)
    await press(firm.guard)

    await answer(firm.guard, check)

    expect(await getAlerts(firm)).toMatchObject([
        { presses: 2, sentByMistake: false },
    ])
})

test('an SOS withdraws an open check, and none is asked while it is live', async ({
    service,
    firm,
}) => {
    await startWalking(firm)
    await confirm(firm.guard, await ask(firm))
    await press(firm.guard)

    await service.advance(SECOND)
    await service.advance(15 * MINUTE)

    await expect(ask(firm)).rejects.toMatchObject({ code: 'mayBeHiding' })
    expect(await getChecks(firm.guard)).toEqual([])
    expect(await getAlerts(firm, 'emergency')).toMatchObject([{ causes: [] }])
})

test('a phone that comes back after an hour starts no countdown', async ({
    service,
    firm,
}) => {
    const check = await ask(firm)
    await service.advance(HOUR)

    expect(await confirm(firm.guard, check)).toMatchObject({
        outcome: 'not_asked',
        dueAt: null,
    })
})
