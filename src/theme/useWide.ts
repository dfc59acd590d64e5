import { useWindowDimensions } from 'react-native'
import { measures } from './tokens'

/** Whether there is room for the rail, and for a list beside its detail. */
export function useWide(): boolean {
    return useWindowDimensions().width >= measures.wide
}
