import { expect, test } from '@jest/globals'
import { SECOND } from '@wardline/domain/time/units'
import { NO_SOS } from '../../../stores/sosStore'
import { NIGHT, sampleAlert } from '../../../test/samples'
import {
    getDialReason,
    getPositionSharing,
    getSosWarnings,
} from './sosProgress'

const pressed = { ...NO_SOS, unsent: [{ kind: 'press', at: NIGHT }] }
const failed = (answered) => ({ ...pressed, sendError: { answered } })
const sent = (changes = {}) => ({ ...NO_SOS, alert: sampleAlert(changes) })
const after = (seconds) => {
    const now = NIGHT + seconds * SECOND
    return { now, syncedAt: now }
}
const phone = (changes) => ({
    online: true,
    hasFix: true,
    ...after(0),
    ...changes,
})
const acknowledged = sent({ status: 'acknowledged' })

test.each([
    ['on its way', pressed, {}, null],
    ['offline', pressed, { online: false }, 'offline'],
    ['with no reply', failed(false), {}, 'offline'],
    ['met by a server error', failed(true), {}, 'failing'],
    ['met by a 401', failed(true), { expired: true }, 'expired'],
    ['sent with no desk connected', sent({ noDesk: true }), {}, 'noDesk'],
    ['unanswered for 29 s', sent(), after(29), null],
    ['unanswered for 30 s', sent(), after(30), 'unanswered'],
    ['acknowledged', acknowledged, after(90), null],
    ['acknowledged, then offline', acknowledged, { online: false }, 'offline'],
    [
        'acknowledged, then left with no desk',
        sent({ status: 'acknowledged', noDesk: true }),
        {},
        'deskLeft',
    ],
    [
        'that had no desk when the app was last open',
        sent({ noDesk: true }),
        { syncedAt: null },
        null,
    ],
    ['resolved', sent({ status: 'resolved' }), { online: false }, null],
])('the reason to dial for an SOS %s', (_name, state, around, reason) => {
    expect(getDialReason(state, phone(around))).toBe(reason)
})

const position = { lat: 51, lng: 0, accuracyM: 8, at: NIGHT }
const located = sent({ status: 'acknowledged', position })

test.each([
    ['a minute old', located, after(60), 'shared', []],
    ['older', located, after(61), 'lastOnly', ['noPosition']],
    [
        'denied since',
        located,
        { locationOff: true },
        'lastOnly',
        ['locationOff'],
    ],
    ['on a silent link', located, { now: NIGHT + 13 * SECOND }, 'lastOnly', []],
    [
        'current with no desk to see it',
        sent({ position, noDesk: true }),
        {},
        'unwatched',
        ['noDesk'],
    ],
    ['yet to be sent', pressed, {}, 'willShare', []],
    ['unknown', sent(), { hasFix: false }, 'none', ['noPosition']],
    [
        'one problem of several',
        located,
        { online: false, locationOff: true, foregroundOnly: true },
        'lastOnly',
        ['offline', 'locationOff', 'keepOpen'],
    ],
    [
        'no longer needed',
        sent({ status: 'resolved', position }),
        { locationOff: true },
        'ended',
        [],
    ],
])(
    'what is said of a position that is %s',
    (_name, state, around, sharing, warnings) => {
        expect(getPositionSharing(state, phone(around))).toBe(sharing)
        expect(getSosWarnings(state, phone(around))).toEqual(warnings)
    },
)
