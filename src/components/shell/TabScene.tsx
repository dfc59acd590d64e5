import { useIsFocused } from 'expo-router'
import { type Context, type ReactNode, use } from 'react'
import { Platform, View } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'
import {
    SafeAreaFrameContext,
    SafeAreaInsetsContext,
} from 'react-native-safe-area-context'
import { MembershipContext } from '../../context/useMembership'
import { LargeTextContext } from '../../theme/useLargeText'
import { useFrozen } from '../useFrozen'
import { PageSlotsContext } from './pageSlots'

interface TabSceneProps {
    readonly children: ReactNode
}

function useFrozenWhileHidden<Value>(value: Value): Value {
    return useFrozen(value, !useIsFocused())
}

function Frozen<Value>({
    context: Provider,
    children,
}: TabSceneProps & { readonly context: Context<Value> }): ReactNode {
    return (
        <Provider value={useFrozenWhileHidden(use(Provider))}>
            {children}
        </Provider>
    )
}

/**
 * A tab that is left pauses in a hidden `Activity`, where React 19.3 gives a changed context only to its outermost readers and
 * leaves the others stale. So a context that tabs read, and that can change while they are hidden, is frozen until they are back.
 */
function FrozenContexts({ children }: TabSceneProps): ReactNode {
    return (
        <ThemeProvider theme={useFrozenWhileHidden(useTheme())}>
            <Frozen context={LargeTextContext}>
                <Frozen context={MembershipContext}>
                    <Frozen context={PageSlotsContext}>
                        <Frozen context={SafeAreaFrameContext}>
                            <Frozen context={SafeAreaInsetsContext}>
                                {children}
                            </Frozen>
                        </Frozen>
                    </Frozen>
                </Frozen>
            </Frozen>
        </ThemeProvider>
    )
}

export function TabScene({ children }: TabSceneProps): ReactNode {
    // A browser stacks the tabs that were visited, and would let the keyboard and screen readers reach them all.
    const isBehind = !useIsFocused() && Platform.OS === 'web'
    return (
        <View style={{ flex: 1, display: isBehind ? 'none' : 'flex' }}>
            <FrozenContexts>{children}</FrozenContexts>
        </View>
    )
}
