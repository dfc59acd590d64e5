import type { Alert } from '@wardline/domain/alerts/schemas'
import { listUnseen } from '@wardline/domain/messages/conversation'
import {
    Fragment,
    type ReactNode,
    type RefObject,
    useEffect,
    useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View } from 'react-native'
import { FollowingScroll } from '../../components/FollowingScroll'
import { Notice } from '../../components/Notice'
import { ScrollIntoView } from '../../components/ScrollIntoView'
import { useIsInView } from '../../components/shell/useIsInView'
import { useServices } from '../../context/ServicesContext'
import { ConversationBubble } from '../messages/ConversationBubble'
import type { EmergencyMessage } from './useEmergencyMessages'

// In large type, a longer message would not fit a small phone.
const MAX_LARGE_LENGTH = 120

interface EmergencyConversationProps {
    readonly alert: Alert | null
    readonly messages: readonly EmergencyMessage[]
    /** Given where the conversation scrolls with the rest of the page. */
    readonly pageScrollRef?: RefObject<ScrollViewInstance | null>
}

/** The desk's newest line is large. Each new message scrolls into view, and makes no sound or vibration. */
export function EmergencyConversation({
    alert,
    messages,
    pageScrollRef,
}: EmergencyConversationProps): ReactNode {
    const { t } = useTranslation()
    const { urgent } = useServices()
    const isInView = useIsInView()
    const [scrolledBackFrom, setScrolledBackFrom] = useState<string>()
    const newestId = messages.at(-1)?.id
    const newestFromDesk = messages.findLast(({ fromDesk }) => fromDesk)
    const emergencyId = alert?.id
    const unseenId = listUnseen(messages, 'patroller').at(-1)?.id
    const ending = [newestId, newestFromDesk?.id].join()

    useEffect(() => {
        if (isInView && emergencyId && unseenId)
            urgent.send(
                'emergencyMessagesSeen',
                { params: { emergencyId }, body: { messageId: unseenId } },
                unseenId,
            )
    }, [urgent, isInView, emergencyId, unseenId])

    const lines = messages.map((message) => (
        <Fragment key={message.id}>
            <ScrollIntoView
                scrollRef={
                    message.id === newestId || message === newestFromDesk
                        ? pageScrollRef
                        : undefined
                }
            >
                <ConversationBubble
                    message={message}
                    clock={alert?.clock}
                    delivery={message.delivery}
                    large={
                        !pageScrollRef &&
                        message === newestFromDesk &&
                        message.body.length <= MAX_LARGE_LENGTH
                    }
                />
            </ScrollIntoView>
            {message.refusal ? (
                <Notice
                    icon="alert-circle-outline"
                    tone="bad"
                    text={message.refusal}
                    action={{
                        label: t('messages.delete'),
                        onPress: () => {
                            urgent.discard(message.id)
                        },
                    }}
                />
            ) : null}
        </Fragment>
    ))

    if (pageScrollRef)
        return (
            <View
                role="log"
                aria-label={t('emergency.conversation')}
                className="gap-2"
            >
                {lines}
            </View>
        )
    return (
        <FollowingScroll
            label={t('emergency.conversation')}
            className="justify-end"
            isFollowing={scrolledBackFrom !== ending}
            onFollow={(isFollowing) => {
                setScrolledBackFrom(isFollowing ? undefined : ending)
            }}
        >
            {lines}
        </FollowingScroll>
    )
}
