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

/** Takes photos in the app. There is no way in from the gallery. */
export interface Camera {
    readonly askPermission: () => Promise<boolean>
    /** Fills its parent. */
    readonly Viewfinder: ComponentType<ViewfinderProps>
}
