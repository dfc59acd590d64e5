import type { NoteRequest } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { isEmergency } from '../../../stores/liveStore'
import { alertInOneLine } from '../AlertRow'
import { noteDraft, NoteDialog } from '../NoteDialog'

interface ResolveDialogProps {
    readonly alert: Alert
    readonly onDismiss: () => void
}

interface Attempt {
    readonly note: string
    readonly presses: number
}

export function ResolveDialog({
    alert,
    onDismiss,
}: ResolveDialogProps): ReactNode {
    const { t } = useTranslation()
    const { desk, toast } = useServices()
    const { user } = useMembership()
    const [atFirst] = useState(alert.presses)
    const [lastTried, setLastTried] = useState<Attempt | null>(null)
    const name = getPatrollerName(t, alert)
    // A press that came during the note counts as seen only once it is acknowledged. Until then the server refuses.
    const seen = alert.status === 'open' ? atFirst : alert.presses
    const wasOvertaken = lastTried !== null && lastTried.presses < alert.presses
    // The socket can tell of this dialog's own resolution before the reply does.
    const isOwn =
        lastTried !== null &&
        alert.resolved?.by?.id === user.id &&
        alert.resolved.note === lastTried.note
    const earlier = isOwn ? null : alert.resolved

    async function save(written: NoteRequest): Promise<void> {
        if (earlier) {
            setLastTried(null)
            await desk.addNote(alert.id, written)
            return
        }
        setLastTried({ note: written.note, presses: seen })
        await desk.resolve(alert.id, written, seen)
        toast(t('alerts.resolveDialog.done'))
    }

    function news(): ReactNode {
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
        if (alert.presses === atFirst) return null
        if (alert.status !== 'open') {
            const operator = alert.acknowledged?.by.name ?? ''
            return (
                <Notice
                    icon="alarm-light-outline"
                    tone="warn"
                    text={t('alerts.resolveDialog.pressTaken', {
                        name,
                        operator,
                    })}
                />
            )
        }
        const reason = t('alerts.resolveDialog.pressedAgain', { name })
        return (
            <Notice
                icon="alarm-light"
                tone="bad"
                text={
                    wasOvertaken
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
                      text: alertInOneLine(t, alert),
                  })}
            draft={noteDraft('resolution', alert.id)}
            label={t('alerts.resolveDialog.label')}
            hint={t(
                earlier
                    ? 'alerts.noteDialog.hint'
                    : 'alerts.resolveDialog.hint',
            )}
            actionLabel={t(
                `alerts.actions.${earlier ? 'saveAsNote' : 'resolve'}`,
            )}
            news={news()}
            failureExplained={earlier ? lastTried !== null : wasOvertaken}
            onSave={save}
            onDismiss={onDismiss}
        />
    )
}
