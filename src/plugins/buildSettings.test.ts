import { createHash } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { parseBuildSettings, parseSalesUrl } from './buildSettings'

const toPin = (key: string) => createHash('sha256').update(key).digest('base64')
const [LIVE, SPARE] = [toPin('live'), toPin('spare')]
const RELEASE = {
    WARDLINE_SERVER_URL: 'https://Desk.Example.com:8443/',
    WARDLINE_PINS: ` ${LIVE}, ${SPARE}\n`,
}

test('a build is a pinned release unless it says otherwise', () => {
    expect(parseBuildSettings(RELEASE)).toEqual({
        isDevelopment: false,
        serverUrl: 'https://desk.example.com:8443',
        pinning: { host: 'desk.example.com', pins: [LIVE, SPARE] },
    })
})

test('a development build may use plain HTTP and no pins', () => {
    expect(
        parseBuildSettings({
            WARDLINE_BUILD: 'development',
            WARDLINE_SERVER_URL: 'http://localhost:3000',
        }),
    ).toEqual({
        isDevelopment: true,
        serverUrl: 'http://localhost:3000',
    })
})

test('a web build needs no settings', () => {
    expect(parseBuildSettings({})).toEqual({ isDevelopment: false })
})

test.each([
    [{ WARDLINE_BUILD: 'dev' }, 'must be "release" or "development"'],
    [
        { WARDLINE_SERVER_URL: 'http://localhost:3000' },
        'needs an https address',
    ],
    [{ WARDLINE_SERVER_URL: 'desk.example.com' }, 'must be an address'],
    [{ WARDLINE_SERVER_URL: 'https://desk.example.com/api' }, 'with no path'],
    [{ WARDLINE_SERVER_URL: 'https://192.0.2.1' }, 'needs a domain name'],
    [{ WARDLINE_SERVER_URL: 'https://desk.local' }, 'needs a domain name'],
    [{ WARDLINE_PINS: undefined }, 'two different pins'],
    [{ WARDLINE_PINS: `${LIVE},${LIVE}` }, 'two different pins'],
    [{ WARDLINE_PINS: `${LIVE},sha256/${SPARE}` }, 'is not the base64 SHA-256'],
    [{ WARDLINE_PINS: `${LIVE},${toPin('')}` }, 'is not the base64 SHA-256'],
])('a release with %j is refused: %s', (change, reason) => {
    expect(() => parseBuildSettings({ ...RELEASE, ...change })).toThrow(reason)
})

test('a release, for phones or the browser, needs a sales address', () => {
    for (const release of [RELEASE, { WARDLINE_BUILD: 'release' }]) {
        for (const WARDLINE_SALES_URL of [undefined, '', 'example.com/sales'])
            expect(() =>
                parseSalesUrl({ ...release, WARDLINE_SALES_URL }),
            ).toThrow('A release needs WARDLINE_SALES_URL')
        expect(
            parseSalesUrl({
                ...release,
                WARDLINE_SALES_URL: ' mailto:sales@example.com',
            }),
        ).toBe('mailto:sales@example.com')
    }
    expect(() =>
        parseSalesUrl({ ...RELEASE, WARDLINE_BUILD: 'development' }),
    ).not.toThrow()
})
