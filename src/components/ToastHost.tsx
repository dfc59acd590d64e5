import { SECOND } from '@wardline/domain/time/units'
import { useIsFocused, usePathname } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useWindowDimensions, View, type ViewStyle } from 'react-native'
import { Snackbar, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useServices } from '../context/ServicesContext'
import { sizes } from '../theme/tokens'
import { useWide } from '../theme/useWide'
import { AppText } from './AppText'
import { useIsOverlaid } from './shell/overlays'
import { useUserInput } from './useUserInput'

/** A page's header, with the room that its back button and SOS take. */
const HEADER = { height: 64, left: 48, right: 120 }
const MIN_WIDTH = 180
/** It fits the narrowest first column, which is the desk's. */
const WIDE_WIDTH = 324

/** Over the page's title, which hides nothing that the user works with. Null where that is too narrow, and the page has a row for it. */
function useToastPlace(): ViewStyle | null {
    const { top } = useSafeAreaInsets()
    const { width, fontScale } = useWindowDimensions()
    const isOverlaid = useIsOverlaid()
    const { height, left, right } = HEADER
    if (useWide()) return { top, left: sizes.rail + 8, width: WIDE_WIDTH }
    if (width - left - right >= MIN_WIDTH * fontScale)
        return { top, left, right }
    return isOverlaid ? { top: top + height, left: 8, right: 8 } : null
}

function Toast(): ReactNode {
    const { text, dismiss, onPress } = useStore(useServices().toasts)
    const { inverseOnSurface } = useTheme().colors
    useUserInput(onPress)
    return (
        <Snackbar
            visible
            duration={4 * SECOND}
            wrapperStyle={{
                position: 'relative',
                paddingBottom: 0,
                paddingHorizontal: 0,
            }}
            style={{
                margin: 0,
                borderRadius: 12,
                alignItems: 'center',
                pointerEvents: 'none',
            }}
            contentStyle={{ marginHorizontal: 12, marginVertical: 8 }}
            onDismiss={dismiss}
        >
            <AppText style={{ color: inverseOnSurface }}>{text}</AppText>
        </Snackbar>
    )
}

/** Tells one toast from the next. Null with no toast, and behind another page. */
function useToastKey(): number | null {
    const key = useStore(useServices().toasts, ({ text, shown }) =>
        text === null ? null : shown,
    )
    return useIsFocused() ? key : null
}

/** Goes under a page's scrolling content, and takes its room from it, so that nothing moves and all can still be scrolled to. */
export function ToastRow(): ReactNode {
    const key = useToastKey()
    if (useToastPlace() || key === null) return null
    return (
        <View className="px-gutter py-1">
            <Toast key={key} />
        </View>
    )
}

/** Goes last in the view that holds a layout's pages, and so below its banner. It never takes a touch. */
export function ToastHost(): ReactNode {
    const { toasts } = useServices()
    const key = useToastKey()
    const place = useToastPlace()
    const pathname = usePathname()

    useEffect(() => {
        toasts.getState().onNavigate()
    }, [toasts, pathname])

    if (!place || key === null) return null
    return (
        <View
            pointerEvents="none"
            className="absolute min-h-16 justify-center py-1"
            style={place}
        >
            <Toast key={key} />
        </View>
    )
}
