import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../IconAction'
import { AppText } from '../AppText'
import { useLargeText } from '../../theme/useLargeText'

interface PanelHeadingProps {
    readonly leading?: ReactNode
    readonly title: string
    readonly detail?: string
    readonly action?: ReactNode
    readonly onClose?: () => void
}

export function PanelHeading({
    leading,
    title,
    detail,
    action,
    onClose,
}: PanelHeadingProps): ReactNode {
    const { t } = useTranslation()
    const isLargeText = useLargeText()
    return (
        <View
            className={
                isLargeText
                    ? 'gap-2'
                    : 'min-h-target flex-row items-center gap-3'
            }
        >
            {!isLargeText && leading}
            <View className={isLargeText ? '' : 'flex-1'}>
                <AppText role="heading" aria-level={2} variant="titleMedium">
                    {title}
                </AppText>
                {detail ? (
                    <AppText variant="bodySmall" tone="neutral">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {action}
            {onClose && (
                <View className="-mx-3">
                    <IconAction
                        icon="close"
                        tone="neutral"
                        label={t('desk.closePanel')}
                        onPress={onClose}
                    />
                </View>
            )}
        </View>
    )
}
