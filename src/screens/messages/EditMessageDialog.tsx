import { useMutation } from '@tanstack/react-query'
import { type Message, messageBody } from '@wardline/domain/messages/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useSavedForm } from '../../context/useSavedDraft'
import type { Messaging } from './useMessaging'

const messageForm = z.object({ body: messageBody })
const shape = z.object({ body: z.string() })

interface EditMessageDialogProps {
    readonly message: Message
    readonly messaging: Messaging
    /** The round can end while this is open. */
    readonly isLocked: boolean
    readonly onClose: () => void
}

/** Edits or deletes one's own message. */
export function EditMessageDialog({
    message,
    messaging,
    isLocked,
    onClose,
}: EditMessageDialogProps): ReactNode {
    const { t } = useTranslation()
    const draft = useSavedForm(messageForm, {
        subject: `edit.${message.id}`,
        shape,
        blank: { body: message.body },
    })
    const [isDeleting, setDeleting] = useState(false)
    const removal = useMutation({
        mutationFn: messaging.remove,
        onSuccess: onClose,
    })

    function save(): void {
        draft.submit(async ({ body }, clientId) => {
            if (body !== message.body)
                await messaging.edit(message.id, body, clientId)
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
                        removal.mutate(message.id)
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
