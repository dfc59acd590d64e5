import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { Glyph, type GlyphName } from '../Glyph'
import { Words } from '../Words'
import { FieldNote } from './FieldNote'

interface PickedFieldProps {
    readonly label: string
    readonly text: string
    readonly icon: GlyphName
    readonly fault?: string
    readonly hint?: string
    readonly onPress: () => void
}

/** Looks like an outlined field, and opens a picker in place of the keyboard. */
export function PickedField({
    label,
    text,
    icon,
    fault,
    hint,
    onPress,
}: PickedFieldProps): ReactNode {
    const { card, bad } = usePalette()
    const { colors } = useTheme()
    return (
        <View className="pt-1.5">
            <TouchableRipple
                role="button"
                aria-label={text ? `${label}: ${text}` : label}
                borderless
                style={{
                    borderRadius: 12,
                    borderWidth: fault ? 2 : 1,
                    borderColor: fault ? bad.ink : colors.outline,
                    backgroundColor: card,
                }}
                onPress={onPress}
            >
                <View className="min-h-target flex-row items-center gap-2 px-gutter py-3">
                    <Words
                        variant="bodyLarge"
                        tone={text ? undefined : 'neutral'}
                        style={{ flex: 1 }}
                    >
                        {text || label}
                    </Words>
                    <Glyph name={icon} />
                </View>
            </TouchableRipple>
            {text ? (
                <View
                    aria-hidden
                    pointerEvents="none"
                    className="absolute -top-0.5 left-3 px-1"
                    style={{ backgroundColor: card }}
                >
                    <Words variant="bodySmall" tone={fault ? 'bad' : 'neutral'}>
                        {label}
                    </Words>
                </View>
            ) : null}
            <FieldNote fault={fault} hint={hint} />
        </View>
    )
}
