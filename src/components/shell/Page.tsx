import { type ReactNode, use } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import {
    useSafeAreaFrame,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { PageSlotsContext } from './pageSlots'
import { PageHeader, type PageHeaderProps } from './PageHeader'
import { PageScroll } from './PageScroll'

const COLUMNS = {
    form: 'w-full max-w-form self-center',
    content: 'w-full max-w-content self-center',
    full: 'w-full',
}

interface PageProps extends PageHeaderProps {
    readonly children: ReactNode
    /** How far the content may stretch on a monitor. */
    readonly width?: keyof typeof COLUMNS
    /** The children fill the page and do their own scrolling, with no gutter. */
    readonly bare?: boolean
    /** The children place the `PageHeader` themselves. */
    readonly hideHeader?: boolean
    /** Stays at the bottom: the main action. */
    readonly footer?: ReactNode
    /** A `FloatingAction`. */
    readonly floating?: ReactNode
    readonly onRefresh?: () => Promise<unknown>
}

/** The frame of every screen: clear of the system bars and the keyboard, with what its layout adds. */
export function Page({
    children,
    width = 'form',
    bare,
    hideHeader,
    footer,
    floating,
    onRefresh,
    ...header
}: PageProps): ReactNode {
    const slots = use(PageSlotsContext)
    const { page } = usePalette()
    const insets = useSafeAreaInsets()
    const { y } = useSafeAreaFrame()
    const hasTabBar = !useWide() && slots.openMenu !== undefined
    const column = COLUMNS[width]
    const floatingAction = floating ?? slots.floating

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={y}
            style={{ flex: 1, backgroundColor: page }}
        >
            <View
                className="flex-1"
                style={{
                    paddingTop: insets.top,
                    paddingBottom: hasTabBar ? 0 : insets.bottom,
                }}
            >
                <View className={column}>
                    {!hideHeader && <PageHeader {...header} />}
                    {slots.notices}
                </View>
                <View className="flex-1">
                    {bare ? (
                        <View className={`flex-1 ${column}`}>{children}</View>
                    ) : (
                        <PageScroll
                            className={`${column} ${floatingAction ? 'pb-24' : 'pb-gutter'}`}
                            onRefresh={onRefresh}
                        >
                            {children}
                        </PageScroll>
                    )}
                    {floatingAction ? (
                        <View
                            pointerEvents="box-none"
                            className={`absolute bottom-0 items-end p-gutter ${column}`}
                        >
                            {floatingAction}
                        </View>
                    ) : null}
                </View>
                {footer ? (
                    <View
                        className={`gap-2 px-gutter pb-gutter pt-3 ${column}`}
                    >
                        {footer}
                    </View>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    )
}
