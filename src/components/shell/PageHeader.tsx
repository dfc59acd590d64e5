import { router } from 'expo-router'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWide } from '../../theme/useWide'
import { IconAction } from '../IconAction'
import { AppText } from '../AppText'
import { PageSlotsContext } from './pageSlots'

export interface PageHeaderProps {
    readonly title: string
    readonly subtitle?: string
    readonly actions?: ReactNode
    /** In place of the menu or back button. */
    readonly leading?: ReactNode
}

/** Goes back, or to the role's home from a page that was opened by its address. */
export function leavePage(): void {
    if (router.canGoBack()) router.back()
    else router.replace('/')
}

function LeadingButton(): ReactNode {
    const { t } = useTranslation()
    const { openMenu, onRail } = use(PageSlotsContext)
    if (useWide() && (openMenu || onRail)) return <View className="w-2" />
    if (openMenu)
        return (
            <IconAction
                icon="menu"
                label={t('common.openMenu')}
                onPress={openMenu}
            />
        )
    return (
        <IconAction
            icon="arrow-left"
            label={t('common.back')}
            onPress={leavePage}
        />
    )
}

export function PageHeader({
    title,
    subtitle,
    actions,
    leading,
}: PageHeaderProps): ReactNode {
    const { headerEnd } = use(PageSlotsContext)
    return (
        <View className="min-h-16 flex-row items-center gap-1 pl-1 pr-gutter">
            {leading ?? <LeadingButton />}
            <View className="flex-1">
                <AppText
                    role="heading"
                    aria-level={1}
                    variant="titleLarge"
                    numberOfLines={1}
                    style={{ fontSize: 20 }}
                >
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText
                        variant="bodySmall"
                        tone="neutral"
                        numberOfLines={1}
                    >
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <View className="flex-row items-center gap-2">
                {actions}
                {headerEnd}
            </View>
        </View>
    )
}
