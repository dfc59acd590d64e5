import type { ReactNode } from 'react'
import { Badge } from 'react-native-paper'
import { FONT_FAMILY, usePalette } from '../theme/paperThemes'

interface CountBadgeProps {
    readonly count: number | undefined
}

/** Blue, because solid red is for emergencies alone. */
export function CountBadge({ count }: CountBadgeProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    if (!count) return null
    return (
        <Badge
            size={18}
            style={{
                backgroundColor: primary.foreground,
                color: onPrimary,
                fontFamily: FONT_FAMILY.strong,
                fontSize: 11,
                alignSelf: 'center',
            }}
        >
            {count > 99 ? '99+' : count}
        </Badge>
    )
}
