import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { usePalette } from '../../theme/paperThemes'
import { measures, type Palette } from '../../theme/tokens'
import { Glyph } from '../Glyph'
import { Words } from '../Words'
import { boxAround, MARKER_SIZES } from './placement'
import type { MapMarker } from './scene'
import type { Pixel } from './viewport'

interface MarkerDotProps {
    readonly marker: Omit<MapMarker, 'id' | 'point'>
    readonly at: Pixel
    readonly haloed?: boolean
    readonly onPress?: () => void
}

export function coloursOf(
    { tone, hollow }: Pick<MapMarker, 'tone' | 'hollow'>,
    palette: Palette,
): Record<'accent' | 'fill' | 'ink' | 'rim', string> {
    const { ink, fill } = palette[tone]
    if (tone === 'emergency') return { accent: fill, fill, ink, rim: ink }
    if (hollow)
        return { accent: ink, fill: palette.card, ink: palette.text, rim: ink }
    return { accent: ink, fill: ink, ink: palette.card, rim: palette.card }
}

export function MarkerDot({
    marker,
    at,
    haloed,
    onPress,
}: MarkerDotProps): ReactNode {
    const { accent, fill, ink, rim } = coloursOf(marker, usePalette())
    const size = MARKER_SIZES[marker.kind]
    const selectionHalo = haloed ? [size + 20] : []
    const halos = marker.kind === 'emergency' ? [108, 72] : selectionHalo
    const spoken = marker.spokenLabel ?? marker.label ?? marker.text
    const frame = {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: measures.target,
        ...boxAround(at, measures.target),
    } as const
    const dot = (
        <View
            className="items-center justify-center rounded-full border-2"
            style={{
                width: size,
                height: size,
                backgroundColor: fill,
                borderColor: rim,
            }}
        >
            {marker.text ? (
                <Words
                    variant="labelMedium"
                    figures
                    allowFontScaling={false}
                    selectable={false}
                    style={{ color: ink }}
                >
                    {marker.text}
                </Words>
            ) : (
                marker.kind === 'pin' && (
                    <Glyph name="map-marker" size={18} color={ink} />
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
                        marker.text && !spoken?.startsWith(marker.text)
                            ? `${String(spoken)} (${marker.text})`
                            : spoken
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
                    aria-label={spoken}
                    aria-hidden={!spoken}
                    pointerEvents="none"
                    style={frame}
                >
                    {dot}
                </View>
            )}
        </>
    )
}
