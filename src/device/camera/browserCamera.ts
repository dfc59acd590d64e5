import { CameraView } from 'expo-camera'
import type { Camera } from './camera'
import { expoCamera } from './expoCamera'

export const browserCamera: Camera = {
    ...expoCamera,
    // In a browser, Expo's own request reports every failure as a refusal.
    askPermission: async () => {
        if (!(await CameraView.isAvailableAsync())) return 'missing'
        try {
            const stream = await navigator.mediaDevices.getUserMedia({
                video: true,
            })
            for (const track of stream.getTracks()) track.stop()
            return 'granted'
        } catch (error) {
            if ((error as Error).name === 'NotAllowedError') return 'denied'
            throw error
        }
    },
}
