import { useIsFocused } from 'expo-router'
import { type Context, type ReactNode, use, useState } from 'react'
import { Platform, View } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'
import {
    SafeAreaFrameContext,
    SafeAreaInsetsContext,
} from 'react-native-safe-area-context'
import { MembershipContext } from '../../context/useMembership'
import { LargeTextContext } from '../../theme/useLargeText'
import { PageSlotsContext } from './pageSlots'

interface TabSceneProps {
    readonly children: ReactNode
}

/** The value as it was when this tab was last in front. */
function useHeld<Value>(value: Value): Value {
    const [held, setHeld] = useState(() => value)
    if (useIsFocused() && held !== value) setHeld(() => value)
    return held
}

function Held<Value>({
    context: Provider,
    children,
}: TabSceneProps & { readonly context: Context<Value> }): ReactNode {
    return <Provider value={useHeld(use(Provider))}>{children}</Provider>
}

/**
 * A tab that is left pauses in a hidden `Activity`, where React 19.3 gives a changed context only to its outermost readers and
 * leaves the others stale. So a context that tabs read, and that can change while they are hidden, is held until they are back.
 */
function HeldContexts({ children }: TabSceneProps): ReactNode {
    return (
        <ThemeProvider theme={useHeld(useTheme())}>
            <Held context={LargeTextContext}>
                <Held context={MembershipContext}>
                    <Held context={PageSlotsContext}>
                        <Held context={SafeAreaFrameContext}>
                            <Held context={SafeAreaInsetsContext}>
                                {children}
                            </Held>
                        </Held>
                    </Held>
                </Held>
            </Held>
        </ThemeProvider>
    )
}

export function TabScene({ children }: TabSceneProps): ReactNode {
    // A browser stacks the tabs that were visited, and would let the keyboard and screen readers reach them all.
    const isBehind = !useIsFocused() && Platform.OS === 'web'
    return (
        <View style={{ flex: 1, display: isBehind ? 'none' : 'flex' }}>
            <HeldContexts>{children}</HeldContexts>
        </View>
    )
}
