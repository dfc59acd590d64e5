import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import { sizes } from '../theme/tokens'
import { Touchable } from './Touchable'

interface PanelProps {
    readonly children: ReactNode
    /** The layout inside it. */
    readonly className?: string
    readonly selected?: boolean
    readonly onPress?: () => void
}

/** The outlined card that lists and forms are built from. */
export function Panel({
    children,
    className = 'gap-3 p-gutter',
    selected,
    onPress,
}: PanelProps): ReactNode {
    const { card, hairline, primary } = usePalette()
    const frame = {
        backgroundColor: card,
        borderColor: selected ? primary.foreground : hairline,
        borderWidth: 1,
        borderRadius: sizes.radius,
        overflow: 'hidden',
    } as const
    const content = <View className={className}>{children}</View>

    if (!onPress) return <View style={frame}>{content}</View>
    return (
        <Touchable borderless style={frame} onPress={onPress}>
            {content}
        </Touchable>
    )
}
