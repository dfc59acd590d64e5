import type { SiteClock } from '@wardline/domain/time/siteClock'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { IconAction } from '../../components/IconAction'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { DELIVERY_STYLES } from '../../components/rounds/deliveryStyles'
import { AppText } from '../../components/AppText'
import type { ShownMessage } from '../../context/patroller/useMessagesWithOutbox'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { getBubbleShape } from './bubbleShape'
import { formatNames } from './recipients'
import { useThreadSide } from './useThreadSide'

interface MessageBubbleProps {
    readonly message: ShownMessage
    readonly clock: SiteClock
    /** If so, the desk is shown the recipients of each of its messages. */
    readonly hasSeveralPatrollers: boolean
    /** Absent at the desk, and once the thread is locked. */
    readonly onChange?: () => void
}

function openSync(): void {
    router.push('/patrol/sync')
}

export function MessageBubble({
    message,
    clock,
    hasSeveralPatrollers,
    onChange,
}: MessageBubbleProps): ReactNode {
    const { t } = useTranslation()
    const { moment } = useFormats()
    const palette = usePalette()
    const { sender, body, photoId, delivery, refusal } = message
    const isOwn = sender.id === useMembership().user.id
    const isOurSide = message.fromDesk === (useThreadSide() === 'desk')
    const { icon, tone } = DELIVERY_STYLES[delivery]
    const isDeleted = Boolean(message.deletedAt)
    const edit = isDeleted || message.fromDesk ? undefined : onChange
    const change = delivery === 'refused' ? openSync : edit
    const captions = [
        hasSeveralPatrollers &&
            isOurSide &&
            message.fromDesk &&
            message.recipients.length > 0 &&
            t('messages.to.names', { names: formatNames(message.recipients) }),
        !isDeleted && message.editedAt !== null && t('messages.edited'),
        moment(message.at, clock, message.at),
        message.timeUnverified && t('common.timeUnverified'),
        delivery !== 'sent' && t(`messages.delivery.${delivery}`),
    ]

    return (
        <View
            className={`flex-row items-center ${isOurSide ? 'justify-end' : ''}`}
        >
            {isOwn && change && (
                <IconAction
                    icon="pencil-outline"
                    tone="neutral"
                    size={18}
                    label={t('messages.change', { body })}
                    onPress={change}
                />
            )}
            <View
                className="max-w-[80%] shrink gap-1 rounded-card border px-3 py-2"
                style={getBubbleShape(palette, isOurSide, photoId)}
            >
                {!isOwn && (
                    <AppText
                        variant="labelMedium"
                        tone="primary"
                        numberOfLines={1}
                    >
                        {sender.name}
                    </AppText>
                )}
                {photoId !== null && (
                    <StoredPhoto
                        photoId={photoId}
                        copy="thumbnail"
                        label={t('messages.photoFrom', { name: sender.name })}
                        style={{ aspectRatio: 4 / 3, marginVertical: 4 }}
                    />
                )}
                {isDeleted ? (
                    <View className="flex-row items-center gap-1">
                        <Icon
                            name="delete-outline"
                            size={16}
                            color={palette.muted}
                        />
                        <AppText tone="neutral" style={{ flexShrink: 1 }}>
                            {t('messages.deleted')}
                        </AppText>
                    </View>
                ) : (
                    <AppText variant="bodyLarge" selectable>
                        {body}
                    </AppText>
                )}
                <View className="flex-row items-center justify-end gap-1">
                    <AppText
                        variant="bodySmall"
                        tone={tone}
                        tabular
                        style={{ flexShrink: 1 }}
                    >
                        {captions.filter(Boolean).join(' · ')}
                    </AppText>
                    {isOwn && (
                        <Icon
                            name={icon}
                            size={14}
                            color={palette[tone].foreground}
                            label={
                                delivery === 'sent'
                                    ? t('messages.delivery.sent')
                                    : undefined
                            }
                        />
                    )}
                </View>
                {refusal !== null && (
                    <AppText variant="bodySmall" tone="bad">
                        {refusal}
                    </AppText>
                )}
            </View>
        </View>
    )
}
