import type { User } from '@wardline/domain/accounts/schemas'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Named } from '@wardline/domain/api/fields'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { HelpRequest } from '@wardline/domain/help/schemas'
import { listWalkers } from '@wardline/domain/rounds/status'
import type { PositionsByRound } from '../../stores/boardStore'
import { getLatestByHelper, isHelping } from './helpStatus'
import { type BoardRound, isOnPatrol } from './roundUrgency'

/** A patroller whom the desk has asked to help, or could. */
export interface Candidate extends Named {
    readonly phone: string | null
    /** False for one who was asked before they had an emergency of their own, or lost their access. */
    readonly canBeAsked: boolean
    /** The round that they are walking. */
    readonly roundId?: string
    readonly distance?: { readonly metres: number; readonly at: number }
    /** The latest request to them for this emergency. */
    readonly request?: HelpRequest
    /** The patroller in another emergency whom they are helping. */
    readonly helpingName?: string
}

interface CandidateSources {
    readonly alertId: string
    readonly destination: Point | undefined
    readonly users: readonly User[]
    readonly board: readonly BoardRound[]
    readonly positions: PositionsByRound
    readonly emergencies: readonly Alert[]
    readonly requests: readonly HelpRequest[]
}

function getMetres({ distance }: Candidate): number {
    return distance?.metres ?? Number.MAX_VALUE
}

/** Nearest first. Someone with an emergency of their own is listed only if they had been asked before it. */
export function listCandidates(sources: CandidateSources): Candidate[] {
    const { alertId, destination, positions, emergencies } = sources
    const users = new Map(sources.users.map((user) => [user.id, user]))
    const onPatrol = new Map(
        sources.board
            .filter(isOnPatrol)
            .flatMap(({ round }) =>
                listWalkers(round).map(
                    (walker) =>
                        [walker.id, { ...walker, roundId: round.id }] as const,
                ),
            ),
    )
    const asked = getLatestByHelper(sources.requests, alertId)
    const elsewhere = sources.requests.filter(
        (request) => request.alertId !== alertId && isHelping(request),
    )
    const inEmergency = new Set(emergencies.map((one) => one.patroller?.id))
    // The board names those on patrol even while the list of users has not loaded.
    const people = [
        ...onPatrol.values(),
        ...sources.users.map(({ id, displayName }) => ({
            id,
            name: displayName,
        })),
    ].filter(canBeAsked)

    function canBeAsked({ id }: Named): boolean {
        const user = users.get(id)
        const canPatrol = !user || (user.active && user.role === 'patroller')
        return canPatrol && !inEmergency.has(id)
    }

    function toCandidate({ id, name }: Named): Candidate {
        const request = asked.find(({ helper }) => helper.id === id)
        const other = elsewhere.find(({ helper }) => helper.id === id)
        const roundId = onPatrol.get(id)?.roundId
        // A shared round's marker is that of only one of its patrollers.
        const marker = positions.get(roundId ?? '')
        const position =
            request?.position ??
            other?.position ??
            (marker?.userId === id ? marker : undefined)
        return {
            id,
            name,
            roundId,
            request,
            canBeAsked: canBeAsked({ id, name }),
            phone: users.get(id)?.phone ?? request?.helperPhone ?? null,
            distance: position &&
                destination && {
                    metres: metresBetween(position, destination),
                    at: position.at,
                },
            helpingName:
                other &&
                emergencies.find((one) => one.id === other.alertId)?.patroller
                    ?.name,
        }
    }

    const everyone = [...people, ...asked.map(({ helper }) => helper)]
    return [...new Map(everyone.map((one) => [one.id, one])).values()]
        .map(toCandidate)
        .sort((one, other) => getMetres(one) - getMetres(other))
}
