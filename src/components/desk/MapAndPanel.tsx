import type { ReactNode } from 'react'
import { View } from 'react-native'
import { PageScroll } from '../shell/PageScroll'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { useShort } from '../../theme/useShort'
import { MapFrame } from '../map/MapFrame'

/** Where a panel's map goes: to its left, inside its content, or nowhere because the desk has its own. */
export type MapPlacement = 'beside' | 'within' | 'elsewhere'

interface MapAndPanelProps {
    readonly label: string
    readonly mapPlacement: MapPlacement
    readonly map: ReactNode
    /** Comes before a map that is within the panel. */
    readonly header: ReactNode
    readonly children: ReactNode
    /** Stays at the bottom. With large text it follows the header. */
    readonly footer?: ReactNode
    /** Replaces the panel's content. A map beside the panel stays visible. */
    readonly overlay?: ReactNode
}

export function MapAndPanel({
    label,
    mapPlacement,
    map,
    header,
    children,
    footer,
    overlay,
}: MapAndPanelProps): ReactNode {
    const { card, page, hairline } = usePalette()
    const isWithin = mapPlacement === 'within'
    const isShort = useShort()
    const isLargeText = useLargeText()
    const framedMap = isWithin && map ? <MapFrame>{map}</MapFrame> : null
    return (
        <View className="flex-1 flex-row">
            {mapPlacement === 'beside' && map}
            <View
                role="region"
                aria-label={label}
                className={
                    mapPlacement === 'beside' ? 'w-pane border-l' : 'flex-1'
                }
                style={{
                    backgroundColor: isWithin ? page : card,
                    borderColor: hairline,
                }}
            >
                {overlay ?? (
                    <>
                        <PageScroll className="py-3">
                            {header}
                            {isLargeText && footer ? (
                                <View className="gap-2">{footer}</View>
                            ) : null}
                            {!isShort && framedMap}
                            {children}
                            {isShort && framedMap}
                        </PageScroll>
                        {footer && !isLargeText ? (
                            <View
                                className={`gap-2 border-t px-gutter py-3 ${isWithin ? 'flex-row flex-wrap items-center' : ''}`}
                                style={{ borderColor: hairline }}
                            >
                                {footer}
                            </View>
                        ) : null}
                    </>
                )}
            </View>
        </View>
    )
}
