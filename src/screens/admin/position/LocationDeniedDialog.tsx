import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'

interface LocationDeniedDialogProps {
    readonly onDismiss: () => void
}

export function LocationDeniedDialog({
    onDismiss,
}: LocationDeniedDialogProps): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices().devices
    const [hasSettings, setHasSettings] = useState(true)

    async function openSettings(): Promise<void> {
        if (await system.openSettings()) onDismiss()
        else setHasSettings(false)
    }

    return (
        <FormDialog
            title={t('admin.position.denied')}
            text={
                hasSettings
                    ? t('admin.position.deniedHint')
                    : t('admin.position.browserHint')
            }
            dismissLabel={t('common.close')}
            action={
                hasSettings
                    ? {
                          label: t('admin.position.openSettings'),
                          onPress: () => void openSettings(),
                      }
                    : undefined
            }
            onDismiss={onDismiss}
        />
    )
}
