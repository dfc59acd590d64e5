import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import {
    listUnseen,
    mergeMessages,
} from '@wardline/domain/messages/conversation'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../../components/ActionButton'
import { FollowingScroll } from '../../../components/FollowingScroll'
import { useIsInView } from '../../../components/shell/useIsInView'
import { useConversation } from '../../../context/live/useConversation'
import type { QueryResult } from '../../../context/queryResult'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { ignoreApiError } from '../../../services/apiError'
import { type ComposerModeProps, LogComposer } from './LogComposer'
import { LogLines } from './LogLines'

interface EmergencyLogProps extends ComposerModeProps {
    readonly alert: Alert
    readonly details: QueryResult<AlertDetails>
}

/** An emergency's presses, timeline, messages, calls and notes, above the field that adds to them. */
export function EmergencyLog({
    alert,
    details,
    ...mode
}: EmergencyLogProps): ReactNode {
    const { t } = useTranslation()
    const { conversationActions, live } = useServices()
    const { user } = useMembership()
    const isInView = useIsInView()
    const [isFollowing, setFollowing] = useState(true)
    const messages = mergeMessages(
        details.data?.messages ?? [],
        useConversation(alert.id),
    )
    const unseenId = listUnseen(messages, 'desk').at(-1)?.id
    // An emergency opens by itself on desks where nobody may be sitting, so only its owner's says "Seen" unasked.
    const isOwner =
        alert.status === 'acknowledged' && alert.acknowledged?.by.id === user.id
    const shownId = isOwner && isInView && isFollowing ? unseenId : undefined
    // A receipt that fails is sent again at the next heartbeat or poll.
    const syncedAt = useStore(live.store, (state) => shownId && state.syncedAt)

    function markSeen(): void {
        if (unseenId)
            conversationActions
                .markSeen(alert.id, unseenId)
                .catch(ignoreApiError)
    }

    const onShown = useEffectEvent(markSeen)
    useEffect(() => {
        if (shownId) onShown()
    }, [shownId, syncedAt])

    return (
        <>
            <View className="flex-1">
                <FollowingScroll
                    label={t('workspace.log')}
                    isFollowing={isFollowing}
                    onFollow={setFollowing}
                >
                    <LogLines
                        alert={alert}
                        details={details}
                        messages={messages}
                    />
                </FollowingScroll>
                {!isFollowing && (
                    <View className="absolute bottom-1 self-center">
                        <ActionButton
                            kind={unseenId ? 'main' : 'tonal'}
                            icon="arrow-down"
                            label={t(
                                unseenId
                                    ? 'workspace.newMessage'
                                    : 'workspace.latest',
                            )}
                            onPress={() => {
                                setFollowing(true)
                            }}
                        />
                    </View>
                )}
            </View>
            <LogComposer
                {...mode}
                alert={alert}
                onMessage={() => {
                    setFollowing(true)
                    markSeen()
                }}
            />
        </>
    )
}
