import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import type { Tone } from '../../theme/tokens'
import { Icon, type IconName } from '../Icon'
import { AppText } from '../AppText'

export interface Choice<Value> {
    readonly value: Value
    readonly label: string
    readonly icon?: IconName
    /** Its colour when chosen. */
    readonly tone?: Tone
}

interface ChoiceChipsProps<Value> {
    readonly label: string
    readonly choices: readonly Choice<Value>[]
    readonly chosen: readonly (Value | undefined)[]
    /** Check boxes, where they are otherwise radio buttons. */
    readonly multiple?: boolean
    readonly onPick: (value: Value) => void
}

/** A few choices, all in sight and large enough for a gloved thumb. */
export function ChoiceChips<Value extends string | number>({
    label,
    choices,
    chosen,
    multiple,
    onPick,
}: ChoiceChipsProps<Value>): ReactNode {
    const palette = usePalette()
    return (
        <View
            role={multiple ? 'group' : 'radiogroup'}
            aria-label={label}
            className="flex-row flex-wrap gap-2"
        >
            {choices.map(({ value, icon, tone = 'primary', ...choice }) => {
                const isChosen = chosen.includes(value)
                const { foreground, background } = isChosen
                    ? palette[tone]
                    : { foreground: palette.muted, background: palette.card }
                return (
                    <TouchableRipple
                        key={value}
                        role={multiple ? 'checkbox' : 'radio'}
                        aria-checked={isChosen}
                        borderless
                        style={{
                            backgroundColor: background,
                            borderColor: isChosen
                                ? foreground
                                : palette.hairline,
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
                                <Icon
                                    name={icon}
                                    size={18}
                                    color={foreground}
                                />
                            )}
                            <AppText
                                variant="labelLarge"
                                style={{ color: foreground, flexShrink: 1 }}
                            >
                                {choice.label}
                            </AppText>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}
