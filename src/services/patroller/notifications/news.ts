import type { ServerFrame } from '@wardline/domain/live/frames'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Thread } from '@wardline/domain/messages/schemas'
import pLimit from 'p-limit'
import {
    isInBackground,
    onBackgroundChange,
} from '../../../stores/appStateStore'
import { isOnline } from '../../../stores/connectivityStore'
import type { HelpState } from '../../../stores/helpStore'
import type { OutboxState } from '../../../stores/outboxStore'
import { getUser } from '../../../stores/sessionStore'
import { translator } from '../../../i18n/translator'
import { ignoreApiError } from '../../apiError'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import type { LiveServices } from '../../live/liveServices'
import { findAccepted } from '../help/assignments'
import { HELP_PATH, type Helping } from '../help/helping'
import type { Outbox } from '../outbox/outbox'
import { isWaiting } from '../outbox/writes'
import type { Sos } from '../sos/sos'
import type { TodaysRounds } from '../todaysRounds'
import type { LocationWatcher } from '../tracking/locationWatcher'
import { type Announcement, type Announcer, createAnnouncer } from './announcer'
import { announceRounds, followRoundChanges } from './roundChanges'

/** Tells a patroller whose phone is locked what has happened meanwhile. In the open app, the screens do. */
export interface News {
    readonly start: (patrollerId: string) => Dispose | undefined
    /** Asks the server for what a lost socket may have missed. */
    readonly catchUp: () => Promise<void>
}

interface NewsDeps extends Core, Pick<LiveServices, 'live' | 'push'> {
    readonly helping: Helping
    readonly locationWatcher: LocationWatcher
    readonly outbox: Outbox
    readonly sos: Sos
    readonly todaysRounds: TodaysRounds
}

// Anyone can read a lock screen, so it never holds what a message says.
function announceMessages(
    threads: readonly Thread[],
    isInEmergency: boolean,
): Announcement | null {
    const unread = threads.filter((thread) => thread.unread > 0)
    const [first] = unread
    if (!first) return null
    const href =
        unread.length === 1 ? `/patrol/thread/${first.id}` : '/patrol/messages'
    return {
        keys: unread.map(({ id, latest }) => latest?.id ?? id),
        sound: 'chime',
        title: translator.t('notifications.messages', {
            count: unread.reduce((sum, thread) => sum + thread.unread, 0),
        }),
        body: translator.t('notifications.messagesHint'),
        href: isInEmergency ? '/patrol/emergency' : href,
    }
}

export function createNews(deps: NewsDeps): News {
    const {
        api,
        appState,
        clock,
        live,
        locationWatcher,
        session,
        sos,
        todaysRounds,
    } = deps
    const inOrder = pLimit(1)
    let announcer: Announcer | undefined
    let compareRounds = followRoundChanges([], null)
    let wasLeftUnsent = false

    const wantsRoutine = (): boolean =>
        getUser(session.store.getState())?.pushEnabled === true

    // An unsent SOS needs the connections.
    const mayAsk = (): boolean =>
        announcer !== undefined &&
        isInBackground(appState.getState()) &&
        !sos.isPending()

    async function readMessages(): Promise<void> {
        if (!mayAsk() || !(wantsRoutine() || sos.needsSilence())) return
        const askedFor = announcer
        const threads = await api
            .call(messagesApi.threads, { query: {} })
            .catch(ignoreApiError)
        if (threads && announcer === askedFor)
            announcer?.set(
                'messages',
                announceMessages(threads.items, sos.needsSilence()),
            )
    }

    async function readRounds(): Promise<void> {
        if (mayAsk()) await todaysRounds.read()
    }

    async function catchUp(): Promise<void> {
        await Promise.all([inOrder(readMessages), readRounds()])
    }

    function onFrame({ type }: ServerFrame): void {
        if (type === 'snapshot') void catchUp()
        // The screens' refetch waits for a timer.
        if (type === 'rounds.changed' || type === 'round.updated')
            void readRounds()
    }

    function takeRoundsAsSeen(): void {
        compareRounds = followRoundChanges(
            todaysRounds.get(),
            todaysRounds.store.getState().readAt,
        )
    }

    function onRoundsRead(): void {
        if (!isInBackground(appState.getState()) || !wantsRoutine()) return
        const { added, lost } = compareRounds(todaysRounds.get(), clock.now())
        announcer?.set('newRounds', announceRounds('newRounds', added))
        announcer?.set('lostRounds', announceRounds('lostRounds', lost))
    }

    function onHelpChange(
        { assignments, ending }: HelpState,
        before: HelpState,
    ): void {
        const accepted = findAccepted(before)
        if (assignments.length > 0) announcer?.set('standDown', null)
        else if (accepted && ending && ending !== 'own_emergency')
            announcer?.set('standDown', {
                keys: [accepted.id],
                sound: 'chime',
                title: translator.t(`help.phone.endings.${ending}`),
                body: translator.t('help.phone.endedHint'),
                href: HELP_PATH,
            })
    }

    // During a round the signal comes and goes, which is no news.
    function onOutboxChange({ items, stall }: OutboxState): void {
        if (items.some(isWaiting)) {
            wasLeftUnsent =
                (wasLeftUnsent || stall !== null) &&
                locationWatcher.store.getState().roundId === null
        } else if (wasLeftUnsent) {
            wasLeftUnsent = false
            const outcome = items.some(({ status }) => status === 'refused')
                ? 'workRefused'
                : 'workSent'
            announcer?.set('outbox', {
                keys: [`outbox ${clock.now()}`],
                sound: outcome === 'workSent' ? 'silent' : 'chime',
                title: translator.t(`notifications.${outcome}.title`),
                body: translator.t(`notifications.${outcome}.body`),
                href: '/patrol/sync',
            })
        }
    }

    return {
        catchUp: async () => {
            if (isOnline(deps.connectivity.getState())) await catchUp()
        },
        start: (patrollerId) => {
            const { notifier } = deps.devices
            if (!notifier) return undefined
            announcer = createAnnouncer(deps, notifier, patrollerId)
            if (!isInBackground(appState.getState())) announcer.clear()
            void deps.queries.restored().then(takeRoundsAsSeen)

            return combineDisposers(
                () => {
                    announcer?.clear()
                    announcer = undefined
                    wasLeftUnsent = false
                },
                onBackgroundChange(appState, (hasLeft) => {
                    if (hasLeft) takeRoundsAsSeen()
                    else announcer?.clear()
                }),
                deps.push.onReceive(({ type }) => {
                    if (type === 'thread.changed') void inOrder(readMessages)
                }),
                live.onFrame(onFrame),
                todaysRounds.onRead(onRoundsRead),
                deps.helping.store.subscribe(onHelpChange),
                deps.outbox.store.subscribe(onOutboxChange),
            )
        },
    }
}
