import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'
import { Glyph, type GlyphName } from './Glyph'
import { Words } from './Words'

interface IconDiscProps {
    readonly tone: Tone
    readonly icon?: GlyphName
    /** A number or initials, in place of an icon. */
    readonly text?: string
    readonly size?: number
    /** Swaps the two colours, to mark the current one of several. */
    readonly solid?: boolean
}

export function initialsOf(name: string): string {
    const letters = name.split(' ').map(([first = '']) => first.toUpperCase())
    return letters
        .filter((_, index) => index === 0 || index === letters.length - 1)
        .join('')
}

export function IconDisc({
    tone,
    icon,
    text,
    size = 36,
    solid,
}: IconDiscProps): ReactNode {
    const palette = usePalette()
    const { ink, fill } = solid
        ? { ink: palette.card, fill: palette[tone].ink }
        : palette[tone]
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-full"
            style={{ width: size, height: size, backgroundColor: fill }}
        >
            {icon ? (
                <Glyph name={icon} size={Math.round(size * 0.55)} color={ink} />
            ) : (
                <Words
                    variant={size > 44 ? 'titleMedium' : 'labelLarge'}
                    figures
                    allowFontScaling={false}
                    style={{ color: ink }}
                >
                    {text}
                </Words>
            )}
        </View>
    )
}
