import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../AppText'
import { type MarkerCluster, groupForView } from './clusters'
import { MarkerDot } from './MarkerDot'
import {
    boxAround,
    getLabelAlign,
    isPlace,
    MARKER_SIZES,
    type PlacedMarker,
    placeMarkers,
} from './placement'
import type { MapMarker, MapScene } from './scene'
import { isInside, toPixel, type Viewport } from './viewport'

interface MarkerLayerProps {
    readonly scene: MapScene
    readonly view: Viewport
    readonly selectedId?: string | null
    readonly onPressMarker?: (marker: MapMarker) => void
    readonly onPressCluster: (cluster: MarkerCluster) => void
}

export function MarkerLayer({
    scene,
    view,
    selectedId,
    onPressMarker,
    onPressCluster,
}: MarkerLayerProps): ReactNode {
    const { t } = useTranslation()
    const { singles, clusters } = groupForView(scene.markers, view, selectedId)
    const visibleClusters = clusters
        .map((cluster) => ({ cluster, at: toPixel(view, cluster.point) }))
        .filter(({ at }) => isInside(view, at, -MARKER_SIZES.patroller))
    const placed = placeMarkers(
        { ...scene, markers: singles },
        view,
        visibleClusters.map(({ at }) => boxAround(at, MARKER_SIZES.patroller)),
    )

    function renderDot({ marker, at }: PlacedMarker): ReactNode {
        return (
            <MarkerDot
                key={marker.id}
                marker={marker}
                at={at}
                haloed={marker.id === selectedId || marker.kind === 'self'}
                onPress={
                    onPressMarker && marker.kind !== 'self'
                        ? () => {
                              onPressMarker(marker)
                          }
                        : undefined
                }
            />
        )
    }

    return (
        <>
            {placed.map(
                ({ marker, at, labelBox }) =>
                    labelBox && (
                        <View
                            key={marker.id}
                            aria-hidden
                            pointerEvents="none"
                            className="absolute"
                            style={labelBox}
                        >
                            <AppText
                                variant="bodySmall"
                                tone={
                                    marker.kind === 'checkpoint'
                                        ? 'neutral'
                                        : undefined
                                }
                                numberOfLines={1}
                                allowFontScaling={false}
                                selectable={false}
                                style={{
                                    textAlign: getLabelAlign(labelBox, at),
                                }}
                            >
                                {marker.label}
                            </AppText>
                        </View>
                    ),
            )}
            {placed.filter(({ marker }) => isPlace(marker)).map(renderDot)}
            {visibleClusters.map(({ cluster, at }) => {
                const count = cluster.members.length
                const text =
                    count < 1000
                        ? String(count)
                        : `${Math.floor(count / 1000)}k`
                return (
                    <MarkerDot
                        key={cluster.id}
                        at={at}
                        haloed
                        marker={{
                            kind: 'patroller',
                            tone: 'primary',
                            text,
                            accessibilityLabel: t('map.cluster', { count }),
                        }}
                        onPress={() => {
                            onPressCluster(cluster)
                        }}
                    />
                )
            })}
            {placed.filter(({ marker }) => !isPlace(marker)).map(renderDot)}
        </>
    )
}
