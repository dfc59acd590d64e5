import {
    MD3DarkTheme,
    MD3LightTheme,
    type MD3Theme,
    useTheme,
} from 'react-native-paper'
import { darkPalette, lightPalette, type Palette } from './tokens'

export const FONT_FAMILY = {
    regular: 'Inter_400Regular',
    strong: 'Inter_600SemiBold',
} as const

export interface WardlineTheme extends MD3Theme {
    readonly palette: Palette
}

const fonts = Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
        variant,
        {
            ...font,
            fontFamily: /^(body|default)/.test(variant)
                ? FONT_FAMILY.regular
                : FONT_FAMILY.strong,
            fontWeight: 'normal',
            letterSpacing: 0,
        },
    ]),
) as MD3Theme['fonts']

function createTheme(
    base: MD3Theme,
    palette: Palette,
    opposite: Palette,
): WardlineTheme {
    const {
        page,
        card,
        raised,
        text,
        muted,
        hairline,
        primary,
        onPrimary,
        bad,
    } = palette
    return {
        ...base,
        palette,
        fonts,
        colors: {
            ...base.colors,
            primary: primary.foreground,
            onPrimary,
            primaryContainer: primary.background,
            onPrimaryContainer: primary.foreground,
            secondary: primary.foreground,
            onSecondary: onPrimary,
            secondaryContainer: primary.background,
            onSecondaryContainer: primary.foreground,
            error: bad.foreground,
            onError: page,
            errorContainer: bad.background,
            onErrorContainer: bad.foreground,
            background: page,
            onBackground: text,
            surface: card,
            onSurface: text,
            surfaceVariant: raised,
            onSurfaceVariant: muted,
            outline: muted,
            outlineVariant: hairline,
            inverseSurface: opposite.raised,
            inverseOnSurface: opposite.text,
            inversePrimary: opposite.primary.foreground,
            backdrop: 'rgba(6, 9, 18, 0.6)',
            elevation: {
                level0: 'transparent',
                level1: card,
                level2: raised,
                level3: card,
                level4: raised,
                level5: raised,
            },
        },
    }
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette)
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette)

export function usePalette(): Palette {
    return useTheme<WardlineTheme>().palette
}
