import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/forms/FormDialog'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'

export type BlockingPermission = 'denied' | 'approximate'

interface LocationPermissionDialogProps {
    readonly permission: BlockingPermission
    readonly onDismiss: () => void
}

export function LocationPermissionDialog({
    permission,
    onDismiss,
}: LocationPermissionDialogProps): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices().devices
    const settings = useMutation({
        mutationFn: system.openSettings,
        onSuccess: (opened) => {
            if (opened) onDismiss()
        },
    })
    return (
        <FormDialog
            title={t(`patrol.location.${permission}Title`)}
            text={t(`patrol.location.${permission}Hint`)}
            error={settings.error?.message}
            dismissLabel={t('common.close')}
            action={
                settings.data === false
                    ? undefined
                    : {
                          label: t('patrol.location.openSettings'),
                          onPress: () => {
                              settings.mutate()
                          },
                      }
            }
            onDismiss={onDismiss}
        >
            {settings.data === false && (
                <Notice
                    icon="web"
                    tone="primary"
                    text={t('patrol.location.inBrowser')}
                />
            )}
        </FormDialog>
    )
}
