import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import type { ReactNode } from 'react'
import { usePalette } from '../theme/paperThemes'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
    readonly name: IconName
    readonly size?: number
    readonly color?: string
    /** Only for an icon that says what no text beside it does. */
    readonly label?: string
}

export function Icon({ name, size = 20, color, label }: IconProps): ReactNode {
    const { muted } = usePalette()
    const ariaProps = label
        ? ({ role: 'img', 'aria-label': label } as const)
        : { 'aria-hidden': true }
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color ?? muted}
            style={{ width: size, height: size, lineHeight: size }}
            {...ariaProps}
        />
    )
}
