import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { CountBadge } from '../../../components/CountBadge'
import { Icon } from '../../../components/Icon'
import { useUnseenMessages } from '../../../context/live/useConversation'
import { usePalette } from '../../../theme/paperThemes'

/** On an emergency's strip: the patroller's newest message, until the desk has seen it. */
export function UnseenMessageLine({
    alertId,
}: {
    readonly alertId: string
}): ReactNode {
    const { t } = useTranslation()
    const { card, primary } = usePalette()
    const unseen = useUnseenMessages(alertId)
    const newest = unseen.at(-1)
    if (!newest) return null
    return (
        // It takes what is left of a monitor's row, so that the strip keeps its height.
        <View className="shrink grow basis-48 flex-row items-center">
            <View
                className="shrink flex-row items-center gap-1.5 rounded-xl px-2"
                style={{ backgroundColor: card }}
            >
                <Icon
                    name="message-badge"
                    size={16}
                    color={primary.foreground}
                    label={t('workspace.newMessage')}
                />
                <AppText
                    variant="labelLarge"
                    numberOfLines={1}
                    style={{ flexShrink: 1 }}
                >
                    {newest.body}
                </AppText>
                {unseen.length > 1 && <CountBadge count={unseen.length} />}
            </View>
        </View>
    )
}
