import { expect, test } from '@jest/globals'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { MINUTE } from '@wardline/domain/time/units'
import { startLive } from '../../test/deskSamples'
import { sampleHelpRequest } from '../../test/helpSamples'
import { DEPOT, NIGHT, sampleAlert } from '../../test/samples'
import { listCandidates } from './helpCandidates'
import { findOpenSetback } from './helpStatus'

const named = (name: string) => ({ id: name, name })
const user = (name: string, changes = {}) => ({
    id: name,
    displayName: name,
    role: 'patroller',
    active: true,
    ...changes,
})

test('patrollers are offered nearest first, without those in an emergency, and one who is helping is marked', () => {
    const [ours, other] = ['Amara', 'Owen'].map((name) =>
        sampleAlert({ patroller: named(name) }),
    )

    const candidates = listCandidates({
        alertId: ours.id,
        destination: DEPOT,
        users: [
            ...['Amara', 'Grace', 'Luis', 'Owen'].map((name) => user(name)),
            user('Left', { active: false }),
            user('Tomas', { role: 'operator' }),
        ],
        board: [],
        positions: new Map(),
        emergencies: [ours, other],
        requests: [
            sampleHelpRequest({
                alertId: ours.id,
                helper: named('Left'),
                endedAt: NIGHT,
                endReason: 'cut_off',
            }),
            sampleHelpRequest({
                alertId: other.id,
                helper: named('Luis'),
                stage: 'on_the_way',
                position: {
                    ...offsetPoint(DEPOT, 300, 0),
                    accuracyM: 8,
                    at: NIGHT,
                },
            }),
        ],
    })

    expect(candidates).toMatchObject([
        { name: 'Luis', helpingName: 'Owen', distance: { at: NIGHT } },
        {
            name: 'Grace',
            helpingName: undefined,
            distance: undefined,
            canBeAsked: true,
        },
        { name: 'Left', canBeAsked: false },
    ])
})

test('a refusal prompts the desk until it asks someone else', () => {
    const declined = sampleHelpRequest({
        endedAt: NIGHT + 1,
        endReason: 'declined',
    })

    expect(findOpenSetback([declined, sampleHelpRequest()])).toMatchObject({
        setback: 'declined',
    })
    expect(
        findOpenSetback([declined, sampleHelpRequest({ askedAt: NIGHT + 2 })]),
    ).toBeUndefined()
})

test('an old refusal prompts neither while a colleague is helping nor once the desk has stood them down', () => {
    const declined = sampleHelpRequest({
        endedAt: NIGHT + 1,
        endReason: 'declined',
    })
    const helping = sampleHelpRequest({ stage: 'arrived' })
    const stoodDown = {
        ...helping,
        endedAt: NIGHT + MINUTE,
        endReason: 'stood_down' as const,
    }

    expect(findOpenSetback([declined, helping])).toBeUndefined()
    expect(findOpenSetback([declined, stoodDown])).toBeUndefined()
})

test('a desk with notifications off still hears no answer and a refusal, once each', async () => {
    const { alarm, server, snapshot } = await startLive('operator', {
        user: { pushEnabled: false },
    })
    snapshot()
    let record = sampleHelpRequest()

    for (const changes of [
        {},
        { unansweredAt: NIGHT + MINUTE },
        { stage: 'shown' },
        { endedAt: NIGHT + MINUTE, endReason: 'declined' },
    ]) {
        record = { ...record, ...changes, version: record.version + 1 }
        server.emit({ type: 'record.updated', record })
    }

    expect(alarm.chime).toHaveBeenCalledTimes(2)
})
