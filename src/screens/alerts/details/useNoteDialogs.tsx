import type { Alert } from '@wardline/domain/alerts/schemas'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/vanilla/shallow'
import { useAlert } from '../../../context/live/useAlerts'
import { useServices } from '../../../context/ServicesContext'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { isEmergency } from '../../../stores/liveStore'
import { formatAlertSummary } from '../AlertRow'
import { getNoteDraftOptions, type NoteKind, NoteDialog } from '../NoteDialog'
import { ResolveDialog } from './ResolveDialog'

interface AddNoteDialogProps {
    readonly alert: Alert
    readonly onDismiss: () => void
}

function AddNoteDialog({ alert, onDismiss }: AddNoteDialogProps): ReactNode {
    const { t } = useTranslation()
    const { alertActions } = useServices()
    const name = getPatrollerName(t, alert)
    return (
        <NoteDialog
            {...(isEmergency(alert)
                ? { title: t('alerts.noteDialog.emergencyTitle', { name }) }
                : {
                      title: t('alerts.actions.addNote'),
                      text: formatAlertSummary(t, alert),
                  })}
            draft={getNoteDraftOptions('note', alert.id)}
            label={t('alerts.noteDialog.label')}
            hint={t('alerts.noteDialog.hint')}
            actionLabel={t('common.save')}
            onSave={(request) => alertActions.addNote(alert.id, request)}
            onDismiss={onDismiss}
        />
    )
}

interface NoteTarget {
    readonly kind: NoteKind
    readonly alertId: string
}

function ActiveDialog({
    kind,
    alertId,
    onDismiss,
}: NoteTarget & { readonly onDismiss: () => void }): ReactNode {
    const { alert } = useAlert(alertId)
    const Dialog = kind === 'note' ? AddNoteDialog : ResolveDialog
    return alert && <Dialog alert={alert} onDismiss={onDismiss} />
}

interface NoteDialogs {
    readonly dialog: ReactNode
    readonly openNote: (kind: NoteKind) => void
}

/** The note and resolve dialogs of an alert. The screen renders them, because narrowing the window unmounts its panel. */
export function useNoteDialogs(alertId: string | null): NoteDialogs {
    const isFocused = useIsFocused()
    const [target, setTarget] = useState<NoteTarget | null>(null)
    if (target && (target.alertId !== alertId || !isFocused)) setTarget(null)
    return {
        dialog: target && (
            <ActiveDialog
                {...target}
                onDismiss={() => {
                    // A slow save can end after another dialog has opened, or after this one was opened again.
                    setTarget((open) => (shallow(open, target) ? null : open))
                }}
            />
        ),
        openNote: (kind) => {
            if (alertId) setTarget({ kind, alertId })
        },
    }
}
