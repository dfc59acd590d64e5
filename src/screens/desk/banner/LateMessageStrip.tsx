import {
    type ConversationMessage,
    listUnseen,
} from '@wardline/domain/messages/conversation'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useLiveRecords } from '../../../context/live/useLiveRecords'
import { useServices } from '../../../context/ServicesContext'
import { formatMessageQuote } from '../../../i18n/formatMessage'
import { ignoreApiError } from '../../../services/apiError'
import { WarningStrip } from './WarningStrip'

interface LateMessage {
    readonly alertId: string
    readonly message: ConversationMessage
}

/** An unseen message of a resolved emergency. A phone with no signal sends its last words late. */
export function useLateMessage(): LateMessage | undefined {
    const alerts = useStore(useServices().live.store, (live) => live.alerts)
    return useLiveRecords('conversation').flatMap(({ id, messages }) => {
        const message = listUnseen(messages, 'desk').at(-1)
        const isResolved = (alerts[id]?.status ?? 'resolved') === 'resolved'
        return message && isResolved ? { alertId: id, message } : []
    })[0]
}

export function LateMessageStrip({ alertId, message }: LateMessage): ReactNode {
    const { t } = useTranslation()
    const { conversationActions } = useServices()
    return (
        <WarningStrip
            icon="message-badge"
            tone="warn"
            text={formatMessageQuote(t, message)}
            detail={t('workspace.alreadyResolved')}
            actionLabel={t('workspace.openLog')}
            onAction={() => {
                router.navigate(`/alert/${alertId}`)
                // If this fails, the strip stays.
                conversationActions
                    .markSeen(alertId, message.id)
                    .catch(ignoreApiError)
            }}
        />
    )
}
