import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { Badge } from 'react-native-paper'
import { FONT_FAMILY, usePalette } from '../theme/paperThemes'

interface CountBadgeProps {
    readonly count: number | undefined
}

/** Blue, because solid red is for emergencies alone. */
export function CountBadge({ count }: CountBadgeProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    // Paper's badge keeps its height when its text grows.
    const scale = Math.min(useWindowDimensions().fontScale, 1.5)
    if (!count) return null
    return (
        <Badge
            size={18 * scale}
            allowFontScaling={false}
            style={{
                backgroundColor: primary.foreground,
                color: onPrimary,
                fontFamily: FONT_FAMILY.strong,
                fontSize: 11 * scale,
                lineHeight: 18 * scale,
                alignSelf: 'center',
            }}
        >
            {count > 99 ? '99+' : count}
        </Badge>
    )
}
