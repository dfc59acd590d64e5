import type { Round } from '@wardline/domain/rounds/schemas'
import { isWaiting } from '@wardline/domain/rounds/status'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { SOUND_AFTER } from '@wardline/domain/welfare/rules'
import type { LocalNotification } from '../../../device/notifier/notifier'
import { translator } from '../../../i18n/translator'
import type { Prompt } from '../prompts'
import { isTimer, type PhoneCheck } from '../welfare/phoneChecks'
import { formatRound } from './roundChanges'

const SOS_UNSENT_AFTER = MINUTE
const TRACKING_STOPPED_AFTER = 3 * MINUTE
const TIMER_WARNING_MIN = 2
/** A running app asks by itself, and needs this long to cancel the notifications that stand in for it. */
const PROMPT_LEAD = 5 * SECOND
/** iOS keeps 64 scheduled notifications. */
const MAX_ROUNDS = 50

export interface Reminder extends LocalNotification {
    readonly at: number
}

export interface Situation {
    /** When the app last ran. It moves in steps, and each one postpones "Tracking has stopped". */
    readonly aliveAt: number
    readonly lastOpenAt: number
    readonly rounds: readonly Round[]
    readonly checks: readonly PhoneCheck[]
    readonly prompt: Prompt | null
    readonly unsentSosAt: number | null
    /** Until when the desk expects this phone's position, or null where it does not. */
    readonly trackedUntil: number | null
    readonly sendingEnd: number | null
}

type Kind =
    | 'sosUnsent'
    | 'trackingStopped'
    | 'workUnsent'
    | 'timerEnding'
    | 'timerEnded'
    | 'timerUnanswered'

function remind(
    id: Kind,
    at: number,
    sound: Reminder['sound'],
    href?: string,
): Reminder {
    const { t } = translator
    return {
        id,
        at,
        sound,
        href,
        title: t(`notifications.${id}.title`, { minutes: TIMER_WARNING_MIN }),
        body: t(`notifications.${id}.body`),
    }
}

function listTimerReminders({ checks, prompt }: Situation): Reminder[] {
    const timer = checks.find(
        (check) => isTimer(check) && check.unsent !== 'answerCheck',
    )
    if (!timer) return []
    const endsAt = timer.askAt + PROMPT_LEAD
    const unanswered = remind('timerUnanswered', endsAt + SOUND_AFTER, 'alarm')
    if (prompt?.id === timer.id)
        return prompt.signal === 'ring' ? [] : [unanswered]
    return [
        remind(
            'timerEnding',
            timer.askAt - TIMER_WARNING_MIN * MINUTE,
            'vibrate',
            '/patrol/timer',
        ),
        remind('timerEnded', endsAt, 'vibrate'),
        unanswered,
    ]
}

function listRoundReminders({ rounds, aliveAt }: Situation): Reminder[] {
    return rounds
        .filter((round) => isWaiting(round) && round.windowEnd > aliveAt)
        .sort((one, other) => one.scheduledStart - other.scheduledStart)
        .slice(0, MAX_ROUNDS)
        .map((round) => ({
            id: `roundDue.${round.id}`,
            at: round.scheduledStart,
            sound: 'chime',
            title: translator.t('notifications.roundDue'),
            body: formatRound(round),
            href: `/patrol/round/${round.id}`,
        }))
}

/** What the phone is to say, and when, if the app never runs again. One whose time has passed stays while it is true. */
export function listReminders(situation: Situation): Reminder[] {
    const { aliveAt, lastOpenAt, unsentSosAt, trackedUntil, sendingEnd } =
        situation
    const reminders = [
        ...listTimerReminders(situation),
        ...listRoundReminders(situation),
    ]

    if (unsentSosAt !== null) {
        const at = Math.max(unsentSosAt, lastOpenAt) + SOS_UNSENT_AFTER
        reminders.push(remind('sosUnsent', at, 'silent', '/patrol/emergency'))
    }

    const stoppedAt = aliveAt + TRACKING_STOPPED_AFTER
    if (trackedUntil !== null && stoppedAt < trackedUntil)
        reminders.push(remind('trackingStopped', stoppedAt, 'chime'))
    else if (sendingEnd !== null)
        reminders.push(
            remind('workUnsent', sendingEnd, 'chime', '/patrol/sync'),
        )
    return reminders
}
