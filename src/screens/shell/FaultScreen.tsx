import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Placard } from '../../components/Placard'
import { Page } from '../../components/shell/Page'

/** It is a `Page`, so a patroller still has SOS on it. */
export function FaultScreen({
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    const { t } = useTranslation()
    return (
        <Page title={t('common.appName')}>
            <Placard
                icon="alert-circle-outline"
                tone="bad"
                title={t('common.faultTitle')}
                hint={t('common.faultHint')}
            >
                <ActionButton
                    label={t('common.retry')}
                    onPress={() => void retry()}
                />
            </Placard>
        </Page>
    )
}
