import { type ReactNode, type Ref, use } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    type ScrollViewInstance,
    View,
} from 'react-native'
import { Divider } from 'react-native-paper'
import {
    useSafeAreaFrame,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { useWide } from '../../theme/useWide'
import { ToastRow } from '../ToastHost'
import { PageSlotsContext } from './pageSlots'
import { PageBar, type PageHeaderProps, PageTitleRow } from './PageHeader'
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
    /** Stays above the scrolling content. */
    readonly map?: ReactNode
    /** Stays above the actions, and explains them. */
    readonly hint?: ReactNode
    /** Stays above the footer: the lesser actions. */
    readonly secondary?: ReactNode
    /** Stays at the bottom: the main action. */
    readonly footer?: ReactNode
    /** Draws a hairline under the content. */
    readonly divided?: boolean
    /** A `FloatingAction`. */
    readonly floating?: ReactNode
    readonly scrollRef?: Ref<ScrollViewInstance>
    readonly onRefresh?: () => Promise<unknown>
}

type Places = Partial<
    Record<'top' | 'head' | 'first' | 'last' | 'over' | 'bottom', ReactNode>
>

/** Where each part of a page goes. `top`, `over` and `bottom` stay in view, and the others scroll. */
function usePlaces(page: PageProps): Places {
    const { bare, hideHeader, map, hint, secondary, footer } = page
    const slots = use(PageSlotsContext)
    const floating = page.floating ?? slots.floating
    if (!useLargeText())
        return {
            top: (
                <>
                    {slots.notices}
                    {map}
                </>
            ),
            over: floating,
            bottom: [hint, secondary, footer].some(Boolean) && (
                <>
                    {hint}
                    {secondary}
                    {footer}
                </>
            ),
        }

    const head = (
        <>
            {!hideHeader && <PageTitleRow {...page} />}
            {slots.notices}
        </>
    )
    return {
        top: bare && <ScrollView tabIndex={0}>{head}</ScrollView>,
        head,
        first: hint,
        last: (
            <>
                {secondary}
                {map}
            </>
        ),
        // The footer is third here too, so that a change of zoom does not close its dialogs.
        bottom: [floating, footer].some(Boolean) && (
            <>
                {null}
                {floating}
                {footer}
            </>
        ),
    }
}

/**
 * The frame of every screen: clear of the system bars and the keyboard, with what its layout adds.
 * With large text, only the header's buttons and the main action stay in view, and the rest scrolls with the content.
 */
export function Page({ scrollRef, ...props }: PageProps): ReactNode {
    const { children, width = 'form', bare, hideHeader, divided } = props
    const { openMenu } = use(PageSlotsContext)
    const { page } = usePalette()
    const insets = useSafeAreaInsets()
    const { y } = useSafeAreaFrame()
    const hasTabBar = !useWide() && openMenu !== undefined
    const isLargeText = useLargeText()
    const { top, head, first, last, over, bottom } = usePlaces(props)
    const column = COLUMNS[width]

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
                    {!hideHeader && <PageBar {...props} />}
                </View>
                <View
                    className={column}
                    style={isLargeText && { maxHeight: '25%' }}
                >
                    {top}
                </View>
                <View className="flex-1">
                    {bare ? (
                        <View className={`flex-1 ${column}`}>{children}</View>
                    ) : (
                        <PageScroll
                            ref={scrollRef}
                            head={head}
                            className={`${column} ${over ? 'pb-24' : 'pb-gutter'}`}
                            onRefresh={props.onRefresh}
                        >
                            {first}
                            {children}
                            {last}
                        </PageScroll>
                    )}
                    {over ? (
                        <View
                            pointerEvents="box-none"
                            className={`absolute bottom-0 items-end p-gutter ${column}`}
                        >
                            {over}
                        </View>
                    ) : null}
                </View>
                {/* A bare page's own controls would move if the toast took room from it. */}
                <View
                    pointerEvents="none"
                    className={bare ? 'absolute mt-16 w-full' : undefined}
                    style={bare && { top: insets.top }}
                >
                    <ToastRow />
                </View>
                {divided && <Divider />}
                {bottom ? (
                    <View
                        className={`gap-2 px-gutter pb-gutter pt-3 ${column}`}
                    >
                        {bottom}
                    </View>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    )
}
