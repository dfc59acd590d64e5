import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import {
    ActivityIndicator,
    TouchableRipple,
    useTheme,
} from 'react-native-paper'
import type { WardlineTheme } from '../theme/paperThemes'
import { sizes, type ToneColours } from '../theme/tokens'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

const RADIUS = 28
/** 12%, as the last two digits of a hex colour. */
const RIPPLE_ALPHA = '1F'
const LARGE_LABEL = { fontSize: 20, lineHeight: 28 }
// A screen this narrow is a phone's browser that is zoomed in, where the label needs the room.
const PADDINGS = {
    text: { plain: 'px-3', withIcon: 'pl-3 pr-4' },
    boxed: {
        plain: 'px-2 min-[300px]:px-6',
        withIcon: 'pl-2 pr-2 min-[300px]:pl-4 min-[300px]:pr-6',
    },
}

type ButtonMode = 'text' | 'outlined' | 'contained' | 'contained-tonal'

interface BaseButtonProps {
    readonly label: string
    readonly onPress: () => void
    readonly mode?: ButtonMode
    /** In place of the mode's own. */
    readonly colours?: Partial<ToneColours>
    readonly icon?: IconName
    /** Shows a spinner, and ignores presses. */
    readonly busy?: boolean
    readonly disabled?: boolean
    readonly compact?: boolean
    readonly largeLabel?: boolean
    readonly minHeight?: number
    readonly accessibilityLabel?: string
    readonly style?: ViewStyle
}

function getColours(
    { colors, palette: { primary, onPrimary } }: WardlineTheme,
    mode: ButtonMode,
    { colours, disabled }: Pick<BaseButtonProps, 'colours' | 'disabled'>,
): ToneColours {
    const unfilled = {
        foreground: primary.foreground,
        background: 'transparent',
    }
    const own = {
        text: unfilled,
        outlined: unfilled,
        contained: { foreground: onPrimary, background: primary.foreground },
        'contained-tonal': primary,
    }[mode]
    if (!disabled) return { ...own, ...colours }
    return {
        foreground: colors.onSurfaceDisabled,
        background: own === unfilled ? own.background : colors.surfaceDisabled,
    }
}

/** A Material button whose label wraps. Paper's own keeps to one line, and cuts large text short. It has no `PressGuard`. */
export function BaseButton({
    label,
    onPress,
    mode = 'text',
    colours,
    icon,
    busy = false,
    disabled,
    compact,
    largeLabel,
    minHeight = sizes.target,
    accessibilityLabel,
    style,
}: BaseButtonProps): ReactNode {
    const theme = useTheme<WardlineTheme>()
    const { foreground, background } = getColours(theme, mode, {
        colours,
        disabled,
    })
    const paddings = PADDINGS[mode === 'text' ? 'text' : 'boxed']
    const padding = busy || icon ? paddings.withIcon : paddings.plain
    return (
        <View
            style={{
                minWidth: compact ? sizes.target : 64,
                maxWidth: '100%',
                borderRadius: RADIUS,
                borderWidth: mode === 'outlined' ? 1 : 0,
                borderColor: theme.palette.hairline,
                backgroundColor: background,
                ...style,
            }}
        >
            <TouchableRipple
                role="button"
                aria-label={accessibilityLabel}
                borderless
                disabled={disabled}
                rippleColor={disabled ? undefined : foreground + RIPPLE_ALPHA}
                style={{ borderRadius: RADIUS }}
                onPress={() => {
                    if (!busy) onPress()
                }}
            >
                <View
                    className={`flex-row items-center justify-center gap-2 py-1 ${compact ? 'px-2' : padding}`}
                    style={{ minHeight }}
                >
                    {busy ? (
                        <ActivityIndicator size={18} color={foreground} />
                    ) : (
                        icon && (
                            <Icon name={icon} size={18} color={foreground} />
                        )
                    )}
                    <AppText
                        variant="labelLarge"
                        centred
                        selectable={false}
                        style={[
                            { flexShrink: 1, minWidth: 0, color: foreground },
                            largeLabel && LARGE_LABEL,
                        ]}
                    >
                        {label}
                    </AppText>
                </View>
            </TouchableRipple>
        </View>
    )
}
