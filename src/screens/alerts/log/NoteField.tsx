import { deskNote } from '@wardline/domain/alerts/api'
import type { ReactNode } from 'react'
import { useServices } from '../../../context/ServicesContext'
import { MessageField } from '../../messages/MessageField'
import { type TextDraft, useTextDraft } from '../../messages/useTextDraft'

export function useNoteDraft(alertId: string): TextDraft {
    const { alertActions } = useServices()
    return useTextDraft(`note.${alertId}`, (note, clientId) =>
        alertActions.addNote(alertId, { clientId, note }),
    )
}

interface NoteFieldProps {
    readonly label: string
    readonly draft: TextDraft
}

export function NoteField({ label, draft }: NoteFieldProps): ReactNode {
    return (
        <MessageField isNote label={label} schema={deskNote} {...draft.field} />
    )
}
