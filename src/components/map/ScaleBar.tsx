import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { AppText } from '../AppText'
import { metresPerPixel, type Viewport } from './viewport'

const MAX_SCALE_BAR_PX = 96

interface ScaleBarProps {
    readonly view: Viewport
    /** Google's logo has the corner then, and must stay in sight. */
    readonly overTiles: boolean
}

/** A round distance, and its length on the map. */
export function getScaleBar(view: Viewport): { metres: number; width: number } {
    const max = MAX_SCALE_BAR_PX * metresPerPixel(view)
    const power = 10 ** Math.floor(Math.log10(max))
    const metres = power * ([5, 2].find((step) => step * power <= max) ?? 1)
    return { metres, width: metres / metresPerPixel(view) }
}

export function ScaleBar({ view, overTiles }: ScaleBarProps): ReactNode {
    const { mapBackground, muted } = usePalette()
    const formats = useFormats()
    const { metres, width } = getScaleBar(view)
    return (
        <View
            aria-hidden
            pointerEvents="none"
            className={`absolute left-3 flex-row items-center gap-2 rounded px-1 ${overTiles ? 'bottom-10' : 'bottom-2'}`}
            style={{ backgroundColor: mapBackground }}
        >
            <View
                className="h-1.5 border-x border-b"
                style={{ width, borderColor: muted }}
            />
            <AppText
                allowFontScaling={false}
                variant="bodySmall"
                tone="neutral"
                selectable={false}
            >
                {formats.distance(metres)}
            </AppText>
        </View>
    )
}
