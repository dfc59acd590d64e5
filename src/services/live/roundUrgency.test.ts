import { expect, test } from '@jest/globals'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import { NIGHT, PEOPLE, sampleAlert, sampleRound } from '../../test/samples'
import { getRoundGroup, toBoardRounds } from './roundUrgency'

const inProgress = (changes: Partial<Round> = {}) =>
    sampleRound({
        status: 'in_progress',
        patroller: PEOPLE.admin,
        nextDueAt: NIGHT + 55 * MINUTE,
        ...changes,
    })

test.each([
    ['is due', sampleRound(), 5, null, 'dueNext'],
    ['nobody has started', sampleRound(), 6, 'notStarted', 'atRisk'],
    [
        'is within its gap',
        inProgress({ nextDueAt: NIGHT + 10 * MINUTE }),
        10,
        'onTime',
        'inProgress',
    ],
    [
        'is past its gap',
        inProgress({ nextDueAt: NIGHT + 10 * MINUTE }),
        11,
        'late',
        'atRisk',
    ],
    [
        'is paused to help',
        inProgress({ nextDueAt: null }),
        20,
        'paused',
        'inProgress',
    ],
    ['is running out of window', inProgress(), 51, 'closing', 'atRisk'],
    [
        'has only Submit left',
        inProgress({ progress: ['verified', 'skipped'] }),
        59,
        'onTime',
        'inProgress',
    ],
    ['was missed', sampleRound({ status: 'missed' }), 61, null, 'justEnded'],
])('a round that %s', (_story, round, minutes, urgency, group) => {
    const [watched] = toBoardRounds([round], [], NIGHT + minutes * MINUTE)

    expect([watched.urgency, getRoundGroup(watched)]).toEqual([urgency, group])
})

test('a patroller who needs help comes first, then one who has fallen silent', () => {
    const [fine, silent, calling] = [
        inProgress(),
        inProgress(),
        inProgress({ patroller: PEOPLE.patroller }),
    ]
    const alerts = [
        sampleAlert(),
        sampleAlert({
            round: silent,
            facts: { type: 'lost_contact', lastContactAt: NIGHT },
        }),
    ]

    expect(toBoardRounds([fine, silent, calling], alerts, NIGHT)).toEqual([
        { round: calling, urgency: 'sos' },
        { round: silent, urgency: 'silent' },
        { round: fine, urgency: 'onTime' },
    ])
})
