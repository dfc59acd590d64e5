import type { ErrorBoundaryProps } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { StatusMessage } from '../../components/StatusMessage'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { ShareErrorLogButton } from '../account/ShareErrorLogButton'

/** It is a `Page`, so a patroller still has SOS on it. */
export function ErrorScreen({
    error,
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    const { t } = useTranslation()
    const { errorLog } = useServices()

    useEffect(() => {
        errorLog.record('render', error)
    }, [errorLog, error])

    return (
        <Page title={t('common.appName')}>
            <StatusMessage
                icon="alert-circle-outline"
                tone="bad"
                title={t('common.errorTitle')}
                hint={t('common.errorHint')}
            >
                <ActionButton
                    label={t('common.retry')}
                    onPress={() => void retry()}
                />
                <ShareErrorLogButton />
            </StatusMessage>
        </Page>
    )
}
