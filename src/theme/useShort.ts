import { useWindowDimensions } from 'react-native'
import { sizes } from './tokens'

/**
 * Whether only a few lines fit: with large text, on a zoomed monitor or on a phone held sideways.
 * A browser's keyboard changes it, so it must not move a field or a dialog to another parent.
 */
export function useShort(): boolean {
    const { height, fontScale } = useWindowDimensions()
    return height < sizes.short * fontScale
}
