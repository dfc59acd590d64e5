import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { Words } from '../../components/Words'

interface PanelHeadingProps {
    readonly leading: ReactNode
    readonly title: string
    readonly detail: string
    readonly onClose?: () => void
}

export function PanelHeading({
    leading,
    title,
    detail,
    onClose,
}: PanelHeadingProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View className="min-h-target flex-row items-center gap-3">
            {leading}
            <View className="flex-1">
                <Words role="heading" aria-level={2} variant="titleMedium">
                    {title}
                </Words>
                <Words variant="bodySmall" tone="neutral">
                    {detail}
                </Words>
            </View>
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
