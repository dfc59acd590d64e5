import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { useServices } from '../../context/ServicesContext'
import {
    getMistakeStatus,
    getShownCause,
} from '../../services/patroller/sos/sosProgress'
import type { SosState } from '../../stores/sosStore'

interface MistakeButtonProps {
    readonly state: SosState
}

export function MistakeButton({ state }: MistakeButtonProps): ReactNode {
    const { t } = useTranslation()
    const { sos } = useServices()
    const [isConfirming, setIsConfirming] = useState(false)
    const words = getShownCause(state) ? 'causes.ok' : 'emergency'

    return (
        <>
            <ActionButton
                grow
                kind="outline"
                label={t(`${words}.mistake`)}
                disabled={
                    state.pressId === null || getMistakeStatus(state) !== null
                }
                onPress={() => {
                    setIsConfirming(true)
                }}
            />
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
