import { getUser, hasDeskRole, type SessionState } from '../stores/sessionStore'
import type { Core } from './core'
import { combineDisposers, type Dispose } from './dispose'
import type { LiveServices } from './live/liveServices'
import { checkForNewBuilds } from './live/newBuildCheck'
import { invalidateQueriesOnEvents } from './live/queryInvalidation'
import { chimeWhileUnanswered } from './live/seriousChime'
import type { PatrollerServices } from './patroller/patrollerServices'

type AppServices = Core & LiveServices & PatrollerServices
type Start = () => Dispose | undefined

/** These last while one user holds the device, even with an expired token: unsent work stays, and SOS still works. */
function listUserServices(app: AppServices, session: SessionState): Start[] {
    const user = getUser(session)
    if (!user) return []
    // Devices are shared, so nothing of one user's is left in memory for the next.
    const clearOnExit: Start = () => () => {
        app.queries.client.clear()
        app.locationWatcher.store.setState({ fix: null })
    }
    // A former patroller may still have work or an SOS to send.
    if (user.role !== 'patroller')
        return [
            clearOnExit,
            () => app.sos.start(user.id),
            () => app.outbox.start(user.id),
            app.sync.startAsFormerPatroller,
        ]
    const patroller = { id: user.id, name: user.displayName }
    return [
        clearOnExit,
        () => app.queries.persist(user.id),
        () => app.sos.start(user.id),
        () => app.urgent.start(user.id),
        () => app.outbox.start(user.id),
        app.prompts.start,
        () => app.welfare.start(user.id),
        app.seriousReports.start,
        () => app.todaysRounds.start(user.id),
        app.roundNews.start,
        () => app.trackRecorder.start(patroller),
        () => app.news.start(user.id),
        () => app.reminders.start(patroller),
        app.sync.start,
    ]
}

/** These last while the server accepts the token. */
function listTokenServices(app: AppServices, session: SessionState): Start[] {
    const { token } = session
    const user = getUser(session)
    if (token === null || !user) return []
    const forRole: Start[] = hasDeskRole(session)
        ? [
              // The first to subscribe, so that it sounds before anything else handles an alert.
              app.emergencyAlarm.start,
              app.outageAlarm.start,
              () => chimeWhileUnanswered(app, app.live.store),
              app.shownReceipts.start,
              () => app.callLog.start(user.id),
              app.selection.start,
              app.board.start,
              () => checkForNewBuilds(app, app.live),
          ]
        : [() => app.helping.start(user.id)]
    return [
        ...forRole,
        app.sync.startSending,
        app.chimes.start,
        app.language.start,
        () => invalidateQueriesOnEvents(app, app.live),
        () => app.live.start(token),
        () => {
            app.push.register(token)
            return () => {
                app.push.register(null)
            }
        },
    ]
}

/** These replace the token's services once the server refuses it. */
function listExpiredServices(
    app: AppServices,
    session: SessionState,
    wasSynced: boolean,
): Start[] {
    if (!hasDeskRole(session)) return []
    return [
        // Someone who has only just opened the app with an old token is looking at it, and needs no siren.
        () => app.emergencyAlarm.startExpired({ ring: wasSynced }),
        (): undefined => {
            app.queries.client.clear()
        },
    ]
}

/** Starts in order and disposes in reverse. A service that throws is logged, and takes no other with it. */
function startAll({ errorLog }: Core, services: Start[]): Dispose {
    const disposers = services.flatMap((start) => {
        try {
            return start() ?? []
        } catch (error) {
            errorLog.record('service.start', error)
            return []
        }
    })
    return combineDisposers(
        ...disposers.map((dispose) => () => {
            try {
                dispose()
            } catch (error) {
                errorLog.record('service.stop', error)
            }
        }),
    )
}

/** The only place that starts and disposes of a sign-in's services. No service subscribes to the session itself. */
export function runServicesForSession(app: AppServices): void {
    let disposeUserServices: Dispose | undefined
    let disposeTokenServices: Dispose | undefined
    let wasSynced = false

    app.session.store.subscribe((now, before) => {
        // A socket carries one role's events, so a new role counts as a new user.
        const isNewUser =
            getUser(now)?.id !== getUser(before)?.id ||
            getUser(now)?.role !== getUser(before)?.role
        if (
            !isNewUser &&
            now.token === before.token &&
            now.expired === before.expired
        )
            return
        if (!before.expired)
            wasSynced = app.live.store.getState().syncedAt !== null

        disposeTokenServices?.()
        if (isNewUser) {
            disposeUserServices?.()
            disposeUserServices = startAll(app, listUserServices(app, now))
        }
        disposeTokenServices = startAll(
            app,
            now.expired
                ? listExpiredServices(app, now, wasSynced)
                : listTokenServices(app, now),
        )
    })
}
