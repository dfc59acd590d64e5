import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Glyph, type GlyphName } from '../../../src/components/Glyph'
import { Words } from '../../../src/components/Words'
import { usePalette } from '../../../src/theme/paperThemes'

interface KeyProps {
    readonly label: string
    readonly onPress: () => void
    readonly icon?: GlyphName
    /** Given, it makes the key one of a set of choices. */
    readonly chosen?: boolean
    /** Fills its share of the row, in the main colour. */
    readonly main?: boolean
    readonly disabled?: boolean
}

/** The panel's button, which is denser than the app's. */
export function Key({
    label,
    onPress,
    icon,
    chosen,
    main,
    disabled,
}: KeyProps): ReactNode {
    const palette = usePalette()
    const { ink, fill } =
        main || chosen
            ? palette.primary
            : { ink: palette.text, fill: palette.raised }
    return (
        <TouchableRipple
            role={chosen === undefined ? 'button' : 'radio'}
            aria-checked={chosen}
            borderless
            disabled={disabled}
            style={{
                backgroundColor: fill,
                borderColor: chosen ? ink : fill,
                borderWidth: 1,
                borderRadius: 10,
                flexGrow: main ? 1 : 0,
                flexShrink: 1,
                opacity: disabled ? 0.45 : 1,
            }}
            onPress={onPress}
        >
            <View
                className="flex-row items-center justify-center gap-1.5 px-2.5"
                style={{ minHeight: main ? 42 : 34 }}
            >
                {icon && <Glyph name={icon} size={18} color={ink} />}
                <Words
                    variant={main ? 'labelLarge' : 'labelMedium'}
                    numberOfLines={1}
                    style={{ color: ink }}
                >
                    {label}
                </Words>
            </View>
        </TouchableRipple>
    )
}
