import type { ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'
import { Glyph, type GlyphName } from '../../components/Glyph'
import { Words } from '../../components/Words'
import { usePalette } from '../../theme/paperThemes'

interface RedButtonProps extends PressableProps {
    readonly label: string
    readonly icon?: GlyphName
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
    const { ink, fill } = usePalette().emergency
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
                        backgroundColor: fill,
                        opacity: pressed ? 0.8 : 1,
                    }}
                >
                    {icon && (
                        <Glyph
                            name={icon}
                            size={floating ? 26 : 20}
                            color={ink}
                        />
                    )}
                    <Words
                        variant={floating ? 'titleMedium' : 'labelLarge'}
                        tone="emergency"
                        selectable={false}
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </Words>
                </View>
            )}
        </Pressable>
    )
}
