import type { Round } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useThread } from '../../messages/useThread'
import { patrolPaths } from '../patrolPaths'

interface UnreadNoticeProps {
    readonly round: Round
}

/** A patroller can walk a whole round without leaving the verify screen, so the desk must reach them there. */
export function UnreadNotice({ round }: UnreadNoticeProps): ReactNode {
    const { t } = useTranslation()
    const count = useThread(round.id).data?.thread?.unread ?? 0
    if (count === 0) return null
    return (
        <Notice
            icon="message-badge"
            tone="primary"
            text={t('messages.fromDesk', { count })}
            action={{
                label: t('messages.read'),
                onPress: () => {
                    router.push(patrolPaths.thread(round))
                },
            }}
        />
    )
}
