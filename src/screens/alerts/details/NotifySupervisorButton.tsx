import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { useAlertAction } from '../../../context/live/useAlertAction'
import { useServices } from '../../../context/ServicesContext'

export function NotifySupervisorButton({
    alertId,
}: {
    readonly alertId: string
}): ReactNode {
    const { t } = useTranslation()
    const { alertActions, toast } = useServices()
    const { run, busy } = useAlertAction((reason) =>
        t('calls.supervisor.notNotified', { reason }),
    )
    return (
        <View className="-my-3 -mr-3">
            <ActionButton
                kind="quiet"
                icon="email-outline"
                label={t('calls.supervisor.notify')}
                busy={busy}
                onPress={() => {
                    run(async () => {
                        await alertActions.notifySupervisor(alertId)
                        toast(t('calls.supervisor.queued'))
                    })
                }}
            />
        </View>
    )
}
