import type { ServerFrame } from '@wardline/domain/live/frames'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import {
    EMPTY_BOARD,
    type BoardStore,
    createBoardStore,
} from '../../stores/boardStore'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import { coalesce } from './coalesce'
import type { LiveFeed } from './liveFeed'

// Rounds become due, and stop being recent, with no event to say so.
const READ_INTERVAL = MINUTE
const POLLING_READ_INTERVAL = 10 * SECOND
// A larger board costs more to draw, so it is drawn less often and an emergency finds the thread free.
const REDRAW_DELAY = { min: SECOND / 2, perRound: 5, max: 5 * SECOND }

export interface Board {
    readonly store: BoardStore
    readonly start: () => Dispose
    /** Reads the board again. A failure goes to the store. */
    readonly read: () => Promise<void>
    /** Merges a round from the reply to one of the desk's own requests. */
    readonly applyRound: (round: RoundSummary) => void
}

/** The desk's rounds and positions. However fast events come, the store changes at most twice a second. */
export function createBoard({ api, clock }: Core, feed: LiveFeed): Board {
    const store = createBoardStore()
    const rounds = new Map<string, RoundSummary>()
    const positions = new Map<string, LivePosition>()
    let changedDuringRead = new Set<string>()
    let readAt = 0
    let isRunning = false

    function updateStore(): void {
        store.setState({
            rounds: [...rounds.values()],
            positions: new Map(positions),
            error: null,
        })
    }

    function updateStoreIfLoaded(): void {
        if (store.getState().rounds) updateStore()
    }

    const updateStoreSoon = coalesce(
        () =>
            Math.min(
                REDRAW_DELAY.max,
                REDRAW_DELAY.min + rounds.size * REDRAW_DELAY.perRound,
            ),
        updateStoreIfLoaded,
    )

    function mergeRound(round: RoundSummary): void {
        changedDuringRead.add(round.id)
        if (round.version >= (rounds.get(round.id)?.version ?? 0))
            rounds.set(round.id, round)
    }

    function mergePositions(moved: readonly LivePosition[]): void {
        for (const position of moved) {
            if (position.at > (positions.get(position.roundId)?.at ?? 0))
                positions.set(position.roundId, position)
        }
    }

    async function read(): Promise<void> {
        if (!isRunning) return
        const current = new Set<string>()
        changedDuringRead = current
        const isSuperseded = (): boolean => changedDuringRead !== current
        try {
            const reply = await api.call(roundsApi.board)
            if (isSuperseded()) return
            for (const round of [...reply.rounds, ...reply.cancelled])
                mergeRound(round)
            mergePositions(reply.positions)
            for (const id of [...rounds.keys(), ...positions.keys()].filter(
                (known) => !current.has(known),
            )) {
                rounds.delete(id)
                positions.delete(id)
            }
            readAt = clock.now()
            updateStore()
        } catch (error) {
            if (isSuperseded()) return
            readAt = 0
            store.setState({ error: error as Error })
        }
    }
    const readSoon = coalesce(() => SECOND / 20, read)

    function readIfOlderThan(age: number): void {
        if (clock.now() - readAt >= age) readSoon()
    }

    function onFrame(frame: ServerFrame): void {
        if (frame.type === 'position.updated') {
            mergePositions(frame.positions)
            updateStoreSoon()
        } else if (frame.type === 'round.updated') {
            mergeRound(frame.round)
            updateStoreSoon()
        } else if (frame.type === 'heartbeat') readIfOlderThan(READ_INTERVAL)
        else if (frame.type === 'snapshot' || frame.type === 'rounds.changed')
            readSoon()
    }

    function reset(): void {
        isRunning = false
        rounds.clear()
        positions.clear()
        changedDuringRead = new Set()
        readAt = 0
        store.setState(EMPTY_BOARD)
    }

    return {
        store,
        start: () => {
            isRunning = true
            return combineDisposers(
                reset,
                feed.onFrame(onFrame),
                feed.onPolled(() => {
                    readIfOlderThan(POLLING_READ_INTERVAL)
                }),
                // A desk that is opened offline shows why it has no rounds.
                feed.store.subscribe(({ connectionStatus }, before) => {
                    if (
                        connectionStatus === 'offline' &&
                        before.connectionStatus !== 'offline'
                    )
                        readSoon()
                }),
            )
        },
        read,
        applyRound: (round) => {
            mergeRound(round)
            updateStoreIfLoaded()
        },
    }
}
