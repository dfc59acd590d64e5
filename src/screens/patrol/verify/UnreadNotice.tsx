import type { Round } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { isSosActive } from '../../../services/patroller/sos/sosRecord'
import { useThread } from '../../messages/useThread'
import { patrolPaths } from '../patrolPaths'

interface UnreadNoticeProps {
    readonly round: Round
}

/** A patroller can walk a whole round without leaving the verify screen, so the desk must reach them there. */
export function UnreadNotice({ round }: UnreadNoticeProps): ReactNode {
    const { t } = useTranslation()
    const count = useThread(round.id).data?.thread?.unread ?? 0
    // The SOS notice then has the desk's words, and leads to where an answer goes ahead of the outbox.
    const inEmergency = useStore(useServices().sos.store, isSosActive)
    if (count === 0 || inEmergency) return null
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
