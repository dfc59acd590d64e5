import type { Round } from '@wardline/domain/rounds/schemas'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    type StatusStyle,
    ROUND_STATUS_STYLES,
    SYNCED_LATE_STYLE,
} from '../../../components/statusStyles'
import { IconDisc } from '../../../components/IconDisc'
import { Notice } from '../../../components/Notice'
import { DELIVERY_STYLES } from '../../../components/rounds/deliveryStyles'
import { SectionTitle } from '../../../components/SectionTitle'
import { AppText } from '../../../components/AppText'
import { useDelivery } from '../../../context/patroller/useDelivery'
import { useFormats } from '../../../i18n/formats'
import { ClosingNotice } from '../ClosingNotice'
import { RoundOccurrences } from '../occurrences/RoundOccurrences'
import { PatrolVisitList } from '../PatrolVisitList'
import { RoundOutcomeNotice } from '../RoundOutcomeNotice'
import { RoundWindow } from '../RoundWindow'
import { SharedRoundNotice } from '../SharedRoundNotice'
import { RoundFigures } from './RoundFigures'

const READY: StatusStyle = { icon: 'flag-checkered', tone: 'primary' }

interface SummaryBodyProps {
    readonly round: Round
}

function SyncNotices({
    round: { id, clock, endedAt, syncedLateAt },
}: SummaryBodyProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const delivery = useDelivery(id)
    if (endedAt === null) return null
    return (
        <>
            {syncedLateAt !== null && (
                <Notice
                    {...SYNCED_LATE_STYLE}
                    text={t('patrol.summary.syncedLate', {
                        ended: dayAndTime(endedAt, clock),
                        received: dayAndTime(syncedLateAt, clock),
                    })}
                />
            )}
            {delivery !== 'sent' && (
                <Notice
                    {...DELIVERY_STYLES[delivery]}
                    text={t(`patrol.summary.delivery.${delivery}`)}
                    action={{
                        label: t('patrol.summary.seeSync'),
                        onPress: () => {
                            router.push('/patrol/sync')
                        },
                    }}
                />
            )}
        </>
    )
}

/** A round's result, or its progress so far. */
export function SummaryBody({ round }: SummaryBodyProps): ReactNode {
    const { t } = useTranslation()
    const { day } = useFormats()
    const displayStatus = roundDisplayStatus(round)
    const isReady =
        displayStatus === 'in_progress' && !round.progress.includes('pending')
    return (
        <>
            <View className="flex-row items-center gap-3 py-1">
                <IconDisc
                    {...(isReady ? READY : ROUND_STATUS_STYLES[displayStatus])}
                    size={56}
                />
                <View className="flex-1">
                    <AppText
                        role="heading"
                        aria-level={2}
                        aria-live="polite"
                        variant="titleLarge"
                    >
                        {isReady
                            ? t('patrol.summary.ready')
                            : t(`common.roundStatuses.${displayStatus}`)}
                    </AppText>
                    <AppText tone="neutral" tabular>
                        {day(round.scheduledStart, round.clock)} ·{' '}
                        <RoundWindow round={round} />
                    </AppText>
                </View>
            </View>
            <RoundOutcomeNotice round={round} />
            <ClosingNotice round={round} />
            <SyncNotices round={round} />
            <SharedRoundNotice round={round} />
            <RoundFigures round={round} />
            <RoundOccurrences round={round} />
            <SectionTitle>{t('patrol.summary.checkpoints')}</SectionTitle>
            <PatrolVisitList round={round} />
        </>
    )
}
