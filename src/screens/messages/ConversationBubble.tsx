import type { ConversationMessage } from '@wardline/domain/messages/conversation'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import { MINUTE } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { DELIVERY_STYLES } from '../../components/rounds/deliveryStyles'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { getBubbleShape } from './bubbleShape'
import { useThreadSide } from './useThreadSide'

interface ConversationBubbleProps {
    readonly message: ConversationMessage
    /** Unknown until the server has answered the SOS. */
    readonly clock: SiteClock | undefined
    /** For a message that the server does not have. */
    readonly delivery?: 'waiting' | 'refused'
    /** To be read at a glance. */
    readonly large?: boolean
}

/** A message of an emergency. On its own side it says whether it was sent and seen. */
export function ConversationBubble({
    message,
    clock,
    delivery,
    large,
}: ConversationBubbleProps): ReactNode {
    const { t } = useTranslation()
    const { moment } = useFormats()
    const palette = usePalette()
    const isDesk = useThreadSide() === 'desk'
    const { sender, fromDesk, photoId, at, receivedAt } = message
    const isOurSide = fromDesk === isDesk
    const status = delivery ?? (message.seenAt === null ? 'sent' : 'seen')
    const captions = [
        (isDesk || fromDesk) && sender.name,
        clock && moment(at, clock, at),
        clock &&
            receivedAt - at >= MINUTE &&
            t('messages.arrived', { time: moment(receivedAt, clock, at) }),
        message.editedAt !== null && t('messages.edited'),
        isOurSide && t(`messages.delivery.${status}`),
    ]

    return (
        <View
            className={`max-w-[88%] rounded-card border px-3 py-2 ${isOurSide ? 'self-end' : 'self-start'}`}
            style={getBubbleShape(palette, isOurSide, photoId)}
        >
            {photoId !== null && (
                <StoredPhoto
                    photoId={photoId}
                    copy="thumbnail"
                    label={t('messages.photoFrom', { name: sender.name })}
                    style={{ aspectRatio: 4 / 3, marginVertical: 4 }}
                />
            )}
            <AppText selectable variant={large ? 'titleLarge' : 'bodyLarge'}>
                {message.body}
            </AppText>
            <AppText
                variant="bodySmall"
                tone={DELIVERY_STYLES[delivery ?? 'sent'].tone}
                tabular
            >
                {captions.filter(Boolean).join(' · ')}
            </AppText>
        </View>
    )
}
