import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import type { Tone } from '../theme/tokens'
import { Icon, type IconName } from './Icon'
import { AppText } from './AppText'

interface IconDiscProps {
    readonly tone: Tone
    readonly icon?: IconName
    /** A number or initials, in place of an icon. */
    readonly text?: string
    readonly size?: number
    /** Swaps the two colours, to mark the current one of several. */
    readonly solid?: boolean
}

export function getInitials(name: string): string {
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
    const { foreground, background } = solid
        ? { foreground: palette.card, background: palette[tone].foreground }
        : palette[tone]
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-full"
            style={{ width: size, height: size, backgroundColor: background }}
        >
            {icon ? (
                <Icon
                    name={icon}
                    size={Math.round(size * 0.55)}
                    color={foreground}
                />
            ) : (
                <AppText
                    variant={size > 44 ? 'titleMedium' : 'labelLarge'}
                    tabular
                    allowFontScaling={false}
                    style={{ color: foreground }}
                >
                    {text}
                </AppText>
            )}
        </View>
    )
}
