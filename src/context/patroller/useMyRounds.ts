import { useQuery } from '@tanstack/react-query'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { applyWindowEnd } from '@wardline/domain/rounds/transitions'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { QueryResult } from '../queryResult'
import {
    applyOutboxToRound,
    applyOutboxToRounds,
} from '../../services/patroller/optimisticRounds'
import type { OutboxState } from '../../stores/outboxStore'
import { useServices } from '../ServicesContext'
import { useEverySecond } from '../useEverySecond'
import { useAuthor } from './useAuthor'

function useOutboxWork(): Pick<OutboxState, 'items' | 'rounds'> {
    return useStore(
        useServices().outbox.store,
        useShallow(({ items, rounds }) => ({ items, rounds })),
    )
}

/** Ends each round when its window does, with no need of the server, and renders again only then. */
function useWindowEnds(rounds: readonly Round[]): Round[] {
    const { clock } = useServices()
    const latestPassed = useEverySecond(() =>
        Math.max(
            0,
            ...rounds
                .map(({ windowEnd }) => windowEnd)
                .filter((end) => end <= clock.now()),
        ),
    )
    return rounds.map((round) => applyWindowEnd(round, latestPassed))
}

/** Today's rounds as the patroller has left them, sent or not. */
export function useMyRounds(): QueryResult<Round[]> {
    const { data, error, refetch } = useQuery(useServices().todaysRounds.query)
    const work = useOutboxWork()
    const author = useAuthor()
    const rounds = useWindowEnds(applyOutboxToRounds(data ?? [], work, author))
    return {
        data: data || rounds.length > 0 ? rounds : undefined,
        error,
        refetch,
    }
}

/** One of them. A round that is not on today's list is read by itself. */
export function useMyRound(roundId: string): QueryResult<Round> {
    const { queries, todaysRounds } = useServices()
    const today = useQuery(todaysRounds.query)
    const work = useOutboxWork()
    const author = useAuthor()
    const listed = today.data?.find(({ id }) => id === roundId)
    const alone = useQuery({
        ...queries.getOptions(roundsApi.read, { params: { roundId } }),
        enabled: !listed && (today.data !== undefined || today.isFetched),
    })
    const read = listed ?? alone.data ?? work.rounds[roundId]
    const [round] = useWindowEnds(
        read ? [applyOutboxToRound(read, work, author)] : [],
    )
    const { error, refetch } = listed ? today : alone
    return { data: round, error, refetch }
}
