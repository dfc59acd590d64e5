import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { useServices } from '../../context/ServicesContext'
import {
    getMistakeStatus,
    getShownCause,
} from '../../services/patroller/sos/sosProgress'
import type { SosState } from '../../stores/sosStore'
import { DialButton } from './DialButton'

interface EmergencyActionsProps {
    readonly state: SosState
    readonly dialFirst: boolean
}

/** The buttons never move, since a patroller may press them without looking. */
export function EmergencyActions({
    state,
    dialFirst,
}: EmergencyActionsProps): ReactNode {
    const { t } = useTranslation()
    const { sos } = useServices()
    const [isConfirming, setIsConfirming] = useState(false)
    const words = getShownCause(state) ? 'causes.ok' : 'emergency'

    return (
        <>
            <View className="min-h-14 flex-row flex-wrap items-center gap-2">
                <DialButton inRow main={dialFirst} />
                <ActionButton
                    grow
                    kind="outline"
                    label={t(`${words}.mistake`)}
                    disabled={
                        state.pressId === null ||
                        getMistakeStatus(state) !== null
                    }
                    onPress={() => {
                        setIsConfirming(true)
                    }}
                />
            </View>
            {isConfirming && (
                <FormDialog
                    title={t(`${words}.mistakeTitle`)}
                    text={t('emergency.mistakeHint')}
                    action={{
                        label: t('emergency.mistakeConfirm'),
                        onPress: () => {
                            sos.sentByMistake()
                            setIsConfirming(false)
                        },
                    }}
                    onDismiss={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </>
    )
}
