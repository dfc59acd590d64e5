import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { getPlausibleArrival, toServerTime, toTiming } from './capture.ts'
import { DAY, HOUR, MINUTE, SECOND } from './units.ts'

const receivedAt = Date.parse('2027-01-14T02:20:00Z')
const span = fc.integer({ min: -20 * DAY, max: 20 * DAY })

test('a phone three hours fast has its capture moved back by three hours', () => {
    const phoneTime = receivedAt + 3 * HOUR
    expect(
        toTiming(
            { at: phoneTime - 40 * MINUTE, unverified: true },
            { receivedAt, phoneTime },
        ),
    ).toEqual({
        at: receivedAt - 40 * MINUTE,
        receivedAt,
        timeUnverified: true,
    })
})

test('whatever the error of the clock, the true moment is found to within five seconds', async () => {
    await fc.assert(
        fc.property(span, fc.nat(DAY), (error, age) => {
            const truth = receivedAt - age
            const found = toServerTime(truth + error, {
                receivedAt,
                phoneTime: receivedAt + error,
            })
            expect(Math.abs(found - truth)).toBeLessThanOrEqual(5 * SECOND)
        }),
        { seed: 3 },
    )
})

test('captures keep their order and are never later than their receipt', async () => {
    await fc.assert(
        fc.property(
            fc.option(span),
            span,
            fc.nat(DAY),
            (error, offset, gap) => {
                const arrival = {
                    receivedAt,
                    phoneTime: error === null ? null : receivedAt + error,
                }
                const second = toServerTime(receivedAt + offset + gap, arrival)
                expect(
                    toServerTime(receivedAt + offset, arrival),
                ).toBeLessThanOrEqual(second)
                expect(second).toBeLessThanOrEqual(receivedAt)
            },
        ),
        { seed: 4 },
    )
})

test('wherever a clock was changed, a time is true or marked, and true where the phone knew it', async () => {
    const error = fc
        .integer({ min: -2, max: 2 })
        .map((tens) => tens * 10 * MINUTE)
    await fc.assert(
        fc.property(
            error,
            error,
            error,
            fc.nat(HOUR),
            (known, atCapture, atSending, age) => {
                // A change that is undone before sending leaves no trace here. The phone itself marks a clock set back.
                fc.pre(known !== atSending || known === atCapture)
                const truth = receivedAt - age
                const at = truth + atCapture
                const capture = {
                    at,
                    reckonedAt: at - known,
                    unverified: false,
                }
                const timing = toTiming(
                    capture,
                    getPlausibleArrival(capture, {
                        receivedAt,
                        phoneTime: receivedAt + atSending,
                    }),
                )
                expect(timing).toMatchObject({
                    timeUnverified: known !== atSending,
                    ...(known === atCapture && { at: truth }),
                })
            },
        ),
        { seed: 5, numRuns: 500 },
    )
})

test('a request that took 14 s to arrive is not taken for a changed clock', () => {
    const at = receivedAt - MINUTE
    const capture = { at, reckonedAt: at, unverified: false }
    const arrival = { receivedAt, phoneTime: receivedAt - 14 * SECOND }
    expect(
        toTiming(capture, getPlausibleArrival(capture, arrival)).timeUnverified,
    ).toBe(false)
})
