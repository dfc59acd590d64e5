import type { ReactNode } from 'react'
import { IconButton } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import { measures, type Tone } from '../theme/tokens'
import type { GlyphName } from './Glyph'
import { PressGuard } from './PressGuard'

interface IconActionProps {
    readonly icon: GlyphName
    readonly label: string
    readonly onPress: () => void
    readonly tone?: Tone
    readonly size?: number
    readonly disabled?: boolean
}

const thumbSized = {
    margin: 0,
    width: measures.target,
    height: measures.target,
    borderRadius: measures.target / 2,
}

export function IconAction({
    label,
    tone,
    size = 24,
    ...button
}: IconActionProps): ReactNode {
    const palette = usePalette()
    return (
        <PressGuard subject={label}>
            <IconButton
                accessibilityLabel={label}
                size={size}
                iconColor={tone ? palette[tone].ink : palette.text}
                style={thumbSized}
                {...button}
            />
        </PressGuard>
    )
}
