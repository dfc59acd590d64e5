import { type ReactNode, useImperativeHandle } from 'react'
import type { Camera, ViewfinderProps } from '../../../src/device/camera/camera'
import { compressPhoto } from '../../../src/device/camera/compressPhoto'
import { drawSamplePhoto } from '../../samplePhotos/drawSamplePhoto'

// Larger than a photo may be, as a real sensor is, so that the compression has work to do.
const SENSOR_WIDTH_PX = 2400

function Viewfinder({ ref, subject, onReady }: ViewfinderProps): ReactNode {
    const uri = `data:image/svg+xml,${encodeURIComponent(drawSamplePhoto(subject, SENSOR_WIDTH_PX))}`
    useImperativeHandle(ref, () => ({ capture: () => compressPhoto(uri) }))

    return (
        <img
            src={uri}
            alt={subject}
            onLoad={onReady}
            style={{
                position: 'absolute',
                width: '100%',
                height: '100%',
                objectFit: 'cover',
            }}
        />
    )
}

/** For the browser: a camera that always faces a drawing of its subject. */
export const simulatedCamera: Camera = {
    askPermission: () => Promise.resolve('granted'),
    Viewfinder,
}
