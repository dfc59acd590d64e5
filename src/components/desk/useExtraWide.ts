import { useWindowDimensions } from 'react-native'

const THREE_COLUMNS = 1200

/** Whether a list, a map and a panel fit side by side. */
export function useExtraWide(): boolean {
    return useWindowDimensions().width >= THREE_COLUMNS
}
