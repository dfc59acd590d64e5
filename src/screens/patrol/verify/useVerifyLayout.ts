import { useWindowDimensions } from 'react-native'

/** The height that the header, methods and actions need. The picture gets the rest. */
const RESERVED_HEIGHT = 620
export const PICTURE_SIZE = { min: 96, max: 200 }
const FULL_LABELS_WIDTH = 360
const FULL_FOOTER_HEIGHT = 540

interface VerifyLayout {
    /** Null where a picture would push the instruction out of view. */
    readonly pictureSize: number | null
    /** Skip needs its short label, and a row has no room beside its text. */
    readonly isNarrow: boolean
    /** A footer with every action would leave no room for the checkpoint's name. */
    readonly isShort: boolean
}

/** What fits on the verify screen. Large text counts as a smaller screen. */
export function useVerifyLayout(): VerifyLayout {
    const { width, height, fontScale } = useWindowDimensions()
    const room = height - RESERVED_HEIGHT * fontScale
    return {
        pictureSize:
            room < PICTURE_SIZE.min ? null : Math.min(room, PICTURE_SIZE.max),
        isNarrow: width < FULL_LABELS_WIDTH * fontScale,
        isShort: height < FULL_FOOTER_HEIGHT * fontScale,
    }
}
