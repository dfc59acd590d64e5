import { useWindowDimensions } from 'react-native'
import { sizes } from './tokens'

/** Whether a heading and its buttons fit on one line. True of every wide screen too. */
export function useMediumWidth(): boolean {
    const { width, fontScale } = useWindowDimensions()
    return width >= Math.min(sizes.form * fontScale, sizes.wide)
}
