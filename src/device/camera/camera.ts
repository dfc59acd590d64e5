import type { ComponentType, Ref } from 'react'

export interface CameraHandle {
    /** A JPEG within the photo limits. */
    readonly capture: () => Promise<Uint8Array>
}

export interface ViewfinderProps {
    readonly ref: Ref<CameraHandle>
    /** What is being photographed, for screen readers. */
    readonly subject: string
    readonly onReady: () => void
    readonly onUnavailable: (error: Error) => void
}

export type CameraAccess = 'granted' | 'denied' | 'missing'

/** Takes photos in the app. There is no way in from the gallery. */
export interface Camera {
    /** It rejects where there is a camera that will not start. */
    readonly askPermission: () => Promise<CameraAccess>
    /** Fills its parent. */
    readonly Viewfinder: ComponentType<ViewfinderProps>
}
