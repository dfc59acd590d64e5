import { expect, test } from '@jest/globals'
import * as fc from 'fast-check'
import { describeError } from './describeError'

const withStack = (stack: string) =>
    Object.assign(new TypeError('Oh no'), { stack })

test.each([
    [
        'Hermes on Android',
        'TypeError: Oh no\n    at press (address at index.android.bundle:1:48213)\n    at forEach (native)',
        ['press (index.android.bundle:1:48213)'],
    ],
    [
        'Hermes on iOS',
        'TypeError: Oh no\n    at press (address at /var/containers/7F3A/Wardline.app/main.jsbundle:1:48213)',
        ['press (main.jsbundle:1:48213)'],
    ],
    [
        'Chrome',
        'TypeError: Oh no\n    at async Object.press (https://desk.example/js/index-1f.js?email=a@b.example:7:21)\n    at https://desk.example/js/index-1f.js:9:4',
        ['Object.press (index-1f.js:7:21)', 'anonymous (index-1f.js:9:4)'],
    ],
    [
        'Safari and Firefox',
        'press@https://desk.example/js/index-1f.js:7:21\nforEach@[native code]',
        ['press (index-1f.js:7:21)'],
    ],
])(
    'a stack from %s keeps only functions, scripts and positions',
    (_engine, stack, frames) => {
        expect(describeError(withStack(stack)).stack).toEqual(frames)
    },
)

test('names, codes, statuses, causes and known phrases are kept', () => {
    class SystemBusy extends Error {}
    const full = Object.assign(
        new Error('Database or disk is full (code 13) for key wardline.sos.7'),
        { code: 'ERR_WRITE', status: 13 },
    )

    expect(describeError(new SystemBusy('', { cause: full })).summary).toBe(
        'SystemBusy, caused by Error 13 ERR_WRITE "disk is full"',
    )
})

test('an error that is its own cause is still described', () => {
    const error = new RangeError()
    error.cause = error

    expect(describeError(error).summary).toBe(
        'RangeError, caused by RangeError, caused by RangeError',
    )
})

test('no token, position or typed text gets through, wherever an error carries it', async () => {
    const secret = fc.constantFrom(
        'k3J-Zebra_9xQ2mP7vR4tY8wL1nB6cH5sD0fG2aE4uI',
        '51.507412, -0.021834',
        'Zebra at gate B',
        'zebra@northgate.example',
        '\n    at Zebra (zebra.js:507412:1)\n',
    )
    const text = fc
        .tuple(fc.string(), secret, fc.string())
        .map((parts) => parts.join(''))
    const carriers: ((text: string) => unknown)[] = [
        (message) => message,
        (message) => ({ name: 'Zebra', message }),
        (message) => new Error(message),
        (message) => new Error('Failed', { cause: new SyntaxError(message) }),
        (cause) => new Error('Failed', { cause }),
        (data) =>
            Object.assign(new Error(), {
                name: data,
                code: data,
                status: data,
                config: { data },
            }),
        () =>
            Object.assign(new Error(), { code: 51.507412, status: 51.507412 }),
    ]

    await fc.assert(
        fc.property(text, fc.constantFrom(...carriers), (given, carry) => {
            expect(JSON.stringify(describeError(carry(given)))).not.toMatch(
                /zebra|507412/i,
            )
        }),
        { seed: 20270114, numRuns: 500 },
    )
})
