import type { NoteRequest } from '@wardline/domain/alerts/api'
import { findCause } from '@wardline/domain/alerts/causes'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { isEmergency } from '../../../stores/liveStore'
import { formatAlertSummary } from '../AlertRow'
import { HelpersOnTheWayNotice } from './HelpersOnTheWayNotice'
import { getResolutionDraftOptions, NoteDialog } from '../NoteDialog'
import { OutcomeChoice, useOutcomeDraft } from './OutcomeChoice'
import { UnseenMessageNotice } from './UnseenMessageNotice'

interface ResolveDialogProps {
    readonly alert: Alert
    readonly onDismiss: () => void
}

interface ResolveAttempt {
    readonly note: string
    readonly presses: number
}

export function ResolveDialog({
    alert,
    onDismiss,
}: ResolveDialogProps): ReactNode {
    const { t } = useTranslation()
    const { alertActions, toast } = useServices()
    const { user } = useMembership()
    const [initialPresses] = useState(alert.presses)
    const [lastAttempt, setLastAttempt] = useState<ResolveAttempt | null>(null)
    const outcomeDraft = useOutcomeDraft(alert.id)
    const name = getPatrollerName(t, alert)
    // An SOS press that arrived while the dialog was open counts as seen only once acknowledged. Until then the server refuses.
    const seenPresses = alert.status === 'open' ? initialPresses : alert.presses
    const wasPressedAgain =
        lastAttempt !== null && lastAttempt.presses < alert.presses
    // The socket can deliver this dialog's own resolution before the HTTP reply does.
    const isOwn =
        lastAttempt !== null &&
        alert.resolved?.by?.id === user.id &&
        alert.resolved.note === lastAttempt.note
    const earlier = isOwn ? null : alert.resolved

    async function save(request: NoteRequest): Promise<void> {
        if (earlier) {
            setLastAttempt(null)
            await alertActions.addNote(alert.id, request)
            return
        }
        setLastAttempt({ note: request.note, presses: seenPresses })
        await alertActions.resolve(
            alert.id,
            { ...request, ...outcomeDraft.value },
            seenPresses,
        )
        outcomeDraft.discard()
        toast(t('alerts.resolveDialog.done'))
    }

    function notice(): ReactNode {
        if (earlier) {
            const reason = earlier.by
                ? t('problems.alertResolved', { name: earlier.by.name })
                : t('problems.alertResolvedItself')
            return (
                <Notice
                    icon="information-outline"
                    tone="primary"
                    text={t('alerts.resolveDialog.tooLate', { reason })}
                />
            )
        }
        if (alert.presses === initialPresses) return null
        const words = findCause(alert) ? 'causes' : 'alerts'
        if (alert.status !== 'open') {
            const operator = alert.acknowledged?.by.name ?? ''
            return (
                <Notice
                    icon="alarm-light-outline"
                    tone="warn"
                    text={t(`${words}.resolveDialog.pressTaken`, {
                        name,
                        operator,
                    })}
                />
            )
        }
        const reason = t(`${words}.resolveDialog.pressedAgain`, { name })
        return (
            <Notice
                icon="alarm-light"
                tone="bad"
                text={
                    wasPressedAgain
                        ? t('alerts.resolveDialog.refused', { reason })
                        : reason
                }
            />
        )
    }

    return (
        <NoteDialog
            {...(isEmergency(alert)
                ? { title: t('alerts.resolveDialog.emergencyTitle', { name }) }
                : {
                      title: t('alerts.resolveDialog.title'),
                      text: formatAlertSummary(t, alert),
                  })}
            draft={getResolutionDraftOptions(alert.id)}
            label={t('alerts.resolveDialog.label')}
            hint={t(
                earlier
                    ? 'alerts.resolveDialog.noteHint'
                    : 'alerts.resolveDialog.hint',
            )}
            actionLabel={t(
                `alerts.actions.${earlier ? 'saveAsNote' : 'resolve'}`,
            )}
            notice={
                <>
                    {notice()}
                    <HelpersOnTheWayNotice alertId={alert.id} />
                    <UnseenMessageNotice alertId={alert.id} />
                </>
            }
            hideError={earlier ? lastAttempt !== null : wasPressedAgain}
            onSave={save}
            onDismiss={onDismiss}
        >
            {!earlier && <OutcomeChoice draft={outcomeDraft} />}
        </NoteDialog>
    )
}
