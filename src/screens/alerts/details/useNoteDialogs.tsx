import type { Alert } from '@wardline/domain/alerts/schemas'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/vanilla/shallow'
import { useAlert } from '../../../context/live/useAlerts'
import { useServices } from '../../../context/ServicesContext'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { isEmergency } from '../../../stores/liveStore'
import { alertInOneLine } from '../AlertRow'
import { noteDraft, type NoteKind, NoteDialog } from '../NoteDialog'
import { ResolveDialog } from './ResolveDialog'

interface AddNotePromptProps {
    readonly alert: Alert
    readonly onDismiss: () => void
}

function AddNotePrompt({ alert, onDismiss }: AddNotePromptProps): ReactNode {
    const { t } = useTranslation()
    const { desk } = useServices()
    const name = getPatrollerName(t, alert)
    return (
        <NoteDialog
            {...(isEmergency(alert)
                ? { title: t('alerts.noteDialog.emergencyTitle', { name }) }
                : {
                      title: t('alerts.actions.addNote'),
                      text: alertInOneLine(t, alert),
                  })}
            draft={noteDraft('note', alert.id)}
            label={t('alerts.noteDialog.label')}
            hint={t('alerts.noteDialog.hint')}
            actionLabel={t('common.save')}
            onSave={(written) => desk.addNote(alert.id, written)}
            onDismiss={onDismiss}
        />
    )
}

interface Writing {
    readonly kind: NoteKind
    readonly alertId: string
}

function OpenPrompt({
    kind,
    alertId,
    onDismiss,
}: Writing & { readonly onDismiss: () => void }): ReactNode {
    const { alert } = useAlert(alertId)
    const PromptOfKind = kind === 'note' ? AddNotePrompt : ResolveDialog
    return alert && <PromptOfKind alert={alert} onDismiss={onDismiss} />
}

interface NotePrompts {
    readonly prompt: ReactNode
    readonly write: (kind: NoteKind) => void
}

/** The dialogs of the alert that a screen shows. The screen draws them, since a narrow window takes its panel away. */
export function useNoteDialogs(alertId: string | null): NotePrompts {
    const isFocused = useIsFocused()
    const [writing, setWriting] = useState<Writing | null>(null)
    if (writing && (writing.alertId !== alertId || !isFocused)) setWriting(null)
    return {
        prompt: writing && (
            <OpenPrompt
                {...writing}
                onDismiss={() => {
                    // A slow save can end after another dialog has opened, or after this one was opened again.
                    setWriting((open) => (shallow(open, writing) ? null : open))
                }}
            />
        ),
        write: (kind) => {
            if (alertId) setWriting({ kind, alertId })
        },
    }
}
