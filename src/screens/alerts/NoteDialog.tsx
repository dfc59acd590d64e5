import { deskNote, type NoteRequest } from '@wardline/domain/alerts/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { type DraftOptions, useSavedForm } from '../../context/useSavedDraft'

const noteForm = z.object({ note: deskNote })
const shape = z.object({ note: z.string() })
type NoteDraft = DraftOptions<z.infer<typeof shape>>

export function getResolutionDraftOptions(about: string): NoteDraft {
    return { subject: `resolution.${about}`, shape, blank: { note: '' } }
}

interface NoteDialogProps {
    readonly draft: NoteDraft
    readonly title: string
    /** Whom the note is about, where the title does not say. */
    readonly text?: string
    readonly label: string
    readonly hint: string
    readonly actionLabel: string
    /** What has changed on the alert since the dialog opened. */
    readonly notice?: ReactNode
    /** Set when `notice` already explains why the last save failed. */
    readonly hideError?: boolean
    /** Further fields, under the note. */
    readonly children?: ReactNode
    readonly onSave: (request: NoteRequest) => Promise<unknown>
    readonly onDismiss: () => void
}

/** Asks for a note, which stays a draft until it is saved or discarded. */
export function NoteDialog({
    draft,
    title,
    text,
    label,
    hint,
    actionLabel,
    notice,
    hideError,
    children,
    onSave,
    onDismiss,
}: NoteDialogProps): ReactNode {
    const { t } = useTranslation()
    const form = useSavedForm(noteForm, draft)
    const [isResumed] = useState(!form.isBlank)

    function save(): void {
        form.submit(async ({ note }, clientId) => {
            await onSave({ clientId, note })
            onDismiss()
        })
    }

    return (
        <FormDialog
            title={title}
            text={text}
            action={{ label: actionLabel, busy: form.saving, onPress: save }}
            dismissLabel={t('common.close')}
            dirty={!form.isBlank}
            onDismiss={onDismiss}
        >
            {notice}
            {!hideError && <ErrorNotice text={form.failure} />}
            <TextField
                autoFocus
                multiline
                control={form.control}
                name="note"
                label={label}
                hint={hint}
            />
            {children}
            {isResumed && (
                <ActionButton
                    kind="danger"
                    icon="delete-outline"
                    label={t('alerts.drafts.discard')}
                    onPress={() => {
                        form.discard()
                        onDismiss()
                    }}
                />
            )}
        </FormDialog>
    )
}
