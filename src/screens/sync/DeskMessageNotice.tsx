import { listUnseen } from '@wardline/domain/messages/conversation'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { formatMessageQuote } from '../../i18n/formatMessage'
import { getShownMessages } from '../../services/patroller/sos/sosRecord'

/** What the desk has just written in an emergency, for a patroller who has left the Emergency screen. */
export function DeskMessageNotice(): ReactNode {
    const { t } = useTranslation()
    const message = useStore(useServices().sos.store, (state) =>
        listUnseen(getShownMessages(state), 'patroller').at(-1),
    )
    if (!message) return null
    return (
        <Notice
            icon="message-badge"
            tone="primary"
            text={formatMessageQuote(t, message)}
            action={{
                label: t('messages.read'),
                onPress: () => {
                    router.navigate('/patrol/emergency')
                },
            }}
        />
    )
}
