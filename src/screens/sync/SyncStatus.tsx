import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { CaptionDivider } from '../../components/CaptionDivider'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import { getSosStage } from '../../services/patroller/sos/sosProgress'

/** Why the outbox has not been sent yet, and when the next attempt is. */
export function SyncStatus(): ReactNode {
    const { t } = useTranslation()
    const { span } = useFormats()
    const { outbox, sos, session } = useServices()
    const stall = useStore(outbox.store, (state) => state.stall)
    const sending = useStore(outbox.store, (state) => state.sending)
    const expired = useStore(session.store, (state) => state.expired)
    const isSosFirst = useStore(sos.store, getSosStage) === 'unsent'
    const now = useNow()

    if (expired || isSosFirst)
        return (
            <AppText tone="neutral">
                {t(expired ? 'sync.afterSignIn' : 'sync.afterSos')}
            </AppText>
        )
    return (
        <>
            {stall && (
                <AppText tone="neutral">
                    {t(stall.isSetAside ? 'sync.setAside' : 'sync.stalled', {
                        reason: stall.reason,
                    })}
                </AppText>
            )}
            <CaptionDivider>
                {stall && !sending
                    ? t('sync.nextTry', { span: span(stall.retryAt - now) })
                    : t('sync.sending')}
            </CaptionDivider>
        </>
    )
}
