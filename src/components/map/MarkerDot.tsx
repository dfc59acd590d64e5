import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { sizes, type Palette } from '../../theme/tokens'
import { Icon } from '../Icon'
import { AppText } from '../AppText'
import { boxAround, MARKER_SIZES } from './placement'
import type { MapMarker } from './scene'
import type { Pixel } from './viewport'

interface MarkerDotProps {
    readonly marker: Omit<MapMarker, 'id' | 'point'>
    readonly at: Pixel
    readonly haloed?: boolean
    readonly onPress?: () => void
}

export function getMarkerColours(
    { tone, hollow }: Pick<MapMarker, 'tone' | 'hollow'>,
    palette: Palette,
): Record<'accent' | 'background' | 'foreground' | 'border', string> {
    const { foreground, background } = palette[tone]
    if (tone === 'emergency')
        return {
            accent: background,
            background,
            foreground,
            border: foreground,
        }
    if (hollow)
        return {
            accent: foreground,
            background: palette.card,
            foreground: palette.text,
            border: foreground,
        }
    return {
        accent: foreground,
        background: foreground,
        foreground: palette.card,
        border: palette.card,
    }
}

export function MarkerDot({
    marker,
    at,
    haloed,
    onPress,
}: MarkerDotProps): ReactNode {
    const { accent, background, foreground, border } = getMarkerColours(
        marker,
        usePalette(),
    )
    const size = MARKER_SIZES[marker.kind]
    const selectionHalo = haloed ? [size + 20] : []
    const halos = marker.kind === 'emergency' ? [108, 72] : selectionHalo
    const ariaLabel = marker.accessibilityLabel ?? marker.label ?? marker.text
    const frame = {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizes.target,
        ...boxAround(at, sizes.target),
    } as const
    const dot = (
        <View
            className="items-center justify-center rounded-full border-2"
            style={{
                width: size,
                height: size,
                backgroundColor: background,
                borderColor: border,
            }}
        >
            {marker.text ? (
                <AppText
                    variant="labelMedium"
                    tabular
                    allowFontScaling={false}
                    selectable={false}
                    style={{ color: foreground }}
                >
                    {marker.text}
                </AppText>
            ) : (
                marker.kind === 'pin' && (
                    <Icon name="map-marker" size={18} color={foreground} />
                )
            )}
        </View>
    )

    return (
        <>
            {halos.map((halo) => (
                <View
                    key={halo}
                    pointerEvents="none"
                    className="absolute rounded-full opacity-20"
                    style={{ ...boxAround(at, halo), backgroundColor: accent }}
                />
            ))}
            {onPress ? (
                <Pressable
                    role="button"
                    // Voice control looks for what is written on the marker.
                    aria-label={
                        marker.text && !ariaLabel?.startsWith(marker.text)
                            ? `${String(ariaLabel)} (${marker.text})`
                            : ariaLabel
                    }
                    className="active:opacity-70"
                    style={frame}
                    onPress={onPress}
                >
                    {dot}
                </Pressable>
            ) : (
                <View
                    accessible
                    role="img"
                    aria-label={ariaLabel}
                    aria-hidden={!ariaLabel}
                    pointerEvents="none"
                    style={frame}
                >
                    {dot}
                </View>
            )}
        </>
    )
}
