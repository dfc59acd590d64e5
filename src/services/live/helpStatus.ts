import type { HelpEndReason } from '@wardline/domain/help/history'
import {
    type ComingHelper,
    type HelpProgress,
    type HelpRequest,
    type HelpStage,
    isAccepted,
} from '@wardline/domain/help/schemas'
import type { LiveRecord } from '@wardline/domain/live/records'

export type HelpStatus = HelpStage | HelpEndReason | 'unanswered' | 'unreached'

const SETBACKS = [
    'unanswered',
    'unreached',
    'declined',
    'own_emergency',
    'other_emergency',
    'cut_off',
] as const

/** A helper who is not coming, though the desk has not stood them down. */
export type Setback = (typeof SETBACKS)[number]

export function getHelpStatus(request: HelpRequest): HelpStatus {
    // A newer server may end a request for a reason that this app does not know.
    if (request.endedAt !== null) return request.endReason ?? 'stood_down'
    if (request.unansweredAt === null) return request.stage
    return request.stage === 'asked' ? 'unreached' : 'unanswered'
}

function getSetback(request: HelpRequest): Setback | undefined {
    return SETBACKS.find((status) => status === getHelpStatus(request))
}

/** On the way, or there. */
export function isHelping(progress: HelpProgress): boolean {
    return progress.endedAt === null && isAccepted(progress)
}

/** Each helper's latest request for this emergency. */
export function getLatestByHelper<Request extends HelpRequest | ComingHelper>(
    requests: readonly Request[],
    alertId: string,
): Request[] {
    const inOrder = requests
        .filter((request) => request.alertId === alertId)
        .sort((one, other) => one.number - other.number)
    return [
        ...new Map(inOrder.map((one) => [one.helper.id, one])).values(),
    ].sort((one, other) => one.helper.name.localeCompare(other.helper.name))
}

/** The latest setback, while nobody is helping and the desk has neither asked nor stood down anyone since. */
export function findOpenSetback(
    requests: readonly HelpRequest[],
): { name: string; setback: Setback } | undefined {
    if (requests.some(isHelping)) return undefined
    const lastActedAt = Math.max(
        ...requests.map(({ askedAt, endedAt, endReason }) =>
            endedAt && endReason === 'stood_down' ? endedAt : askedAt,
        ),
    )
    return requests
        .flatMap((request) => {
            const setback = getSetback(request)
            const at = request.endedAt ?? request.unansweredAt ?? 0
            return setback && at >= lastActedAt
                ? { name: request.helper.name, setback, at }
                : []
        })
        .sort((one, other) => other.at - one.at)[0]
}

/** Whether a change should be heard: a setback by the desk, and a stand-down by a helper who had set off. */
export function isHelpNews(before: LiveRecord, after: LiveRecord): boolean {
    if (before.kind === 'help_request' && after.kind === 'help_request')
        return (
            ![undefined, getSetback(before)].includes(getSetback(after)) &&
            // A request that reaches the phone after all is no further setback.
            !(
                getSetback(before) === 'unreached' &&
                getSetback(after) === 'unanswered'
            )
        )
    return (
        before.kind === 'help_assignment' &&
        after.kind === 'help_assignment' &&
        isHelping(before) &&
        (after.endReason === 'stood_down' || after.endReason === 'resolved')
    )
}
