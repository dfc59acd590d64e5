import { router } from 'expo-router'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLargeText } from '../../theme/useLargeText'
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

function PageTitle({ title, subtitle }: PageHeaderProps): ReactNode {
    return (
        <View>
            <AppText
                role="heading"
                aria-level={1}
                variant="titleLarge"
                numberOfLines={2}
                style={{ fontSize: 20, lineHeight: 24 }}
            >
                {title}
            </AppText>
            {subtitle ? (
                <AppText variant="bodySmall" tone="neutral" numberOfLines={1}>
                    {subtitle}
                </AppText>
            ) : null}
        </View>
    )
}

/** The header's buttons, with the title between them. Large text leaves no room for it there. */
export function PageBar(header: PageHeaderProps): ReactNode {
    const { headerEnd } = use(PageSlotsContext)
    const isLargeText = useLargeText()
    return (
        <View className="min-h-16 flex-row items-center gap-1 pl-1 pr-gutter">
            {header.leading ?? <LeadingButton />}
            {!isLargeText && (
                <View className="flex-1 py-1">
                    <PageTitle {...header} />
                </View>
            )}
            <View
                className={`flex-row items-center gap-x-2 ${isLargeText ? 'flex-1 flex-wrap justify-end' : ''}`}
            >
                {header.actions}
                {headerEnd}
            </View>
        </View>
    )
}

export function PageTitleRow(header: PageHeaderProps): ReactNode {
    return (
        <View className="px-gutter pb-2">
            <PageTitle {...header} />
        </View>
    )
}

export function PageHeader(header: PageHeaderProps): ReactNode {
    const isLargeText = useLargeText()
    return (
        <>
            <PageBar {...header} />
            {isLargeText && <PageTitleRow {...header} />}
        </>
    )
}
