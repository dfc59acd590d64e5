import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import type { Tone } from '../../theme/tokens'
import { Glyph, type GlyphName } from '../Glyph'
import { Words } from '../Words'

export interface Choice<Value> {
    readonly value: Value
    readonly label: string
    readonly icon?: GlyphName
    /** Its colour when chosen. */
    readonly tone?: Tone
}

interface ChoiceChipsProps<Value> {
    readonly label: string
    readonly choices: readonly Choice<Value>[]
    readonly chosen: readonly (Value | undefined)[]
    /** Check boxes, where they are otherwise radio buttons. */
    readonly several?: boolean
    readonly onPick: (value: Value) => void
}

/** A few choices, all in sight and large enough for a gloved thumb. */
export function ChoiceChips<Value extends string | number>({
    label,
    choices,
    chosen,
    several,
    onPick,
}: ChoiceChipsProps<Value>): ReactNode {
    const palette = usePalette()
    return (
        <View
            role={several ? 'group' : 'radiogroup'}
            aria-label={label}
            className="flex-row flex-wrap gap-2"
        >
            {choices.map(({ value, icon, tone = 'primary', ...choice }) => {
                const isChosen = chosen.includes(value)
                const { ink, fill } = isChosen
                    ? palette[tone]
                    : { ink: palette.muted, fill: palette.card }
                return (
                    <TouchableRipple
                        key={value}
                        role={several ? 'checkbox' : 'radio'}
                        aria-checked={isChosen}
                        borderless
                        style={{
                            backgroundColor: fill,
                            borderColor: isChosen ? ink : palette.hairline,
                            borderWidth: 1,
                            borderRadius: 12,
                            maxWidth: '100%',
                        }}
                        onPress={() => {
                            onPick(value)
                        }}
                    >
                        <View className="min-h-target min-w-target flex-row items-center justify-center gap-2 px-3">
                            {icon && (
                                <Glyph name={icon} size={18} color={ink} />
                            )}
                            <Words
                                variant="labelLarge"
                                style={{ color: ink, flexShrink: 1 }}
                            >
                                {choice.label}
                            </Words>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}
