import type { ReactNode } from 'react'
import type { TextStyle } from 'react-native'
import { Text, type TextProps } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'
import { useLargeText } from '../theme/useLargeText'

const HEADLINE = { fontSize: 22, lineHeight: 28 }
/** Headings grow less than other text, so that a long word still fits on a line. */
const GROWN_SIZES: Partial<Record<string, TextStyle>> = {
    headlineLarge: HEADLINE,
    headlineMedium: HEADLINE,
    headlineSmall: HEADLINE,
    titleLarge: { fontSize: 18, lineHeight: 24 },
}

interface AppTextProps extends Omit<TextProps<never>, 'ref'> {
    /** `neutral` is the muted colour. With no tone, text has its full strength. */
    readonly tone?: Tone
    /** Digits of equal width, for timers and counts. */
    readonly tabular?: boolean
    readonly centred?: boolean
}

export function AppText({
    tone,
    tabular,
    centred,
    variant = 'bodyMedium',
    style,
    numberOfLines,
    ...text
}: Readonly<AppTextProps>): ReactNode {
    const palette = usePalette()
    // Text that grows needs twice the lines for the same words.
    const isGrown =
        useLargeText() &&
        text.allowFontScaling !== false &&
        text.maxFontSizeMultiplier === undefined
    return (
        <Text
            variant={variant}
            numberOfLines={numberOfLines && numberOfLines * (isGrown ? 2 : 1)}
            style={[
                { color: tone ? palette[tone].foreground : palette.text },
                tabular && { fontVariant: ['tabular-nums'] },
                centred && { textAlign: 'center' },
                style,
                isGrown && GROWN_SIZES[variant],
            ]}
            {...text}
        />
    )
}
