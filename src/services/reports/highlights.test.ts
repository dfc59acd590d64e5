import { expect, test } from '@jest/globals'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { getFormats } from '../../i18n/formats'
import { translator } from '../../i18n/translator'
import { LONDON } from '../../test/samples'
import { describeEmergency } from './highlights'

const PRESSED = Date.parse('2027-01-14T01:00Z')

test.each([
    [3 * SECOND, /01:00 · answered in 12\ss/],
    [20 * MINUTE, /01:00 · reached the desk: 01:20 · answered in 12\ss/],
])(
    "a call that took %i ms to arrive has the record's time to answer",
    (delay, expected) => {
        const emergency = {
            at: PRESSED,
            clock: LONDON,
            near: null,
            pressed: true,
            receivedAt: PRESSED + delay,
            answeredAt: PRESSED + delay + 12 * SECOND,
            helpArrivedAt: null,
            closedAt: null,
        }
        const english = {
            t: translator.getFixedT('en'),
            formats: getFormats('en'),
        }

        expect(describeEmergency(emergency, english).detail).toMatch(expected)
    },
)
