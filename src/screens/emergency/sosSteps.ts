import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'
import type { Emblem } from '../../components/emblems'
import type { Formats } from '../../i18n/formats'
import { shownAlert, unsentPress } from '../../services/field/sos/sosRecord'
import type { SosState } from '../../stores/sosStore'

export interface SosStep extends Emblem {
    readonly title: string
    readonly detail?: string
}

interface Wording {
    readonly t: TFunction
    readonly formats: Formats
    readonly now: number
}

const DONE: Emblem = { icon: 'check', tone: 'good' }
const UNDER_WAY: Emblem = { icon: 'dots-horizontal', tone: 'warn' }
const AHEAD: Emblem = { icon: 'circle-outline', tone: 'neutral' }

function sentStep(alert: Alert, { t, formats }: Wording): SosStep {
    const accuracyM = alert.position?.accuracyM ?? null
    const vague = alert.position ? 'withPosition' : 'noPosition'
    const position =
        accuracyM === null
            ? t(`emergency.steps.${vague}`)
            : t('emergency.steps.accuracy', {
                  distance: formats.distance(accuracyM),
              })
    return {
        ...DONE,
        title: t(`emergency.steps.${alert.presses > 1 ? 'sentAgain' : 'sent'}`),
        detail: `${formats.exactTime(alert.waitingSince, alert.clock)} · ${position}`,
    }
}

function deskStep(alert: Alert, { t }: Wording): SosStep {
    if (alert.noDesk)
        return {
            icon: 'monitor-off',
            tone: 'bad',
            title: t('emergency.steps.noDesk'),
            detail: t('emergency.steps.noDeskHint'),
        }
    const count = alert.shownOnDesks
    if (count > 0)
        return { ...DONE, title: t('emergency.steps.shown', { count }) }
    return alert.status === 'open'
        ? { ...UNDER_WAY, title: t('emergency.steps.notShown') }
        : { ...DONE, title: t('emergency.steps.seen') }
}

function answerSteps(alert: Alert, { t, formats, now }: Wording): SosStep[] {
    const { acknowledged, resolved, clock } = alert
    if (alert.status === 'open')
        return [
            {
                ...UNDER_WAY,
                title: t('emergency.steps.waiting'),
                detail: formats.span(now - alert.waitingSince),
            },
        ]
    return [
        acknowledged && {
            ...DONE,
            title: t('emergency.steps.acknowledged', {
                name: acknowledged.by.name,
            }),
            detail: formats.exactTime(acknowledged.at, clock),
        },
        resolved && {
            ...DONE,
            title: resolved.by
                ? t('emergency.steps.resolvedBy', { name: resolved.by.name })
                : t('common.alertStatuses.resolved'),
            detail: formats.exactTime(resolved.at, clock),
        },
    ].filter((step) => step !== null)
}

/** The way of the latest press to an operator. A step is ticked only on the server's word. */
export function sosSteps(state: SosState, wording: Wording): SosStep[] {
    const { t, formats, now } = wording
    const press = unsentPress(state)
    const alert = shownAlert(state)
    if (alert && !press)
        return [
            sentStep(alert, wording),
            deskStep(alert, wording),
            ...answerSteps(alert, wording),
        ]

    const sending = press && {
        ...UNDER_WAY,
        title: t('emergency.steps.notSent'),
        detail: t('emergency.steps.retrying', {
            ago: formats.ago(now - press.at),
        }),
    }
    return [
        sending ?? { ...DONE, title: t('emergency.steps.sent') },
        { ...AHEAD, title: t('emergency.steps.notShown') },
        { ...AHEAD, title: t('emergency.steps.notAcknowledged') },
    ]
}
