import { expect, test } from '@jest/globals'
import { SECOND } from '@wardline/domain/time/units'
import { NO_SOS } from '../../../stores/sosStore'
import { NIGHT, sampleAlert } from '../../../test/samples'
import { reasonToDial } from './sosProgress'

const pressed = { ...NO_SOS, unsent: [{ kind: 'press', at: NIGHT }] }
const failed = (answered) => ({ ...pressed, trouble: { answered } })
const sent = (changes = {}) => ({ ...NO_SOS, alert: sampleAlert(changes) })
const after = (seconds) => ({ now: NIGHT + seconds * SECOND })
const acknowledged = sent({ status: 'acknowledged' })

test.each([
    ['on its way', pressed, {}, null],
    ['offline', pressed, { online: false }, 'offline'],
    ['with no reply', failed(false), {}, 'offline'],
    ['met by a server fault', failed(true), {}, 'failing'],
    ['met by a 401', failed(true), { lapsed: true }, 'lapsed'],
    ['sent with no desk connected', sent({ noDesk: true }), {}, 'noDesk'],
    ['unanswered for 29 s', sent(), after(29), null],
    ['unanswered for 30 s', sent(), after(30), 'unanswered'],
    ['acknowledged', acknowledged, after(90), null],
    ['acknowledged, then offline', acknowledged, { online: false }, 'offline'],
    [
        'acknowledged, then left with no desk',
        sent({ status: 'acknowledged', noDesk: true }),
        {},
        'noDesk',
    ],
    ['resolved', sent({ status: 'resolved' }), { online: false }, null],
])('the reason to dial for an SOS %s', (_name, state, around, reason) => {
    expect(
        reasonToDial(state, {
            online: true,
            lapsed: false,
            now: NIGHT,
            ...around,
        }),
    ).toBe(reason)
})
