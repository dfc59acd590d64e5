import type { Diagnostics } from '../../device/diagnostics/diagnostics'
import type { LogEntry } from './errorLog'

const formatInstant = (at: number): string => new Date(at).toISOString()

function formatEntry({
    source,
    summary,
    stack,
    appVersion,
    count,
    firstAt,
    lastAt,
}: LogEntry): string {
    const repeats =
        count > 1 ? ` (${count} times since ${formatInstant(firstAt)})` : ''
    return [
        `${formatInstant(lastAt)} [${appVersion}] ${source}${repeats}`,
        summary,
        ...stack.map((frame) => `    at ${frame}`),
    ].join('\n')
}

/** The shared file. It is for engineers, so it is not translated. */
export function formatErrorLog(
    entries: readonly LogEntry[],
    { appVersion, platform }: Diagnostics,
): string {
    return (
        [
            `Wardline ${appVersion} on ${platform}`,
            ...entries.map(formatEntry),
        ].join('\n\n') + '\n'
    )
}
