import { router, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { isWaiting, groupItems } from '../../services/patroller/outbox/writes'
import {
    getShownCause,
    getSosStage,
} from '../../services/patroller/sos/sosProgress'
import { isOnline } from '../../stores/connectivityStore'
import { hasUpdateNotice } from '../../stores/updateStore'
import { SessionExpiredNotice } from '../auth/SessionExpiredNotice'
import { useHelpNotice } from '../help/useHelpNotice'
import { DeskMessageNotice } from './DeskMessageNotice'
import { OfflineNotice } from './OfflineNotice'
import { useExtraRoundNotice } from './useExtraRoundNotice'
import { useSeriousReportNotice } from './useSeriousReportNotice'

/** The notices under the header of every patroller page. */
export function PatrolNotices(): ReactNode {
    const { t } = useTranslation()
    const { sos, outbox, connectivity, session, updates } = useServices()
    const stage = useStore(sos.store, getSosStage)
    const cause = useStore(sos.store, getShownCause)
    const noDesk = useStore(sos.store, ({ alert }) => alert?.noDesk)
    const online = useStore(connectivity, isOnline)
    const expired = useStore(session.store, (state) => state.expired)
    const isOutdated = useStore(updates, hasUpdateNotice)
    const reportNotice = useSeriousReportNotice()
    const diskFull = useStore(outbox.store, (state) => state.diskFull)
    const extraRound = useExtraRoundNotice()
    const outboxItems = useStore(outbox.store, (state) => state.items)
    const items = usePathname() === '/patrol/sync' ? [] : outboxItems
    const reason = items.find(({ status }) => status === 'refused')?.lastError
    const helpNotice = useHelpNotice()
    if (
        online &&
        !helpNotice &&
        !reportNotice &&
        !extraRound &&
        !stage &&
        !expired &&
        !diskFull &&
        !reason &&
        !isOutdated
    )
        return null
    const isUnwatched = noDesk && online && !expired && stage !== 'unsent'
    const sosNotice = isUnwatched ? 'noDesk' : stage

    return (
        <View className="gap-2 px-gutter pb-3">
            {stage && sosNotice && (
                <Notice
                    icon={stage === 'resolved' ? 'shield-check' : 'alarm-light'}
                    tone={stage === 'resolved' ? 'good' : 'emergency'}
                    text={t(
                        cause && stage !== 'resolved'
                            ? 'causes.notice'
                            : `emergency.notice.${sosNotice}`,
                    )}
                    action={{
                        label: t('emergency.notice.view'),
                        onPress: () => {
                            router.navigate('/patrol/emergency')
                        },
                    }}
                />
            )}
            {helpNotice && <Notice {...helpNotice} />}
            <DeskMessageNotice />
            <SessionExpiredNotice />
            {reportNotice && <Notice {...reportNotice} />}
            {extraRound && <Notice {...extraRound} />}
            {diskFull && (
                <Notice
                    icon="content-save-off-outline"
                    tone="bad"
                    text={t('sync.notices.diskFull')}
                />
            )}
            {reason ? (
                <Notice
                    icon="cloud-alert-outline"
                    tone="bad"
                    text={t('sync.notices.refused', { reason })}
                    action={{
                        label: t('sync.notices.review'),
                        onPress: () => {
                            router.navigate('/patrol/sync')
                        },
                    }}
                />
            ) : null}
            {!online && (
                <OfflineNotice
                    waiting={groupItems(items.filter(isWaiting)).length}
                />
            )}
            {isOutdated && (
                <Notice
                    icon="update"
                    tone="warn"
                    text={`${t('update.needed')} ${t('update.outdated')}`}
                    action={{
                        label: t('common.close'),
                        onPress: () => {
                            updates.setState({ dismissed: true })
                        },
                    }}
                />
            )}
        </View>
    )
}
