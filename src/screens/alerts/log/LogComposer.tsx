import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { useIsKeyboardOpen } from '../../../components/shell/useIsKeyboardOpen'
import { useServices } from '../../../context/ServicesContext'
import { getFirstName, getPatrollerName } from '../../../i18n/formatAlert'
import { MessageField } from '../../messages/MessageField'
import { QuickReplies } from '../../messages/QuickReplies'
import { useTextDraft } from '../../messages/useTextDraft'
import { useShort } from '../../../theme/useShort'
import { NoteField, useNoteDraft } from './NoteField'

export type ComposerMode = 'message' | 'note'

export interface ComposerModeProps {
    readonly mode: ComposerMode
    readonly onMode: (mode: ComposerMode) => void
}

interface LogComposerProps extends ComposerModeProps {
    readonly alert: Alert
    readonly onMessage: () => void
}

/** One field, for the patroller or for the desk alone. Each has its own draft, so a note can never be sent by a slip of the switch. */
export function LogComposer({
    alert,
    mode,
    onMode,
    onMessage,
}: LogComposerProps): ReactNode {
    const { t } = useTranslation()
    const { conversationActions } = useServices()
    const isKeyboardOpen = useIsKeyboardOpen()
    const isResolved = alert.status === 'resolved'
    const note = useNoteDraft(alert.id)
    const message = useTextDraft(
        `conversation.${alert.id}`,
        (body, clientId) => {
            onMessage()
            return conversationActions.send(alert.id, body, clientId)
        },
    )
    const name = getFirstName(getPatrollerName(t, alert))
    const offersReplies =
        mode === 'message' &&
        !message.field.value &&
        !isResolved &&
        !isKeyboardOpen
    // The choices then share one row, which leaves the log a few lines.
    const isShort = useShort()
    const replies = offersReplies && (
        <QuickReplies
            set="deskInEmergency"
            oneLine={isShort}
            disabled={message.field.busy}
            onPick={message.field.onSend}
        />
    )
    const modes = (
        <ChoiceChips
            joined={!isShort}
            label={t('workspace.mode')}
            choices={[
                {
                    value: 'message',
                    label: t('workspace.to', { name }),
                    icon: 'message-text-outline',
                },
                {
                    value: 'note',
                    label: t('workspace.deskNote'),
                    icon: 'lock-outline',
                    tone: 'warn',
                },
            ]}
            chosen={[mode]}
            onPick={onMode}
        />
    )

    return (
        <View className="gap-2 px-gutter pb-3 pt-2">
            {!isShort && replies}
            <ErrorNotice
                text={
                    message.error &&
                    t('workspace.notSent', { name, reason: message.error })
                }
            />
            <ErrorNotice
                text={
                    note.error &&
                    t('workspace.noteNotSaved', { reason: note.error })
                }
            />
            {isShort ? (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="grow gap-2"
                >
                    {modes}
                    {replies}
                </ScrollView>
            ) : (
                modes
            )}
            {mode === 'note' ? (
                <NoteField
                    label={t('workspace.noteField', { name })}
                    draft={note}
                />
            ) : (
                <MessageField
                    label={t('workspace.writeTo', { name })}
                    {...message.field}
                />
            )}
        </View>
    )
}
