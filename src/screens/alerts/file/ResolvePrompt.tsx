import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { patrollerName } from '../../../i18n/alertSentence'
import { isEmergency } from '../../../stores/liveStore'
import { NotePrompt } from '../NotePrompt'

interface ResolvePromptProps {
    readonly alert: Alert
    readonly onDismiss: () => void
}

export function ResolvePrompt({
    alert,
    onDismiss,
}: ResolvePromptProps): ReactNode {
    const { t } = useTranslation()
    const { desk, toast } = useServices()
    const [atFirst] = useState(alert.presses)
    const [lastTried, setLastTried] = useState<number | null>(null)
    const name = patrollerName(t, alert)
    // A press that came during the note counts as seen only once it is acknowledged. Until then the server refuses.
    const seen = alert.status === 'open' ? atFirst : alert.presses
    const wasOvertaken = lastTried !== null && lastTried < alert.presses

    function news(): ReactNode {
        if (alert.presses === atFirst) return null
        if (alert.status !== 'open') {
            const operator = alert.acknowledged?.by.name ?? ''
            return (
                <Notice
                    icon="alarm-light-outline"
                    tone="warn"
                    text={t('alerts.resolving.pressTaken', { name, operator })}
                />
            )
        }
        const reason = t('alerts.resolving.pressedAgain', { name })
        return (
            <Notice
                icon="alarm-light"
                tone="bad"
                text={
                    wasOvertaken
                        ? t('alerts.resolving.refused', { reason })
                        : reason
                }
            />
        )
    }

    return (
        <NotePrompt
            title={
                isEmergency(alert)
                    ? t('alerts.resolving.emergencyTitle', { name })
                    : t('alerts.resolving.title')
            }
            label={t('alerts.resolving.label')}
            hint={t('alerts.resolving.hint')}
            actionLabel={t('alerts.actions.resolve')}
            news={news()}
            failureExplained={wasOvertaken}
            onSave={async (note) => {
                setLastTried(seen)
                await desk.resolve(alert.id, note, seen)
                toast(t('alerts.resolving.done'))
            }}
            onDismiss={onDismiss}
        />
    )
}
