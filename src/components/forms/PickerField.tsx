import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { Icon, type IconName } from '../Icon'
import { AppText } from '../AppText'
import { FieldHelperText } from './FieldHelperText'

interface PickerFieldProps {
    readonly label: string
    readonly text: string
    readonly icon: IconName
    readonly error?: string
    readonly hint?: string
    readonly onPress: () => void
}

/** Looks like an outlined field, and opens a picker in place of the keyboard. */
export function PickerField({
    label,
    text,
    icon,
    error,
    hint,
    onPress,
}: PickerFieldProps): ReactNode {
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
                    borderWidth: error ? 2 : 1,
                    borderColor: error ? bad.foreground : colors.outline,
                    backgroundColor: card,
                }}
                onPress={onPress}
            >
                <View className="min-h-target flex-row items-center gap-2 px-gutter py-3">
                    <AppText
                        variant="bodyLarge"
                        tone={text ? undefined : 'neutral'}
                        style={{ flex: 1 }}
                    >
                        {text || label}
                    </AppText>
                    <Icon name={icon} />
                </View>
            </TouchableRipple>
            {text ? (
                <View
                    aria-hidden
                    pointerEvents="none"
                    className="absolute -top-0.5 left-3 px-1"
                    style={{ backgroundColor: card }}
                >
                    <AppText
                        variant="bodySmall"
                        tone={error ? 'bad' : 'neutral'}
                    >
                        {label}
                    </AppText>
                </View>
            ) : null}
            <FieldHelperText error={error} hint={hint} />
        </View>
    )
}
