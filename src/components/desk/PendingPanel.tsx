import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../IconAction'
import { QueryView } from '../QueryView'
import type { QueryResult } from '../../context/queryResult'

interface PendingPanelProps {
    readonly reading: QueryResult<unknown>
    readonly onClose?: () => void
}

/** A panel whose subject is still loading or could not be read. It can be closed all the same. */
export function PendingPanel({
    reading,
    onClose,
}: PendingPanelProps): ReactNode {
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
            <QueryView query={reading}>{() => null}</QueryView>
        </View>
    )
}
