import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { announceAll, type FrameNotice } from '../live/announce.ts'
import type { Context } from '../platform/context.ts'

const MERGE_MS = 500
/** A position is at most 220 bytes of JSON, so this many fit one NOTIFY payload of 8,000. */
export const POSITIONS_A_FRAME = 32

export interface PositionFeed {
    readonly add: (orgId: string, position: LivePosition) => void
    readonly close: () => Promise<void>
}

interface Move {
    readonly orgId: string
    readonly position: LivePosition
}

function* noticesOf(moves: Iterable<Move>): Generator<FrameNotice> {
    for (const [orgId, ofOrg] of Map.groupBy(moves, (move) => move.orgId)) {
        while (ofOrg.length > 0) {
            const positions = ofOrg
                .splice(0, POSITIONS_A_FRAME)
                .map(({ position }) => position)
            yield {
                audience: { orgId, desks: true, userIds: [] },
                frame: { type: 'position.updated', positions },
            }
        }
    }
}

/**
 * Tells the desks each guard's newest position, twice a second at most, in one statement, because every commit with
 * a NOTIFY takes its turn with the SOS. The positions are stored already, so a lost announcement loses nothing.
 */
export function openPositionFeed({ db, log }: Context): PositionFeed {
    const moves = new Map<string, Move>()
    let timer: NodeJS.Timeout | undefined
    let announcing = Promise.resolve()

    async function flush(): Promise<void> {
        const notices = [...noticesOf(moves.values())]
        moves.clear()
        timer = undefined
        try {
            await announceAll(db, notices)
        } catch (error) {
            log.warn({ err: error }, 'positions were not announced')
        }
    }

    return {
        add: (orgId, position) => {
            moves.set(position.roundId, { orgId, position })
            timer ??= setTimeout(() => {
                announcing = announcing.then(flush)
            }, MERGE_MS)
        },
        close: async () => {
            clearTimeout(timer)
            await announcing
        },
    }
}
