import type { ReactNode } from 'react'
import { IconButton } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import { sizes, type Tone } from '../theme/tokens'
import type { IconName } from './Icon'
import { PressGuard } from './PressGuard'

interface IconActionProps {
    readonly icon: IconName
    readonly label: string
    readonly onPress: () => void
    readonly tone?: Tone
    readonly size?: number
    readonly disabled?: boolean
}

const touchTargetStyle = {
    margin: 0,
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
}

export function IconAction({
    label,
    tone,
    size = 24,
    ...button
}: IconActionProps): ReactNode {
    const palette = usePalette()
    return (
        <PressGuard resetKey={label}>
            <IconButton
                accessibilityLabel={label}
                size={size}
                iconColor={tone ? palette[tone].foreground : palette.text}
                style={touchTargetStyle}
                {...button}
            />
        </PressGuard>
    )
}
