export interface Pinning {
    readonly host: string
    /** SHA-256 of each public key, in base64. */
    readonly pins: readonly string[]
}

export interface BuildSettings {
    readonly isDevelopment: boolean
    readonly serverUrl?: string
    readonly pinning?: Pinning
}

type Environment = Readonly<Record<string, string | undefined>>

const PIN = /^[A-Za-z0-9+/]{43}=$/
// What the usual openssl pipeline prints when its first step fails.
const EMPTY_INPUT_PIN = '47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='

function fail(problem: string): never {
    throw new Error(`${problem} See docs/phones.md.`)
}

function parseServerUrl(given: string): URL {
    const url = URL.parse(given)
    if (
        !url ||
        !/^https?:$/.test(url.protocol) ||
        url.href !== `${url.origin}/`
    )
        fail(
            'WARDLINE_SERVER_URL must be an address with no path, such as https://wardline.example.com.',
        )
    return url
}

function getPinnedHost({ protocol, hostname }: URL): string {
    if (protocol !== 'https:')
        fail(
            'A release needs an https address in WARDLINE_SERVER_URL. For a development build, set WARDLINE_BUILD=development.',
        )
    if (!/\.[a-z][a-z\d-]+$/.test(hostname) || hostname.endsWith('.local'))
        fail(
            `A release needs a domain name in WARDLINE_SERVER_URL, because iOS cannot pin "${hostname}".`,
        )
    return hostname
}

function parsePins(given = ''): string[] {
    const pins = [...new Set(given.split(/[\s,]+/).filter(Boolean))]
    const wrong = pins.find((pin) => !PIN.test(pin) || pin === EMPTY_INPUT_PIN)
    if (wrong)
        fail(
            `"${wrong}" in WARDLINE_PINS is not the base64 SHA-256 of a public key.`,
        )
    if (pins.length < 2)
        fail(
            "A release needs two different pins in WARDLINE_PINS: the server's key and a spare. Without a spare, a change of key cuts off every SOS.",
        )
    return pins
}

/** Throws where what is given would make an unsafe app. A web build gives nothing, so that is left to `withKeyPinning`. */
export function parseBuildSettings(environment: Environment): BuildSettings {
    const {
        WARDLINE_BUILD: kind,
        WARDLINE_SERVER_URL: address,
        WARDLINE_PINS: pins,
    } = environment
    const isDevelopment = kind === 'development'
    if (kind && kind !== 'release' && !isDevelopment)
        fail(
            `WARDLINE_BUILD must be "release" or "development", not "${kind}".`,
        )
    if (!address) return { isDevelopment }

    const url = parseServerUrl(address)
    return {
        isDevelopment,
        serverUrl: url.origin,
        pinning: isDevelopment
            ? undefined
            : { host: getPinnedHost(url), pins: parsePins(pins) },
    }
}

/** Only a development build, and an export that is made just to be checked, may do without one. */
export function parseSalesUrl({
    WARDLINE_BUILD: kind,
    WARDLINE_SERVER_URL: address,
    WARDLINE_SALES_URL: given = '',
}: Environment): string {
    const isRelease = kind ? kind === 'release' : Boolean(address)
    if (!given && !isRelease) return 'https://wardline.example/sales'
    const url = URL.parse(given)
    if (!url || !/^(https|mailto):$/.test(url.protocol))
        fail(
            'A release needs WARDLINE_SALES_URL: the https or mailto address where someone who is no customer can reach your sales team.',
        )
    return url.href
}
