import { APIProvider, Map as GoogleMap } from '@vis.gl/react-google-maps'
import { type ReactNode, useEffect } from 'react'
import { create } from 'zustand'
import { reportDeviceError } from '../../device/diagnostics/deviceErrors'
import { usePalette } from '../../theme/paperThemes'
import { type GoogleBaseMapProps, createTileStyle } from './googleTiles'

interface BrowserTilesProps extends GoogleBaseMapProps {
    readonly apiKey: string
}

// Google reports a refused key only through this global, and only once for the page.
const useKeyRefused = create(() => false)
Object.assign(globalThis, {
    gm_authFailure: () => {
        useKeyRefused.setState(true)
    },
})

export function BrowserTiles({
    apiKey,
    centre,
    zoom,
    onTiles,
}: BrowserTilesProps): ReactNode {
    const palette = usePalette()
    const isRefused = useKeyRefused()

    useEffect(() => {
        if (isRefused) onTiles('refused')
    }, [isRefused, onTiles])

    return (
        <APIProvider
            apiKey={apiKey}
            disableUsageAttribution
            onError={(error) => {
                reportDeviceError('mapTiles', error)
                onTiles('refused')
            }}
        >
            <GoogleMap
                style={{ position: 'absolute', inset: 0 }}
                center={centre}
                zoom={zoom}
                styles={createTileStyle(palette)}
                isFractionalZoomEnabled
                disableDefaultUI
                gestureHandling="none"
                keyboardShortcuts={false}
                clickableIcons={false}
                onTilesLoaded={() => {
                    onTiles('shown')
                }}
            />
        </APIProvider>
    )
}
