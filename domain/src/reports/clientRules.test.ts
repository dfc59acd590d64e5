import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import { toClientEmergency } from './clientRules.ts'

const gate = { name: 'Gate', lat: 51.5, lng: 0 }
const quarry = { name: 'Quarry', ...offsetPoint(gate, 2000, 90) }
const round = { id: 'round', name: 'Night perimeter' }
const [close, onTheWay, outside] = [
    offsetPoint(gate, 150, 0),
    offsetPoint(gate, 762, 80),
    offsetPoint(gate, 762, 270),
]
const call = {
    facts: { type: 'emergency' },
    resolved: null,
    sentByMistake: false,
    round: null,
    position: close,
}
const atGate = { near: 'Gate' }

test.for([
    ['an open call beside a checkpoint', {}, atGate],
    ['a routine alert', { facts: { type: 'lost_contact' } }, null],
    ['a false alarm', { resolved: { outcome: 'false_alarm' } }, null],
    ['a test', { resolved: { outcome: 'test' } }, null],
    [
        'a call resolved with no outcome',
        { resolved: { outcome: null } },
        atGate,
    ],
    ['a call that was taken back', { sentByMistake: true }, null],
    [
        'a call that was taken back, but found to be real',
        { sentByMistake: true, resolved: { outcome: 'real' } },
        atGate,
    ],
    ['a call from 762 m on no round', { position: onTheWay }, null],
    [
        'a call between two checkpoints of a round',
        { position: onTheWay, round },
        atGate,
    ],
    [
        'a call from off the site during a round',
        { position: outside, round },
        null,
    ],
    [
        'a call on a round with no position',
        { position: null, round },
        { near: null },
    ],
    ['a call with neither a round nor a position', { position: null }, null],
])('%s', ([, changes, told]) => {
    expect(
        toClientEmergency({ ...call, ...changes }, [], [quarry, gate]),
    ).toEqual(told)
})

test('a call stays where it was made when the patroller is driven away', () => {
    expect(
        toClientEmergency(
            { ...call, position: outside },
            [close, quarry],
            [quarry, gate],
        ),
    ).toEqual(atGate)
})
