import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps'
import { appSettings } from '../../device/appSettings'
import { usePalette } from '../../theme/paperThemes'
import { type GoogleBaseMapProps, createTileStyle } from './googleTiles'

export function GoogleBaseMap({
    centre,
    zoom,
    onTiles,
}: GoogleBaseMapProps): ReactNode {
    const palette = usePalette()
    // Android crashes where a map is mounted in a build with no key.
    if (!appSettings.maps[Platform.OS === 'ios' ? 'ios' : 'android'])
        return null

    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
            <MapView
                provider={PROVIDER_GOOGLE}
                style={StyleSheet.absoluteFill}
                camera={{
                    center: { latitude: centre.lat, longitude: centre.lng },
                    zoom,
                    heading: 0,
                    pitch: 0,
                }}
                customMapStyle={createTileStyle(palette)}
                toolbarEnabled={false}
                onMapLoaded={() => {
                    onTiles('shown')
                }}
            />
        </View>
    )
}
