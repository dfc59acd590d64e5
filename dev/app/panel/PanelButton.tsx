import type { ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Icon, type IconName } from '../../../src/components/Icon'
import { AppText } from '../../../src/components/AppText'
import { usePalette } from '../../../src/theme/paperThemes'

interface PanelButtonProps {
    readonly label: string
    readonly onPress: () => void
    readonly icon?: IconName
    /** Given, it makes the button one of a set of choices. */
    readonly chosen?: boolean
    /** Fills its share of the row, in the main colour. */
    readonly main?: boolean
    readonly disabled?: boolean
}

/** The panel's button, which is denser than the app's. */
export function PanelButton({
    label,
    onPress,
    icon,
    chosen,
    main,
    disabled,
}: PanelButtonProps): ReactNode {
    const palette = usePalette()
    const { foreground, background } =
        main || chosen
            ? palette.primary
            : { foreground: palette.text, background: palette.raised }
    return (
        <TouchableRipple
            role={chosen === undefined ? 'button' : 'radio'}
            aria-checked={chosen}
            borderless
            disabled={disabled}
            style={{
                backgroundColor: background,
                borderColor: chosen ? foreground : background,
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
                {icon && <Icon name={icon} size={18} color={foreground} />}
                <AppText
                    variant={main ? 'labelLarge' : 'labelMedium'}
                    numberOfLines={1}
                    style={{ color: foreground }}
                >
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    )
}
