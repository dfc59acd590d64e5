import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useUnseenMessages } from '../../../context/live/useConversation'
import { formatMessageQuote } from '../../../i18n/formatMessage'

/** For a dialog that covers the log. */
export function UnseenMessageNotice({
    alertId,
}: {
    readonly alertId: string
}): ReactNode {
    const { t } = useTranslation()
    const message = useUnseenMessages(alertId).at(-1)
    if (!message) return null
    return (
        <Notice
            icon="message-badge"
            tone="warn"
            text={formatMessageQuote(t, message)}
        />
    )
}
