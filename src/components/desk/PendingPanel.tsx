import type { ReactNode } from 'react'
import { View } from 'react-native'
import { QueryView } from '../QueryView'
import type { QueryResult } from '../../context/queryResult'
import { ClosePanelButton } from './ClosePanelButton'

interface PendingPanelProps {
    readonly query: QueryResult<unknown>
    readonly onClose?: () => void
}

/** A panel whose alert or round is loading or failed to load. It can still be closed. */
export function PendingPanel({ query, onClose }: PendingPanelProps): ReactNode {
    return (
        <View className="flex-1">
            {onClose && (
                <View className="items-end pr-1 pt-3">
                    <ClosePanelButton onPress={onClose} />
                </View>
            )}
            <QueryView query={query}>{() => null}</QueryView>
        </View>
    )
}
