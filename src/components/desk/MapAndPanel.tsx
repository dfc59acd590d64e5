import type { ReactNode } from 'react'
import { View } from 'react-native'
import { PageScroll } from '../shell/PageScroll'
import { usePalette } from '../../theme/paperThemes'

/** Where a panel's map goes: to its left, in among its content, or nowhere because the desk has its own. */
export type MapPlace = 'beside' | 'within' | 'elsewhere'

interface MapAndPanelProps {
    readonly label: string
    readonly mapPlace: MapPlace
    readonly map: ReactNode
    /** Comes before a map that is within the panel. */
    readonly head: ReactNode
    readonly children: ReactNode
    readonly footer?: ReactNode
    /** Takes the place of all the panel's content, and leaves a map beside it in sight. */
    readonly cover?: ReactNode
}

export function MapAndPanel({
    label,
    mapPlace,
    map,
    head,
    children,
    footer,
    cover,
}: MapAndPanelProps): ReactNode {
    const { card, page, hairline } = usePalette()
    const isWithin = mapPlace === 'within'
    return (
        <View className="flex-1 flex-row">
            {mapPlace === 'beside' && map}
            <View
                role="region"
                aria-label={label}
                className={mapPlace === 'beside' ? 'w-pane border-l' : 'flex-1'}
                style={{
                    backgroundColor: isWithin ? page : card,
                    borderColor: hairline,
                }}
            >
                {cover ?? (
                    <>
                        <PageScroll className="py-3">
                            {head}
                            {isWithin && map ? (
                                <View
                                    className="h-56 overflow-hidden rounded-card border"
                                    style={{ borderColor: hairline }}
                                >
                                    {map}
                                </View>
                            ) : null}
                            {children}
                        </PageScroll>
                        {footer ? (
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
