import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Page } from '../../components/shell/Page'
import { StatusMessage } from '../../components/StatusMessage'
import { useIsStale } from '../../context/live/useIsStale'
import { useServices } from '../../context/ServicesContext'

interface NotFetchedPageProps {
    readonly onRetry: () => void
}

/** In place of a screen whose script did not arrive. An upgraded server no longer has this build's. */
export function NotFetchedPage({ onRetry }: NotFetchedPageProps): ReactNode {
    const { t } = useTranslation()
    const { devices, errorLog } = useServices()
    const { webBuild } = devices
    const [isReplaced, setIsReplaced] = useState(false)
    // Reloading with no connection would lose the desk too.
    const needsReload = !useIsStale() && isReplaced

    useEffect(() => {
        webBuild
            ?.isReplaced()
            .then(setIsReplaced, errorLog.catchAs('webBuild.read'))
    }, [webBuild, errorLog])

    return (
        <Page width="full" title={t('common.appName')}>
            <StatusMessage
                icon={needsReload ? 'update' : 'cloud-off-outline'}
                tone="warn"
                title={t('update.notFetched')}
                hint={t(
                    needsReload
                        ? 'update.replacedHint'
                        : 'update.notFetchedHint',
                )}
            >
                {needsReload && (
                    <ActionButton
                        label={t('update.reload')}
                        onPress={() => webBuild?.reload()}
                    />
                )}
                <ActionButton
                    kind="tonal"
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={onRetry}
                />
            </StatusMessage>
        </Page>
    )
}
