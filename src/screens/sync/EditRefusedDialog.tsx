import { messageBody } from '@wardline/domain/messages/schemas'
import { occurrenceDraft } from '@wardline/domain/occurrences/schemas'
import { skipReason } from '@wardline/domain/rounds/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Switch } from 'react-native-paper'
import { z } from 'zod'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { ListRow } from '../../components/ListRow'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'
import type { OutboxItem } from '../../services/patroller/outbox/storedItem'
import {
    getPhotoIds,
    getEditableText,
} from '../../services/patroller/outbox/writes'

interface EditRefusedDialogProps {
    readonly item: OutboxItem
    readonly onDone: () => void
}

function getTextSchema({ kind, payload }: OutboxItem): z.ZodString {
    if (kind === 'skip') return skipReason
    return 'description' in payload
        ? occurrenceDraft.shape.description
        : messageBody
}

export function EditRefusedDialog({
    item,
    onDone,
}: EditRefusedDialogProps): ReactNode {
    const { t } = useTranslation()
    const { outbox } = useServices()
    const [keepPhotos, setKeepPhotos] = useState(true)
    const draft = useDraft(z.object({ text: getTextSchema(item) }), {
        text: getEditableText(item) ?? '',
    })

    function send(): void {
        draft.submit(async ({ text }) => {
            await outbox.correct(item.clientId, { text, keepPhotos })
            onDone()
        })
    }

    return (
        <FormDialog
            title={t('sync.fixTitle')}
            text={item.lastError ?? undefined}
            action={{
                label: t('sync.fixSend'),
                busy: draft.saving,
                onPress: send,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDone}
        >
            <TextField
                control={draft.control}
                name="text"
                label={t('sync.fixField')}
                hint={t('sync.fixHint')}
                multiline
                autoFocus
            />
            {getPhotoIds(item).length > 0 && (
                <ListRow
                    title={t('sync.keepPhotos')}
                    trailing={
                        <Switch
                            aria-label={t('sync.keepPhotos')}
                            value={keepPhotos}
                            onValueChange={setKeepPhotos}
                        />
                    }
                />
            )}
        </FormDialog>
    )
}
