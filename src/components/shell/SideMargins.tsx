import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface SideMarginsProps {
    readonly children: ReactNode
}

/** Keeps pages, bars and dialogs alike clear of the notch and the navigation bar of a phone on its side. */
export function SideMargins({ children }: SideMarginsProps): ReactNode {
    const { left, right } = useSafeAreaInsets()
    return (
        <View style={{ flex: 1, marginLeft: left, marginRight: right }}>
            {children}
        </View>
    )
}
