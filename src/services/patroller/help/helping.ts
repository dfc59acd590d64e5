import type { HelpAnswer } from '@wardline/domain/help/api'
import { type HelpAssignment, isAccepted } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { shallow } from 'zustand/vanilla/shallow'
import { isRefused } from '../../../device/notifier/notifier'
import {
    isInBackground,
    onBackgroundChange,
} from '../../../stores/appStateStore'
import { translator } from '../../../i18n/translator'
import {
    createHelpStore,
    type HelpStore,
    NO_HELP,
} from '../../../stores/helpStore'
import { getRecords } from '../../../stores/liveStore'
import { ApiError } from '../../apiError'
import { combineDisposers, type Dispose } from '../../dispose'
import type { Prompt, Prompts } from '../prompts'
import { applyUnsentAnswers, findAccepted, findUnanswered } from './assignments'
import { createAssignmentStorage } from './assignmentStorage'
import { type PositionSharingDeps, sharePosition } from './positionSharing'

export const HELP_PATH = '/patrol/help'

/** A request that took longer than this to arrive may have ended on the way. */
const MAX_DELIVERY_TIME = 5 * SECOND

/** The patroller's side of a request to go to a colleague's emergency. */
export interface Helping {
    readonly store: HelpStore
    readonly start: (patrollerId: string) => Dispose
    /** Counts on this phone at once, and is retried until it arrives. */
    readonly answer: (requestId: string, answer: HelpAnswer) => void
    readonly dismissEnding: () => void
    readonly restored: () => Promise<void>
}

interface HelpingDeps extends PositionSharingDeps {
    readonly prompts: Prompts
}

function toPrompt({ id, emergency, askedByName }: HelpAssignment): Prompt {
    return {
        id,
        href: HELP_PATH,
        signal: 'ring',
        title: translator.t('help.phone.headlines.asked', {
            name: emergency?.patrollerName ?? '',
        }),
        body: translator.t('help.phone.askedBy', { name: askedByName }),
    }
}

export function createHelping(deps: HelpingDeps): Helping {
    const { appState, clock, live, prompts, urgent } = deps
    const store = createHelpStore()
    // By id: whether the request is known to have been open when it reached this phone.
    const isConfirmed = new Map<string, boolean>()
    // Null until storage has been read, so that a request which was answered offline does not ring again.
    let restored: HelpAssignment[] | null = null
    let restoring = Promise.resolve()

    function confirm(assignment: HelpAssignment): void {
        const { id, askedAt, endedAt } = assignment
        if (isConfirmed.has(id) || endedAt !== null) return
        const isLate =
            !isAccepted(assignment) && clock.now() - askedAt > MAX_DELIVERY_TIME
        isConfirmed.set(id, !isLate)
        // If the server cannot be asked, it rings all the same.
        if (isLate)
            void live.poll().then(() => {
                isConfirmed.set(id, true)
                update()
            })
    }

    function update(): void {
        if (!restored) return
        const { records, syncedAt } = live.store.getState()
        // It is dropped for good, since the feed is emptied again when a sign-in ends.
        restored = restored.filter(
            ({ id }) => syncedAt === null && !(id in records),
        )
        const known = restored
            .concat(getRecords(records, 'help_assignment'))
            .map((one) =>
                applyUnsentAnswers(one, urgent.store.getState().items),
            )
        known.forEach(confirm)
        const assignments = known
            .filter(
                ({ id, endedAt }) => endedAt === null && isConfirmed.get(id),
            )
            .sort((one, other) => one.askedAt - other.askedAt)
        const last = store.getState().assignments.at(-1)
        if (assignments.length > 0) {
            store.setState({ assignments, ending: null })
        } else if (last) {
            const ended = known.find(({ id }) => id === last.id)
            store.setState({
                assignments,
                ending: ended?.endReason ?? 'unknown',
            })
        }
    }

    // The desk reads "Shown" only where the patroller can see the request: in the app, or on the lock screen.
    function confirmShown(): void {
        const app = appState.getState()
        const asked = findUnanswered(store.getState())
        if (
            asked?.stage !== 'asked' ||
            asked.id !== prompts.store.getState().prompt?.id
        )
            return
        if (!isInBackground(app) || !isRefused(app.notifications))
            answer(asked.id, 'shown')
    }

    function answer(requestId: string, given: HelpAnswer): void {
        urgent.send(given === 'shown' ? 'helpShown' : 'helpAnswer', {
            params: { requestId },
            body: { answer: given },
        })
    }

    sharePosition(deps, store)
    prompts.store.subscribe(confirmShown)
    onBackgroundChange(appState, confirmShown)
    store.subscribe((state) => {
        const unanswered = findUnanswered(state)
        prompts.set('help', unanswered ? toPrompt(unanswered) : null)
    })
    urgent.onResult('helpAnswer', (result) => {
        if (!(result instanceof ApiError)) live.updateRecord(result)
    })

    function start(patrollerId: string): Dispose {
        const storage = createAssignmentStorage(deps, patrollerId)
        let isDisposed = false
        restoring = Promise.all([storage.read(), urgent.restored()]).then(
            ([stored]) => {
                if (isDisposed) return
                restored = stored ? [stored] : []
                update()
                if (stored) storage.write(findAccepted(store.getState()))
            },
        )
        return combineDisposers(
            () => {
                isDisposed = true
                restored = null
                isConfirmed.clear()
                if (findAccepted(store.getState())) storage.write(undefined)
                store.setState(NO_HELP)
            },
            live.store.subscribe(update),
            urgent.store.subscribe(update),
            store.subscribe((now, before) => {
                if (!shallow(findAccepted(now), findAccepted(before)))
                    storage.write(findAccepted(now))
            }),
        )
    }

    return {
        store,
        start,
        restored: () => restoring,
        answer,
        dismissEnding: () => {
            store.setState({ ending: null })
        },
    }
}
