import { useMutation } from '@tanstack/react-query'
import { type Message, messageBody } from '@wardline/domain/messages/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useSavedForm } from '../../context/useSavedDraft'

const messageForm = z.object({ body: messageBody })
const shape = z.object({ body: z.string() })

interface EditMessageDialogProps {
    readonly threadId: string
    readonly message: Message
    /** The round can end while this is open. */
    readonly isLocked: boolean
    readonly onClose: () => void
}

/** Edits or deletes a patroller's own message. */
export function EditMessageDialog({
    threadId,
    message,
    isLocked,
    onClose,
}: EditMessageDialogProps): ReactNode {
    const { t } = useTranslation()
    const { patrol } = useServices()
    const draft = useSavedForm(messageForm, {
        subject: `edit.${message.id}`,
        shape,
        blank: { body: message.body },
    })
    const [isDeleting, setDeleting] = useState(false)
    const removal = useMutation({
        mutationFn: () => patrol.deleteMessage(threadId, message.id),
        onSuccess: onClose,
    })

    function save(): void {
        draft.submit(async ({ body }) => {
            if (body !== message.body)
                await patrol.editMessage(threadId, message.id, body)
            onClose()
        })
    }

    if (isDeleting && !isLocked)
        return (
            <FormDialog
                title={t('messages.deleteTitle')}
                text={message.body}
                error={removal.error?.message}
                action={{
                    label: t('common.delete'),
                    destructive: true,
                    busy: removal.isPending,
                    onPress: () => {
                        removal.mutate()
                    },
                }}
                onDismiss={() => {
                    setDeleting(false)
                }}
            />
        )
    return (
        <FormDialog
            title={t('messages.editTitle')}
            text={t('messages.editHint')}
            error={isLocked ? t('messages.locked') : draft.failure}
            dirty={!draft.isBlank}
            action={
                isLocked
                    ? undefined
                    : {
                          label: t('common.save'),
                          busy: draft.saving,
                          onPress: save,
                      }
            }
            onDismiss={() => {
                draft.discard()
                onClose()
            }}
        >
            <TextField
                multiline
                control={draft.control}
                name="body"
                label={t('messages.field')}
            />
            {!isLocked && (
                <ActionButton
                    kind="danger"
                    icon="delete-outline"
                    label={t('messages.delete')}
                    onPress={() => {
                        setDeleting(true)
                    }}
                />
            )}
        </FormDialog>
    )
}
