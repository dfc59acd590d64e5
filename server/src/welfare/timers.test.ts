import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'
import { fixAt } from '../../../dev/server/fixtures/roundSteps.ts'
import { acknowledge, press } from '../test/emergencies.ts'
import { getAlerts } from '../test/patrol.ts'
import { answer, getChecks, test } from '../test/welfare/scenario.ts'

const note = 'Checking the roof plant room'

function arm(guard: Actor, changes = {}) {
    return guard.call(welfareApi.arm, {
        body: { ...guard.newWrite(), minutes: 15, note, ...changes },
    })
}

function extend(guard: Actor, checkId: string, minutes: number) {
    return guard.call(welfareApi.extend, {
        params: { checkId },
        body: { ...guard.newWrite(), minutes },
    })
}

test('a timer is armed, the phone is switched off and the server restarts: one emergency, on time, with the note and position', async ({
    service,
    firm,
}) => {
    const { checkpoints } = await planDepot(firm)
    const setAt = service.clock.now()
    await arm(firm.guard, { fix: fixAt(checkpoints[2]!, setAt) })

    await service.restartAfter(7 * MINUTE)
    expect(await getChecks(firm.operator)).toMatchObject([{ note }])
    await service.advance(10 * MINUTE - SECOND)
    expect(await getAlerts(firm)).toEqual([])
    await service.advance(SECOND)
    await service.advance(MINUTE)

    expect(await getAlerts(firm)).toMatchObject([
        {
            facts: { type: 'emergency' },
            raisedAt: setAt + 17 * MINUTE,
            note,
            position: { at: setAt },
            place: { checkpointName: 'Loading dock' },
            causes: [{ kind: 'timer', minutes: 15 }],
        },
    ])
})

test('after an outage over the deadline, a phone has 10 s to deliver its answer, and a silent one still rings', async ({
    service,
    firm,
}) => {
    const silent = await firm.addUser('patroller', 'Luis Ferro')
    const [timer] = await Promise.all([arm(firm.guard), arm(silent)])

    await service.restartAfter(20 * MINUTE)
    await service.advance(9 * SECOND)
    await answer(firm.guard, timer)
    await service.advance(SECOND)

    expect(await getAlerts(firm)).toMatchObject([
        { patroller: { id: silent.id } },
    ])
})

test('each step counts once, an extension never shortens it or passes two hours, and an ended timer stays ended', async ({
    service,
    firm: { guard, operator },
}) => {
    const armed = guard.newWrite()
    const [timer] = await Promise.all([arm(guard, armed), arm(guard, armed)])
    await service.advance(16 * MINUTE)

    await extend(guard, armed.clientId, 30)
    await extend(guard, armed.clientId, 30)
    expect(await extend(guard, timer.id, 20)).toMatchObject({
        version: 2,
        askAt: timer.askAt + 15 * MINUTE,
        dueAt: timer.askAt + 17 * MINUTE,
    })
    expect(await extend(guard, timer.id, 999)).toMatchObject({ minutes: 136 })

    await answer(guard, timer)
    await arm(guard, armed)
    await extend(guard, timer.id, 150)
    expect(await getChecks(operator)).toMatchObject([{ outcome: 'ok' }])
})

test('a new timer replaces the last, and one that arrives after its end leaves time for its answer', async ({
    service,
    firm,
}) => {
    const { guard } = firm
    await arm(guard, { minutes: 120 })
    const offline = guard.newWrite()
    await service.advance(40 * MINUTE)

    const timer = await arm(guard, offline)
    await service.advance(3 * SECOND)
    await answer(guard, timer)
    await service.advance(120 * MINUTE)

    expect(await getAlerts(firm)).toEqual([])
})

test('a timer that runs out during an emergency makes it ring again', async ({
    service,
    firm,
}) => {
    await arm(firm.guard)
    await service.advance(16 * MINUTE)
    await acknowledge(firm.operator, await press(firm.guard))

    await service.advance(MINUTE)

    expect(await getAlerts(firm)).toMatchObject([
        { status: 'open', note, causes: [{ kind: 'timer', press: 2 }] },
    ])
})
