import { SECOND } from '@wardline/domain/time/units'
import { useIsFocused, usePathname } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import {
    BackHandler,
    Platform,
    useWindowDimensions,
    View,
    type ViewStyle,
} from 'react-native'
import { Snackbar, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useServices } from '../context/ServicesContext'
import { sizes } from '../theme/tokens'
import { useWide } from '../theme/useWide'
import { AppText } from './AppText'

/** A page's header, with the room that its back button and SOS take. */
const HEADER = { height: 64, left: 48, right: 120 }
const MIN_WIDTH = 180
/** It fits the narrowest first column, which is the desk's. */
const WIDE_WIDTH = 324

/** Over the page's title, which hides nothing that the user works with. Large text needs the whole width, so it goes below. */
function useToastPlace(): ViewStyle {
    const { top } = useSafeAreaInsets()
    const { width, fontScale } = useWindowDimensions()
    const { height, left, right } = HEADER
    if (useWide()) return { top, left: sizes.rail + 8, width: WIDE_WIDTH }
    return width - left - right >= MIN_WIDTH * fontScale
        ? { top, left, right }
        : { top: top + height, left: 8, right: 8 }
}

/** Goes last in the view that holds a layout's pages, and so below its banner. It never takes a touch. */
export function ToastHost(): ReactNode {
    const { text, shown, dismiss, onPress, onNavigate } = useStore(
        useServices().toasts,
    )
    const { inverseOnSurface } = useTheme().colors
    const place = useToastPlace()
    const pathname = usePathname()
    const isFocused = useIsFocused()

    useEffect(() => {
        onNavigate()
    }, [onNavigate, pathname])

    // Android's Back is no touch. The latest listener is asked first, so each toast adds it again.
    useEffect(() => {
        if (Platform.OS !== 'android') return
        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                onPress()
                return false
            },
        )
        return () => {
            subscription.remove()
        }
    }, [onPress, shown])

    if (text === null || !isFocused) return null
    return (
        <View
            pointerEvents="none"
            className="absolute min-h-16 justify-center py-1"
            style={place}
        >
            <Snackbar
                key={shown}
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
        </View>
    )
}
