import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'
import type { StatusStyle } from '../../components/statusStyles'
import type { Formats } from '../../i18n/formats'
import {
    isUpToDate,
    type PhoneConditions,
    type PositionSharing,
    getPositionSharing,
} from '../../services/patroller/sos/sosProgress'
import {
    getShownAlert,
    findUnsentPress,
} from '../../services/patroller/sos/sosRecord'
import type { SosState } from '../../stores/sosStore'

export interface SosStep extends StatusStyle {
    readonly title: string
    readonly detail?: string
}

interface Wording {
    readonly t: TFunction
    readonly formats: Formats
}

const DONE: StatusStyle = { icon: 'check', tone: 'good' }
const UNDER_WAY: StatusStyle = { icon: 'dots-horizontal', tone: 'warn' }
const AHEAD: StatusStyle = { icon: 'circle-outline', tone: 'neutral' }

function positionDetail(
    { position }: Alert,
    sharing: PositionSharing,
    { t, formats }: Wording,
): string | null {
    if (!position) return t('emergency.steps.noPosition')
    if (sharing === 'lastOnly' || sharing === 'ended') return null
    return position.accuracyM === null
        ? t('emergency.steps.withPosition')
        : t('emergency.steps.accuracy', {
              distance: formats.distance(position.accuracyM),
          })
}

function sentStep(
    alert: Alert,
    sharing: PositionSharing,
    wording: Wording,
): SosStep {
    const { t, formats } = wording
    const lines = [
        [
            formats.exactTime(alert.waitingSince, alert.clock),
            positionDetail(alert, sharing, wording),
        ],
        [alert.round?.name, alert.site?.name],
    ]
    return {
        ...DONE,
        title: t(`emergency.steps.${alert.presses > 1 ? 'sentAgain' : 'sent'}`),
        detail: lines
            .map((parts) => parts.filter(Boolean).join(' · '))
            .join('\n')
            .trim(),
    }
}

function deskStep(
    { noDesk, shownOnDesks: count }: Alert,
    { t }: Wording,
): SosStep {
    if (noDesk)
        return {
            icon: 'monitor-off',
            tone: 'bad',
            title: t('emergency.steps.noDesk'),
            detail: t('emergency.steps.noDeskHint'),
        }
    return count > 0
        ? { ...DONE, title: t('emergency.steps.shown', { count }) }
        : { ...UNDER_WAY, title: t('emergency.steps.notShown') }
}

function waitingSteps(
    alert: Alert,
    phone: PhoneConditions,
    wording: Wording,
): SosStep[] {
    const { t, formats } = wording
    if (!isUpToDate(phone))
        return [
            {
                ...UNDER_WAY,
                title: t('emergency.steps.noNews'),
                detail: t('emergency.steps.noNewsHint'),
            },
        ]
    return [
        deskStep(alert, wording),
        {
            ...UNDER_WAY,
            title: t('emergency.steps.waiting'),
            detail: formats.span(phone.now - alert.waitingSince),
        },
    ]
}

function answerSteps(alert: Alert, { t, formats }: Wording): SosStep[] {
    const { acknowledged, resolved, clock } = alert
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

/** The way of the latest press to an operator. A step is ticked only on the server's word, and only while it holds. */
export function sosSteps(
    state: SosState,
    phone: PhoneConditions,
    wording: Wording,
): SosStep[] {
    const { t, formats } = wording
    const press = findUnsentPress(state)
    const alert = getShownAlert(state)
    if (alert && !press)
        return [
            sentStep(alert, getPositionSharing(state, phone), wording),
            ...(alert.status === 'open'
                ? waitingSteps(alert, phone, wording)
                : answerSteps(alert, wording)),
        ]

    const sending = press && {
        ...UNDER_WAY,
        title: t('emergency.steps.notSent'),
        detail: t('emergency.steps.retrying', {
            ago: formats.ago(phone.now - press.at),
        }),
    }
    return [
        sending ?? { ...DONE, title: t('emergency.steps.sent') },
        { ...AHEAD, title: t('emergency.steps.notShown') },
        { ...AHEAD, title: t('emergency.steps.notAcknowledged') },
    ]
}
