import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import type { ReactNode } from 'react'
import { usePalette } from '../theme/paperThemes'

export type GlyphName = MaterialDesignIconsIconName

interface GlyphProps {
    readonly name: GlyphName
    readonly size?: number
    readonly color?: string
    /** Only for an icon that says what no text beside it does. */
    readonly label?: string
}

export function Glyph({
    name,
    size = 20,
    color,
    label,
}: GlyphProps): ReactNode {
    const { muted } = usePalette()
    const meaning = label
        ? ({ role: 'img', 'aria-label': label } as const)
        : { 'aria-hidden': true }
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color ?? muted}
            style={{ width: size, height: size, lineHeight: size }}
            {...meaning}
        />
    )
}
