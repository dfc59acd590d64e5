import { getUnansweredSince } from '@wardline/domain/alerts/handover'
import { countOwnPresses } from '@wardline/domain/alerts/causes'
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

interface Formatters {
    readonly t: TFunction
    readonly formats: Formats
}

const DONE: StatusStyle = { icon: 'check', tone: 'good' }
const IN_PROGRESS: StatusStyle = { icon: 'dots-horizontal', tone: 'warn' }
const UPCOMING: StatusStyle = { icon: 'circle-outline', tone: 'neutral' }

function formatPositionDetail(
    { position }: Alert,
    sharing: PositionSharing,
    { t, formats }: Formatters,
): string | null {
    if (!position) return t('emergency.steps.noPosition')
    if (sharing === 'lastOnly' || sharing === 'ended') return null
    return position.accuracyM === null
        ? t('emergency.steps.withPosition')
        : t('emergency.steps.accuracy', {
              distance: formats.distance(position.accuracyM),
          })
}

function getSentStep(
    alert: Alert,
    sharing: PositionSharing,
    formatters: Formatters,
): SosStep {
    const { t, formats } = formatters
    const lines = [
        [
            formats.exactTime(alert.waitingSince, alert.clock),
            formatPositionDetail(alert, sharing, formatters),
        ],
        [alert.round?.name, alert.site?.name],
    ]
    return {
        ...DONE,
        title: t(
            `emergency.steps.${countOwnPresses(alert) > 1 ? 'sentAgain' : 'sent'}`,
        ),
        detail: lines
            .map((parts) => parts.filter(Boolean).join(' · '))
            .join('\n')
            .trim(),
    }
}

function getDeskStep(
    { noDesk, shownOnDesks: count }: Alert,
    { t }: Formatters,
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
        : { ...IN_PROGRESS, title: t('emergency.steps.notShown') }
}

function getWaitingSteps(
    alert: Alert,
    phone: PhoneConditions,
    formatters: Formatters,
): SosStep[] {
    const { t, formats } = formatters
    if (!isUpToDate(phone))
        return [
            {
                ...IN_PROGRESS,
                title: t('emergency.steps.noNews'),
                detail: t('emergency.steps.noNewsHint'),
            },
        ]
    return [
        getDeskStep(alert, formatters),
        {
            ...IN_PROGRESS,
            title: t('emergency.steps.waiting'),
            detail: [
                formats.span(phone.now - getUnansweredSince(alert)),
                alert.ownerLeft &&
                    t('handover.leftForPatroller', {
                        name: alert.ownerLeft.name,
                    }),
            ]
                .filter(Boolean)
                .join(' · '),
        },
    ]
}

function getAnswerSteps(alert: Alert, { t, formats }: Formatters): SosStep[] {
    const { acknowledged, resolved, clock } = alert
    return [
        acknowledged && {
            ...DONE,
            title: t(
                `emergency.steps.${acknowledged.takenOver ? 'takenOver' : 'acknowledged'}`,
                {
                    name: acknowledged.by.name,
                },
            ),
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

/** The delivery steps of the latest press. A step is done only once the server confirms it, and only while that is still true. */
export function getSosSteps(
    state: SosState,
    phone: PhoneConditions,
    formatters: Formatters,
): SosStep[] {
    const { t, formats } = formatters
    const press = findUnsentPress(state)
    const alert = getShownAlert(state)
    if (alert && !press)
        return [
            getSentStep(alert, getPositionSharing(state, phone), formatters),
            ...(alert.status === 'open'
                ? getWaitingSteps(alert, phone, formatters)
                : getAnswerSteps(alert, formatters)),
        ]

    const sending = press && {
        ...IN_PROGRESS,
        title: t('emergency.steps.notSent'),
        detail: t('emergency.steps.retrying', {
            ago: formats.ago(phone.now - press.at),
        }),
    }
    return [
        sending ?? { ...DONE, title: t('emergency.steps.sent') },
        { ...UPCOMING, title: t('emergency.steps.notShown') },
        { ...UPCOMING, title: t('emergency.steps.notAcknowledged') },
    ]
}
