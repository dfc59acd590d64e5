import { SECOND } from '@wardline/domain/time/units'
import { type TimerDraft, welfareApi } from '@wardline/domain/welfare/api'
import {
    ANSWER_TIME,
    SOUND_AFTER,
    TIMER_EXTENSION_MIN,
} from '@wardline/domain/welfare/rules'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { translator } from '../../../i18n/translator'
import { ignoreApiError } from '../../apiError'
import { combineDisposers, type Dispose } from '../../dispose'
import type { Prompts } from '../prompts'
import { SOS_REQUEST_TIMEOUT, SOS_RETRY_INTERVAL } from '../sos/sosSender'
import type { LocationWatcher } from '../tracking/locationWatcher'
import { createKnownChecks, type KnownChecksDeps } from './knownChecks'
import {
    getAsking,
    getPhoneChecks,
    isTimer,
    type PhoneCheck,
} from './phoneChecks'

interface WelfareState {
    readonly checks: readonly PhoneCheck[]
    /** The check that "Are you OK?" is about. */
    readonly asking: PhoneCheck | undefined
}

/** The phone's side of welfare checks. The server holds every deadline. */
export interface Welfare {
    readonly store: StoreApi<WelfareState>
    readonly start: (patrollerId: string) => Dispose
    /** Asks, sounds and confirms as the time requires. It runs each second, and from the background task. */
    readonly update: () => Promise<void>
    readonly armTimer: (draft: TimerDraft) => void
    readonly extendTimer: (timer: PhoneCheck) => void
    /** Says "I am OK" to this check, and to any other that the phone is asking. */
    readonly answer: (check: PhoneCheck) => void
}

interface WelfareDeps extends KnownChecksDeps {
    readonly locationWatcher: LocationWatcher
    readonly prompts: Prompts
}

export function createWelfare(deps: WelfareDeps): Welfare {
    const { api, clock, locationWatcher, prompts, urgent } = deps
    const store = createStore<WelfareState>(() => ({
        checks: [],
        asking: undefined,
    }))
    const knownChecks = createKnownChecks(deps)
    let ticker: ReturnType<typeof setInterval> | undefined
    let askingSince = Infinity
    let confirmedAt = 0

    function setPrompt(check: PhoneCheck | undefined, now: number): void {
        const countedFrom = (check?.dueAt ?? Infinity) - ANSWER_TIME
        askingSince = check ? Math.min(askingSince, countedFrom, now) : Infinity
        prompts.set(
            'welfare',
            check
                ? {
                      id: check.id,
                      href: '/patrol/welfare',
                      signal:
                          now - askingSince < SOUND_AFTER ? 'vibrate' : 'ring',
                      title: translator.t('welfare.check.question'),
                      body: translator.t('welfare.check.otherwise'),
                  }
                : null,
        )
    }

    // It says that the phone is asking now, so it is never queued.
    async function confirm({ id }: PhoneCheck, now: number): Promise<void> {
        if (Math.abs(now - confirmedAt) < SOS_RETRY_INTERVAL) return
        confirmedAt = now
        const confirmed = await api
            .withTimeout(SOS_REQUEST_TIMEOUT)(welfareApi.shown, {
                params: { checkId: id },
            })
            .catch(ignoreApiError)
        if (confirmed && store.getState().checks.some((one) => one.id === id))
            knownChecks.add(confirmed)
    }

    async function update(): Promise<void> {
        const now = clock.now()
        const due = getAsking(store.getState().checks, now)
        store.setState({ asking: due[0] })
        setPrompt(due[0], now)
        const unconfirmed = due.find((one) => !isTimer(one) && !one.dueAt)
        if (unconfirmed && prompts.store.getState().prompt)
            await confirm(unconfirmed, now)
    }

    function refresh(): void {
        const checks = getPhoneChecks(
            knownChecks.store.getState().known,
            urgent.store.getState().items,
        )
        store.setState({ checks })
        clearInterval(ticker)
        if (checks.length > 0) ticker = setInterval(() => void update(), SECOND)
        // In a pocket, only the location task keeps the app running until it has to ask. Its fixes are not sent.
        locationWatcher.setBackgroundNeed('welfare', checks.length > 0)
        void update()
    }

    return {
        store,
        update,
        start: (patrollerId) =>
            combineDisposers(
                () => {
                    clearInterval(ticker)
                    locationWatcher.setBackgroundNeed('welfare', false)
                    store.setState({ checks: [] })
                    void update()
                },
                knownChecks.start(patrollerId),
                knownChecks.store.subscribe(refresh),
                urgent.store.subscribe(refresh),
            ),
        armTimer: (draft) => {
            const { fix } = locationWatcher.store.getState()
            urgent.send('armTimer', { body: { ...draft, fix } })
        },
        extendTimer: ({ id, minutes }) => {
            urgent.send('extendTimer', {
                params: { checkId: id },
                body: { minutes: (minutes ?? 0) + TIMER_EXTENSION_MIN },
            })
        },
        answer: (check) => {
            const due = getAsking(store.getState().checks, clock.now())
            for (const checkId of new Set([check, ...due].map(({ id }) => id)))
                urgent.send('answerCheck', { params: { checkId }, body: {} })
        },
    }
}
