import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { useShort } from '../../theme/useShort'

interface MapFrameProps {
    readonly children: ReactNode
}

/** Holds a map that scrolls with its page, and leaves room beside it to scroll by. */
export function MapFrame({ children }: MapFrameProps): ReactNode {
    return (
        <View
            className={`overflow-hidden rounded-card border ${useShort() ? 'h-44' : 'h-56'}`}
            style={{ borderColor: usePalette().hairline }}
        >
            {children}
        </View>
    )
}
