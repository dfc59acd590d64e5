import type { Point } from '@wardline/domain/geo/position'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, View } from 'react-native'
import { AppText } from '../AppText'
import { type MarkerCluster, nextMember } from './clusters'
import { GoogleBaseMap } from './GoogleBaseMap'
import type { TileState } from './googleTiles'
import { MapControls } from './MapControls'
import { MapGestures } from './MapGestures'
import { MarkerLayer } from './MarkerLayer'
import { GridBaseMap } from './GridBaseMap'
import { ScaleBar } from './ScaleBar'
import type { MapMarker, MapScene } from './scene'
import { ShapeLayer } from './ShapeLayer'
import { useMapCamera } from './useMapCamera'
import {
    fitCamera,
    type Pixel,
    getScenePoints,
    toPoint,
    ZOOM,
    zoomCamera,
} from './viewport'

const INITIAL_SIZE = { width: 360, height: 240 }

interface SiteMapProps {
    readonly scene: MapScene
    /** When this changes, the map frames its content again, wherever the user had moved it. */
    readonly fitKey: string
    /** What to frame, where that is not the whole scene. */
    readonly focus?: readonly Point[]
    readonly caption?: string
    readonly selectedId?: string | null
    /** Shows the zoom buttons from the start. Otherwise only the fit button appears, once the map was moved. */
    readonly controls?: boolean
    readonly onPressMarker?: (marker: MapMarker) => void
    readonly onPressMap?: (point: Point) => void
}

/** Markers, routes and circles, over Google's tiles where they load and over the plan view where not. It fills its parent. */
export function SiteMap({
    scene,
    fitKey,
    focus,
    caption,
    selectedId,
    controls,
    onPressMarker,
    onPressMap,
}: SiteMapProps): ReactNode {
    const { t } = useTranslation()
    const [size, setSize] = useState(INITIAL_SIZE)
    const [tiles, setTiles] = useState<TileState>('waiting')
    const points = focus?.length ? focus : getScenePoints(scene)
    const { view, isMoved, moveCamera, resetCamera } = useMapCamera(
        points,
        size,
        fitKey,
    )

    function measure({
        nativeEvent: {
            layout: { width, height },
        },
    }: LayoutChangeEvent): void {
        // A page that is hidden behind another measures nothing.
        if (width > 0 && height > 0) setSize({ width, height })
    }

    function pressMap(at: Pixel): void {
        if (!onPressMap) return
        if (points.length > 0) moveCamera((current) => current)
        onPressMap(toPoint(view, at))
    }

    function openCluster(cluster: MarkerCluster): void {
        const closer = fitCamera(
            cluster.members.map(({ point }) => point),
            size,
            ZOOM.max,
        )
        const member = nextMember(cluster, selectedId)
        if (Math.floor(closer.zoom) > Math.floor(view.zoom))
            moveCamera(() => closer)
        else if (member) onPressMarker?.(member)
    }

    return (
        <View
            role="group"
            aria-label={t('map.label')}
            className="flex-1 overflow-hidden"
            onLayout={measure}
        >
            <MapGestures moveCamera={moveCamera} onTap={pressMap}>
                {tiles !== 'refused' && (
                    <GoogleBaseMap
                        centre={view.centre}
                        zoom={view.zoom}
                        onTiles={setTiles}
                    />
                )}
                {tiles !== 'shown' && <GridBaseMap view={view} />}
                {points.length > 0 && (
                    <ScaleBar view={view} overTiles={tiles === 'shown'} />
                )}
            </MapGestures>
            <ShapeLayer
                routes={scene.routes}
                circles={scene.circles}
                view={view}
            />
            <MarkerLayer
                scene={scene}
                view={view}
                selectedId={selectedId}
                onPressMarker={onPressMarker}
                onPressCluster={openCluster}
            />
            {caption ? (
                <View
                    pointerEvents="none"
                    className="absolute inset-x-gutter top-3"
                >
                    <AppText variant="titleMedium" numberOfLines={1}>
                        {caption}
                    </AppText>
                    {tiles !== 'shown' && (
                        <AppText variant="bodySmall" tone="neutral">
                            {t('map.planView')}
                        </AppText>
                    )}
                </View>
            ) : null}
            {(controls || isMoved) && (
                <MapControls
                    onZoom={
                        controls
                            ? (levels) => {
                                  moveCamera((current) =>
                                      zoomCamera(current, levels),
                                  )
                              }
                            : undefined
                    }
                    onFit={resetCamera}
                />
            )}
        </View>
    )
}
