import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'

interface WordsProps extends Omit<TextProps<never>, 'ref'> {
    /** `neutral` is the muted colour. With no tone, text has its full strength. */
    readonly tone?: Tone
    /** Digits of equal width, for timers and counts. */
    readonly figures?: boolean
    readonly centred?: boolean
}

export function Words({
    tone,
    figures,
    centred,
    variant = 'bodyMedium',
    style,
    ...text
}: Readonly<WordsProps>): ReactNode {
    const palette = usePalette()
    return (
        <Text
            variant={variant}
            style={[
                { color: tone ? palette[tone].ink : palette.text },
                figures && { fontVariant: ['tabular-nums'] },
                centred && { textAlign: 'center' },
                style,
            ]}
            {...text}
        />
    )
}
