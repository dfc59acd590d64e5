import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'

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
    ...text
}: Readonly<AppTextProps>): ReactNode {
    const palette = usePalette()
    return (
        <Text
            variant={variant}
            style={[
                { color: tone ? palette[tone].foreground : palette.text },
                tabular && { fontVariant: ['tabular-nums'] },
                centred && { textAlign: 'center' },
                style,
            ]}
            {...text}
        />
    )
}
