import { getSelfResolution } from '@wardline/domain/alerts/disproof'
import { findCause } from '@wardline/domain/alerts/causes'
import { REMIND_AFTER } from '@wardline/domain/alerts/escalation'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { countVerified } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    ALERT_TYPE_STYLES,
    SYNCED_LATE_STYLE,
} from '../../../components/statusStyles'
import { IconDisc, getInitials } from '../../../components/IconDisc'
import { Notice } from '../../../components/Notice'
import { AppText } from '../../../components/AppText'
import { useAcknowledge } from '../../../context/live/useAcknowledge'
import { useMembership } from '../../../context/useMembership'
import {
    formatAlertSentence,
    formatAlertTitle,
    formatLateArrival,
    getPatrollerName,
} from '../../../i18n/formatAlert'
import { isEmergency, isActiveEmergency } from '../../../stores/liveStore'
import { usePalette } from '../../../theme/paperThemes'
import { PanelHeading } from '../../../components/desk/PanelHeading'
import { formatPatrollerAndSite } from '../AlertRow'
import { CauseNotice } from './CauseNotice'
import { OwnerNotice } from './OwnerNotice'

/** Its owner answers a reminder by acknowledging again, and anyone else with a note. */
function ReminderNotice({ alert }: { readonly alert: Alert }): ReactNode {
    const { t } = useTranslation()
    const { acknowledge } = useAcknowledge(alert)
    const isOwner = useMembership().user.id === alert.acknowledged?.by.id
    return (
        <Notice
            icon="bell-ring-outline"
            tone="warn"
            text={t('alerts.details.reminder', {
                minutes: REMIND_AFTER / MINUTE,
            })}
            action={
                isOwner
                    ? {
                          label: t('alerts.actions.stillOnIt'),
                          onPress: acknowledge,
                      }
                    : undefined
            }
        />
    )
}

interface AlertHeaderProps {
    readonly alert: Alert
    readonly round: Round | undefined
    /** Beside the name of an emergency's patroller. */
    readonly action?: ReactNode
    readonly onClose?: () => void
}

/** The patroller, what happened, and which operator owns the alert. */
export function AlertHeader({
    alert,
    round,
    action,
    onClose,
}: AlertHeaderProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const { icon, tone } = ALERT_TYPE_STYLES[alert.facts.type]
    // What an alert said no longer holds once it has resolved itself.
    const sentenceTone = getSelfResolution(alert) ? 'neutral' : tone
    const name = getPatrollerName(t, alert)
    const progress =
        round &&
        t('common.progress', {
            done: countVerified(round),
            total: round.progress.length,
        })
    const late = isEmergency(alert) && formatLateArrival(t, alert)

    return (
        <>
            {isEmergency(alert) ? (
                <PanelHeading
                    leading={<IconDisc text={getInitials(name)} tone={tone} />}
                    title={name}
                    detail={[
                        alert.round?.name ?? t('alerts.details.outsideRound'),
                        progress,
                    ]
                        .filter(Boolean)
                        .join(' · ')}
                    action={action}
                />
            ) : (
                <PanelHeading
                    leading={<IconDisc icon={icon} tone={tone} />}
                    title={formatAlertTitle(t, alert)}
                    detail={formatPatrollerAndSite(alert)}
                    onClose={onClose}
                />
            )}
            <View
                className="rounded-xl p-3"
                style={{ backgroundColor: palette[sentenceTone].background }}
            >
                <AppText selectable tone={sentenceTone}>
                    {isEmergency(alert) && alert.note
                        ? t('alerts.details.quoted', { text: alert.note })
                        : formatAlertSentence(t, alert)}
                </AppText>
            </View>
            <CauseNotice alert={alert} />
            {alert.cutOff && (
                <Notice
                    icon="logout"
                    tone="warn"
                    text={t(`cutOff.${alert.cutOff}.notice`, { name })}
                />
            )}
            <OwnerNotice alert={alert} />
            {isActiveEmergency(alert) && alert.sentByMistake && (
                <Notice
                    icon="undo-variant"
                    tone="warn"
                    text={t(
                        findCause(alert)
                            ? 'causes.saidOkNotice'
                            : 'alerts.details.mistake',
                        { name },
                    )}
                />
            )}
            {isActiveEmergency(alert) && alert.reminding && (
                <ReminderNotice alert={alert} />
            )}
            {late ? <Notice {...SYNCED_LATE_STYLE} text={late} /> : null}
        </>
    )
}
