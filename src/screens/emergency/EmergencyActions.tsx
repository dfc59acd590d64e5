import { router } from 'expo-router'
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
import {
    getShownAlert,
    findUnsentPress,
} from '../../services/patroller/sos/sosRecord'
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
    const threadId =
        getShownAlert(state)?.threadId ??
        findUnsentPress(state)?.roundId ??
        state.pressId

    return (
        <>
            <DialButton main={dialFirst} />
            <View className="flex-row flex-wrap gap-2">
                {threadId !== null && (
                    <ActionButton
                        grow
                        kind="tonal"
                        label={t('emergency.message')}
                        onPress={() => {
                            router.push(`/patrol/thread/${threadId}`)
                        }}
                    />
                )}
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
