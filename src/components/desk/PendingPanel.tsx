import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../IconAction'
import { QueryView } from '../QueryView'
import type { QueryResult } from '../../context/queryResult'

interface PendingPanelProps {
    readonly query: QueryResult<unknown>
    readonly onClose?: () => void
}

/** A panel whose alert or round is loading or failed to load. It can still be closed. */
export function PendingPanel({ query, onClose }: PendingPanelProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View className="flex-1">
            {onClose && (
                <View className="items-end pr-1 pt-3">
                    <IconAction
                        icon="close"
                        tone="neutral"
                        label={t('desk.closePanel')}
                        onPress={onClose}
                    />
                </View>
            )}
            <QueryView query={query}>{() => null}</QueryView>
        </View>
    )
}
