import type { Named } from '@wardline/domain/api/fields'
import { MINUTE } from '@wardline/domain/time/units'
import { shallow } from 'zustand/vanilla/shallow'
import type { Notifier } from '../../../device/notifier/notifier'
import { getLastOpenAt } from '../../../stores/appStateStore'
import { getUser } from '../../../stores/sessionStore'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import { getSendingEnd } from '../background/outboxKeepAlive'
import { findAccepted } from '../help/assignments'
import type { Helping } from '../help/helping'
import { applyOutboxToRounds, findActiveRound } from '../optimisticRounds'
import type { Outbox } from '../outbox/outbox'
import type { Prompts } from '../prompts'
import type { Sos } from '../sos/sos'
import { findUnsentPress, isSosActive } from '../sos/sosRecord'
import type { TodaysRounds } from '../todaysRounds'
import type { Welfare } from '../welfare/welfare'
import { listReminders, type Reminder } from './listReminders'

const ID_PREFIX = 'reminder.'
const POSTPONE_INTERVAL = MINUTE / 2

/** Notifications that are handed to the system ahead of time, so that they come even if the app is suspended or killed. */
export interface Reminders {
    readonly start: (patroller: Named) => Dispose | undefined
    readonly update: () => void
}

interface RemindersDeps extends Core {
    readonly helping: Helping
    readonly outbox: Outbox
    readonly prompts: Prompts
    readonly sos: Sos
    readonly todaysRounds: TodaysRounds
    readonly welfare: Welfare
}

function listWanted(deps: RemindersDeps, patroller: Named): Reminder[] {
    const now = deps.clock.now()
    const aliveAt = Math.ceil(now / POSTPONE_INTERVAL) * POSTPONE_INTERVAL
    const lastOpenAt = getLastOpenAt(deps.appState.getState(), aliveAt)
    const outbox = deps.outbox.store.getState()
    const sos = deps.sos.store.getState()
    const rounds = applyOutboxToRounds(
        deps.todaysRounds.get(),
        outbox,
        patroller,
    )
    const isFollowed =
        isSosActive(sos) || findAccepted(deps.helping.store.getState())

    return listReminders({
        aliveAt,
        lastOpenAt,
        rounds: getUser(deps.session.store.getState())?.pushEnabled
            ? rounds
            : [],
        checks: deps.welfare.store.getState().checks,
        prompt: deps.prompts.store.getState().prompt,
        unsentSosAt: findUnsentPress(sos)?.at ?? null,
        trackedUntil: isFollowed
            ? Infinity
            : (findActiveRound(rounds, patroller, now)?.windowEnd ?? null),
        sendingEnd: getSendingEnd(outbox, lastOpenAt),
    }).map((reminder) => ({
        ...reminder,
        id: ID_PREFIX + reminder.id,
        sound: deps.sos.needsSilence() ? 'silent' : reminder.sound,
    }))
}

export function createReminders(deps: RemindersDeps): Reminders {
    const { appState, clock, devices, errorLog, outbox, sos, welfare } = deps
    // What the system has. Null stands for one that an earlier run of the app gave it.
    const handedOver = new Map<string, Reminder | null>()
    let refresh: ((options?: { all: boolean }) => void) | undefined

    function handOver(
        notifier: Notifier,
        wanted: readonly Reminder[],
        all = false,
    ): void {
        for (const id of handedOver.keys()) {
            if (wanted.some((reminder) => reminder.id === id)) continue
            handedOver.delete(id)
            notifier.remove(id)
        }
        for (const reminder of wanted) {
            const before = handedOver.get(reminder.id)
            const hasChanged = !shallow(before, reminder)
            const delay = reminder.at - clock.now()
            handedOver.set(reminder.id, reminder)
            if (delay > 0 && (hasChanged || all))
                notifier.schedule(reminder, delay)
            // Android may be late with it, and would still play a sound that has since been turned off.
            else if (before && hasChanged) notifier.remove(reminder.id)
        }
    }

    function update(): void {
        refresh?.()
    }

    function start(patroller: Named, notifier: Notifier): Dispose {
        let isDisposed = false

        // Until the stored work has been read, what a killed app left scheduled may still be true.
        void Promise.all([
            notifier.listIds().catch(errorLog.catchAs('alarm.notify')),
            sos.restored(),
            outbox.restored(),
            deps.queries.restored(),
        ]).then(([ids]) => {
            if (isDisposed) return
            for (const id of ids ?? [])
                if (id.startsWith(ID_PREFIX)) handedOver.set(id, null)
            refresh = (options) => {
                handOver(notifier, listWanted(deps, patroller), options?.all)
            }
            update()
        })
        const timer = setInterval(update, POSTPONE_INTERVAL)

        return combineDisposers(
            () => {
                isDisposed = true
                refresh = undefined
                clearInterval(timer)
                handOver(notifier, [])
            },
            // What was scheduled without a permission is dropped, or stays inexact.
            appState.subscribe((now, before) => {
                refresh?.({ all: now.notifications !== before.notifications })
            }),
            welfare.store.subscribe((now, before) => {
                if (now.checks !== before.checks) update()
            }),
            outbox.store.subscribe((now, before) => {
                if (now.items !== before.items) update()
            }),
            sos.store.subscribe(update),
            deps.helping.store.subscribe(update),
            deps.prompts.store.subscribe(update),
            deps.todaysRounds.onRead(update),
        )
    }

    return {
        update,
        start: (patroller) =>
            devices.notifier && start(patroller, devices.notifier),
    }
}
