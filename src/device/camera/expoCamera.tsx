import { Camera as ExpoCamera, CameraView } from 'expo-camera'
import { type ReactNode, useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Camera, ViewfinderProps } from './camera'
import { compressPhoto } from './compressPhoto'
import { deleteTempFile } from './deleteTempFile'

async function takePhoto(camera: CameraView | null): Promise<Uint8Array> {
    if (!camera) throw new Error('The camera is closed.')
    // A guard may be photographing an intruder.
    const { uri } = await camera.takePictureAsync({ shutterSound: false })
    try {
        return await compressPhoto(uri)
    } finally {
        deleteTempFile(uri)
    }
}

function Viewfinder({
    ref,
    subject,
    onReady,
    onUnavailable,
}: ViewfinderProps): ReactNode {
    const camera = useRef<CameraView>(null)
    useImperativeHandle(ref, () => ({
        capture: () => takePhoto(camera.current),
    }))

    return (
        <View
            accessible
            role="img"
            aria-label={subject}
            style={StyleSheet.absoluteFill}
        >
            <CameraView
                ref={camera}
                facing="back"
                flash="auto"
                responsiveOrientationWhenOrientationLocked
                style={StyleSheet.absoluteFill}
                onCameraReady={onReady}
                onMountError={({ message }) => {
                    onUnavailable(new Error(message))
                }}
            />
        </View>
    )
}

export const expoCamera: Camera = {
    askPermission: async () =>
        (await ExpoCamera.requestCameraPermissionsAsync()).granted
            ? 'granted'
            : 'denied',
    Viewfinder,
}
