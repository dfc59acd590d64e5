import { alertsApi } from '@wardline/domain/alerts/api'
import type { ReactNode } from 'react'
import { FailureNotice } from '../../components/FailureNotice'
import { Prompt } from '../../components/forms/Prompt'
import { TextField } from '../../components/forms/TextField'
import { useDraft } from '../../context/useDraft'

interface NotePromptProps {
    readonly title: string
    readonly label: string
    readonly hint: string
    readonly actionLabel: string
    /** What has happened since the note was begun. */
    readonly news?: ReactNode
    /** The news already says why the last try failed. */
    readonly failureExplained?: boolean
    readonly onSave: (note: string) => Promise<unknown>
    readonly onDismiss: () => void
}

/** Asks for a note, and keeps it through any refusal. */
export function NotePrompt({
    title,
    label,
    hint,
    actionLabel,
    news,
    failureExplained,
    onSave,
    onDismiss,
}: NotePromptProps): ReactNode {
    const draft = useDraft(alertsApi.addNote.body, { note: '' })

    function save(): void {
        draft.submit(async ({ note }) => {
            await onSave(note)
            onDismiss()
        })
    }

    return (
        <Prompt
            title={title}
            action={{ label: actionLabel, busy: draft.saving, onPress: save }}
            holdsDraft={draft.unsaved || draft.saving}
            onDismiss={onDismiss}
        >
            {news}
            {!failureExplained && <FailureNotice text={draft.failure} />}
            <TextField
                autoFocus
                multiline
                control={draft.control}
                name="note"
                label={label}
                hint={hint}
            />
        </Prompt>
    )
}
