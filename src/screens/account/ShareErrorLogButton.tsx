import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { useServices } from '../../context/ServicesContext'
import { formatErrorLog } from '../../services/errorLog/formatErrorLog'

export function ShareErrorLogButton(): ReactNode {
    const { t } = useTranslation()
    const { devices, errorLog } = useServices()
    const share = useMutation({
        mutationFn: () =>
            devices.fileSharer.shareText(
                t('account.errorLog.fileName'),
                formatErrorLog(
                    errorLog.store.getState().entries,
                    devices.diagnostics,
                ),
            ),
    })
    return (
        <>
            <ActionButton
                kind="tonal"
                icon="share-variant-outline"
                label={t('account.errorLog.share')}
                busy={share.isPending}
                onPress={() => {
                    share.mutate()
                }}
            />
            {share.isError && (
                <ErrorNotice text={t('account.errorLog.notShared')} />
            )}
        </>
    )
}
