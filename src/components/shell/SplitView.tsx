import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { sizes } from '../../theme/tokens'
import { useWide } from '../../theme/useWide'

interface SplitViewProps {
    /** The list's `Page`. */
    readonly children: ReactNode
    /** Shown only on a wide screen. On a phone, a row opens a page of its own. With none, the list has the screen. */
    readonly detail: ReactNode
    readonly listWidth?: number
}

export function SplitView({
    children,
    detail,
    listWidth = sizes.pane,
}: SplitViewProps): ReactNode {
    const { hairline, page } = usePalette()
    const isWide = useWide() && detail !== undefined
    return (
        <View className="flex-1 flex-row" style={{ backgroundColor: page }}>
            <View style={isWide ? { width: listWidth } : { flex: 1 }}>
                {children}
            </View>
            {isWide && (
                <View
                    className="flex-1 border-l"
                    style={{ borderColor: hairline }}
                >
                    {detail}
                </View>
            )}
        </View>
    )
}
