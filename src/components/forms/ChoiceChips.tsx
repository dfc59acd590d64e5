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
    /** One bar in equal parts, for a switch between modes. */
    readonly joined?: boolean
    readonly onPick: (value: Value) => void
}

const JOINED_CHIP = { flex: 1, borderWidth: 0, borderRadius: 24 }

/** A few choices, all in sight and large enough for a gloved thumb. */
export function ChoiceChips<Value extends string | number>({
    label,
    choices,
    chosen,
    multiple,
    joined,
    onPick,
}: ChoiceChipsProps<Value>): ReactNode {
    const palette = usePalette()
    return (
        <View
            role={multiple ? 'group' : 'radiogroup'}
            aria-label={label}
            className={
                joined
                    ? 'flex-row rounded-3xl border'
                    : 'flex-row flex-wrap gap-2'
            }
            style={
                joined && {
                    borderColor: palette.hairline,
                    backgroundColor: palette.card,
                }
            }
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
                            ...(joined && JOINED_CHIP),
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
                                numberOfLines={joined ? 2 : undefined}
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
