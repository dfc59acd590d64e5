import type { ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'
import { Icon, type IconName } from '../../components/Icon'
import { AppText } from '../../components/AppText'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'

interface RedButtonProps extends PressableProps {
    readonly label: string
    readonly icon?: IconName
    readonly floating?: boolean
}

const SHAPES = {
    floating: {
        minHeight: 64,
        paddingHorizontal: 24,
        borderRadius: 20,
        boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
    },
    inHeader: { minHeight: 48, paddingHorizontal: 16, borderRadius: 24 },
}

export function RedButton({
    label,
    icon,
    floating,
    ...pressable
}: Readonly<RedButtonProps>): ReactNode {
    const { foreground, background } = usePalette().emergency
    const isLargeText = useLargeText()
    const shape = floating ? SHAPES.floating : SHAPES.inHeader
    return (
        <Pressable
            role="button"
            aria-label={label}
            style={{ borderRadius: shape.borderRadius }}
            {...pressable}
        >
            {({ pressed }) => (
                <View
                    className="flex-row items-center gap-2"
                    style={{
                        ...shape,
                        backgroundColor: background,
                        opacity: pressed ? 0.8 : 1,
                    }}
                >
                    {icon && !isLargeText && (
                        <Icon
                            name={icon}
                            size={floating ? 26 : 20}
                            color={foreground}
                        />
                    )}
                    <AppText
                        variant={floating ? 'titleMedium' : 'labelLarge'}
                        tone="emergency"
                        selectable={false}
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </AppText>
                </View>
            )}
        </Pressable>
    )
}
