const MAX_CAUSES = 2
const MAX_FRAMES = 8

const NAME = /^[A-Z][A-Za-z]{2,39}$/
const CODE = /^(?:[A-Z_]{3,64}|[a-z][A-Za-z]{2,29})$/
const FRAME_FUNCTION = /^(?:at (?:async |new )?)?([\w$.]{1,60})(?: \(|@)/
const FRAME_SCRIPT = /[\w.-]{1,60}\.(?:jsbundle|bundle|js|tsx?)\b/
const FRAME_POSITION = /(:\d{1,9}:\d{1,9})\)?$/

/** Some errors differ only in their message. The log says which of these it contains. */
const KNOWN_PHRASES = [
    'disk is full',
    'no space left',
    'out of space',
    'row too big',
    'database is locked',
    'no such file',
    'interaction is not allowed',
    'could not decrypt',
    'permission',
    'foreground service',
    'timeout',
    'native module',
    'is not a function',
    'is not defined',
    "doesn't exist",
    'of undefined',
    'of null',
    'invalid time',
    'maximum update depth',
    'maximum call stack',
    'text strings must be rendered',
]

export interface ErrorDescription {
    /** Such as `ApiError unreachable, caused by AxiosError ERR_NETWORK`. */
    readonly summary: string
    readonly stack: string[]
}

function summarize(error: unknown, depth = 0): string {
    if (!(error instanceof Error)) return `thrown ${typeof error}`
    const { code, status } = error as { code?: unknown; status?: unknown }
    const name = error.name === 'Error' ? error.constructor.name : error.name
    const message = error.toString().toLowerCase()
    const summary = [
        NAME.test(name) ? name : 'Error',
        Number.isInteger(status) && status,
        typeof code === 'string' && CODE.test(code) && code,
        ...KNOWN_PHRASES.filter((phrase) => message.includes(phrase)).map(
            (phrase) => `"${phrase}"`,
        ),
    ]
        .filter(Boolean)
        .join(' ')
    return error.cause && depth < MAX_CAUSES
        ? `${summary}, caused by ${summarize(error.cause, depth + 1)}`
        : summary
}

function parseFrame(line: string): string[] {
    const position = FRAME_POSITION.exec(line)?.[1]
    const script = FRAME_SCRIPT.exec(line)?.[0]
    const name = FRAME_FUNCTION.exec(line.trim())?.[1] ?? 'anonymous'
    return position && script ? [`${name} (${script}${position})`] : []
}

function parseStack(error: Error): string[] {
    const { stack = '', message } = error
    // On Hermes and V8 the stack starts with the name and message, whose lines could look like frames.
    const header = stack.startsWith(String(error)) ? String(error) : message
    return stack
        .replace(header, '')
        .split('\n')
        .flatMap(parseFrame)
        .slice(0, MAX_FRAMES)
}

/**
 * Reduces an error to what programs chose: its name, code, status and stack frames. Its message and other properties
 * are never copied, since a library may put a token, a position or a user's text in them.
 */
export function describeError(error: unknown): ErrorDescription {
    return {
        summary: summarize(error),
        stack: error instanceof Error ? parseStack(error) : [],
    }
}
