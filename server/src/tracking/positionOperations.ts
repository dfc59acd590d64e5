import type { LivePosition } from '@wardline/domain/tracking/schemas'
import type { Context } from '../platform/context.ts'
import { type FrameEvent, publishAll } from '../platform/events.ts'

const PUBLISH_INTERVAL = 500
/** A position is at most 220 bytes of JSON, so this many fit one NOTIFY payload of 8,000. */
const MAX_POSITIONS_PER_FRAME = 32

export interface PositionPublisher {
    readonly add: (orgId: string, position: LivePosition) => void
    readonly close: () => Promise<void>
}

interface Move {
    readonly orgId: string
    readonly position: LivePosition
}

function* toEvents(moves: Iterable<Move>): Generator<FrameEvent> {
    for (const [orgId, orgMoves] of Map.groupBy(moves, (move) => move.orgId)) {
        while (orgMoves.length > 0) {
            const positions = orgMoves
                .splice(0, MAX_POSITIONS_PER_FRAME)
                .map(({ position }) => position)
            yield {
                audience: { orgId, desks: true, userIds: [] },
                frame: { type: 'position.updated', positions },
            }
        }
    }
}

/**
 * Publishes each guard's newest position, twice a second at most, in one statement, because commits with a NOTIFY are
 * serialised, an SOS's included. The positions are stored already, so a lost event loses nothing.
 */
export function createPositionPublisher({
    db,
    log,
}: Context): PositionPublisher {
    const moves = new Map<string, Move>()
    let timer: NodeJS.Timeout | undefined
    let pendingFlush = Promise.resolve()

    async function flush(): Promise<void> {
        const events = [...toEvents(moves.values())]
        moves.clear()
        timer = undefined
        try {
            await publishAll(db, events)
        } catch (error) {
            log.warn({ err: error }, 'positions were not published')
        }
    }

    return {
        add: (orgId, position) => {
            moves.set(position.roundId, { orgId, position })
            timer ??= setTimeout(() => {
                pendingFlush = pendingFlush.then(flush)
            }, PUBLISH_INTERVAL)
        },
        close: async () => {
            clearTimeout(timer)
            await pendingFlush
        },
    }
}
