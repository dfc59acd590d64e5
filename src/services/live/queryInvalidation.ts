import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { CallParts, Endpoint } from '@wardline/domain/api/endpoint'
import type { ServerFrame } from '@wardline/domain/live/frames'
import { messagesApi } from '@wardline/domain/messages/api'
import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { reportsApi } from '@wardline/domain/reports/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import { sitesApi } from '@wardline/domain/sites/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { LiveState } from '../../stores/liveStore'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import { coalesce } from './coalesce'
import type { LiveFeed } from './liveFeed'

const CATCH_UP_INTERVAL = 10 * SECOND
/** Any step may change the overview or a report, and a large firm takes many each second. */
const OVERVIEW_DELAY = 3 * SECOND

const ROUND_LISTS = [roundsApi.today, roundsApi.history]
const THREADS = [messagesApi.threads, messagesApi.unread, messagesApi.read]
const ALERT_LISTS = [alertsApi.inbox, alertsApi.counts]
const REPORTS = Object.values(reportsApi).filter(({ path }) =>
    path.startsWith('/api/reports/'),
)
/** What a change to the schedule, or to who walks it, can make stale. */
const SCHEDULE = [
    ...ROUND_LISTS,
    roundsApi.read,
    deskApi.overview,
    deskApi.patrollers,
    sitesApi.list,
    plansApi.list,
    closuresApi.list,
    coversApi.list,
    usersApi.commitments,
]
const LIVE_ENDPOINTS = [
    ...SCHEDULE,
    ...THREADS,
    ...ALERT_LISTS,
    trackingApi.read,
    alertsApi.read,
    reportsApi.record,
]

/** Refetches whatever an event has made stale, and all of it where events may have been missed. */
export function invalidateQueriesOnEvents(
    { clock, queries, session }: Core,
    feed: LiveFeed,
): Dispose {
    let endpoints = new Set<Endpoint>()
    let recordIds = new Set<string>()
    let caughtUpAt = 0

    const refetchSoon = coalesce(
        () => SECOND / 10,
        () => {
            const [lists, ids] = [endpoints, recordIds]
            endpoints = new Set()
            recordIds = new Set()
            return Promise.all([
                queries.refresh(...lists),
                queries.client.invalidateQueries({
                    predicate: ({ queryKey }) => {
                        const params = (queryKey[1] as CallParts | undefined)
                            ?.params
                        return ids.has(params?.roundId ?? params?.alertId ?? '')
                    },
                }),
            ])
        },
    )

    const refetchOverview = coalesce(
        () => OVERVIEW_DELAY,
        () => queries.refresh(deskApi.overview),
    )

    // A year's report is slow to count, so an open one is kept to a fifth of a database connection.
    let reportsTook = 0
    const refetchReportsSoon = coalesce(
        () => Math.min(MINUTE, Math.max(OVERVIEW_DELAY, 4 * reportsTook)),
        async () => {
            const startedAt = performance.now()
            await queries.refresh(...REPORTS)
            reportsTook = performance.now() - startedAt
        },
    )

    /** One that is not open is read anew when it opens. */
    function refetchReports(): void {
        const cache = queries.client.getQueryCache()
        const isOpen = REPORTS.some(({ path }) =>
            cache.find({ queryKey: [path], exact: false, type: 'active' }),
        )
        if (isOpen) refetchReportsSoon()
    }

    /** `id` names a round or an alert, whose own queries are stale too. */
    function invalidate(stale: readonly Endpoint[], id?: string): void {
        for (const endpoint of stale) endpoints.add(endpoint)
        if (id) recordIds.add(id)
        refetchSoon()
    }

    function catchUp(): void {
        caughtUpAt = clock.now()
        invalidate(LIVE_ENDPOINTS)
        refetchReports()
    }

    function onFrame(frame: ServerFrame): void {
        if (frame.type === 'snapshot') catchUp()
        else if (frame.type === 'round.updated')
            invalidate(ROUND_LISTS, frame.round.id)
        else if (frame.type === 'rounds.changed') invalidate(SCHEDULE)
        else if (frame.type === 'thread.changed') invalidate(THREADS)
        if (frame.type === 'round.updated') refetchOverview()
        if (frame.type === 'round.updated' || frame.type === 'rounds.changed')
            refetchReports()
        if (frame.type === 'snapshot' || frame.type === 'account.changed')
            void session.refresh()
    }

    function onLiveChange({ alerts }: LiveState, before: LiveState): void {
        if (alerts === before.alerts) return
        for (const alert of Object.values(alerts)) {
            const known = before.alerts[alert.id]
            if (alert.status !== known?.status) refetchReports()
            if (alert !== known)
                invalidate(
                    alert.status === known?.status ? [] : ALERT_LISTS,
                    alert.id,
                )
        }
    }

    return combineDisposers(
        feed.onFrame(onFrame),
        feed.store.subscribe(onLiveChange),
        feed.onPolled(() => {
            if (clock.now() - caughtUpAt >= CATCH_UP_INTERVAL) catchUp()
        }),
    )
}
