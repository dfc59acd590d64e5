import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import {
    countVerified,
    isCancelled,
    isShared,
} from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FigureCard } from '../../../components/FigureCard'
import { IconDisc } from '../../../components/IconDisc'
import { ProgressStrip } from '../../../components/ProgressStrip'
import { CancellationNotice } from '../../../components/rounds/CancellationNotice'
import { ExtraRoundNote } from '../../../components/rounds/ExtraRoundNote'
import { OccurrenceCard } from '../../../components/rounds/OccurrenceCard'
import { VisitList } from '../../../components/rounds/VisitList'
import { VisitDialog } from '../../../components/rounds/VisitDialog'
import { SectionTitle } from '../../../components/SectionTitle'
import { AppText } from '../../../components/AppText'
import { useUnresolvedAlerts } from '../../../context/live/useAlerts'
import { usePosition, useSlowNow } from '../../../context/live/useBoard'
import { useApiQuery } from '../../../context/useApiQuery'
import { useDial } from '../../../context/useDial'
import { useFormats } from '../../../i18n/formats'
import { toBoardRounds } from '../../../services/live/roundUrgency'
import { AlertRow } from '../../alerts/AlertRow'
import { WelfareSection } from '../../deskWelfare/WelfareSection'
import { LiveMap } from '../../../components/desk/LiveMap'
import {
    MapAndPanel,
    type MapPlacement,
} from '../../../components/desk/MapAndPanel'
import { PanelHeading } from '../../../components/desk/PanelHeading'
import { PendingPanel } from '../../../components/desk/PendingPanel'
import { RoundCallList } from '../../../components/desk/RoundCallList'
import { usePanelThread } from '../../messages/usePanelThread'
import { UrgencyChip } from './UrgencyChip'
import { DeliveryNotice } from './DeliveryNotice'
import { RoundActions } from './RoundActions'
import { RoundTiming, formatRoundPatrollers } from './BoardRoundCard'

interface RoundProps {
    readonly round: Round
}

function openAlert(alertId: string): void {
    router.push(`/alert/${alertId}`)
}

function RoundStatusLine({ round }: RoundProps): ReactNode {
    const [boardRound] = toBoardRounds(
        [round],
        useUnresolvedAlerts(),
        useSlowNow(),
    )
    return (
        <>
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                {boardRound && <UrgencyChip {...boardRound} />}
                <AppText variant="bodySmall" tone="neutral" tabular>
                    <RoundTiming round={round} />
                </AppText>
            </View>
            <ProgressStrip progress={round.progress} />
        </>
    )
}

function RoundProgress({ round }: RoundProps): ReactNode {
    const { t } = useTranslation()
    const { time } = useFormats()
    const dial = useDial()
    const position = usePosition(round.id)
    const alerts = useUnresolvedAlerts().filter(
        (alert) => alert.round?.id === round.id,
    )
    const [inspected, setInspected] = useState<Visit | null>(null)
    const { clock, startedAt, progress, occurrences } = round
    return (
        <>
            <FigureCard
                figures={[
                    {
                        label:
                            startedAt === null
                                ? t('desk.round.due')
                                : t('desk.round.started'),
                        value: time(startedAt ?? round.scheduledStart, clock),
                    },
                    {
                        label: t('desk.round.windowEnd'),
                        value: time(round.windowEnd, clock),
                    },
                    {
                        label: t('desk.round.checkpoints'),
                        value: `${countVerified(round)}/${progress.length}`,
                    },
                ]}
            />
            {startedAt === null && (
                <RoundCallList
                    roundId={round.id}
                    onCall={({ number }) => {
                        dial(number)
                    }}
                />
            )}
            {alerts.length > 0 && (
                <View>
                    <SectionTitle>{t('desk.round.alerts')}</SectionTitle>
                    {alerts.map((alert) => (
                        <AlertRow
                            key={alert.id}
                            alert={alert}
                            onOpen={openAlert}
                        />
                    ))}
                </View>
            )}
            <WelfareSection round={round} />
            {!isCancelled(round) && (
                <>
                    <SectionTitle>{t('desk.round.checkpoints')}</SectionTitle>
                    <VisitList
                        round={round}
                        position={position}
                        onPressVisit={setInspected}
                    />
                </>
            )}
            {occurrences.length > 0 && (
                <SectionTitle>{t('desk.round.occurrences')}</SectionTitle>
            )}
            {occurrences.map((occurrence) => (
                <OccurrenceCard
                    key={occurrence.id}
                    occurrence={occurrence}
                    clock={clock}
                />
            ))}
            {inspected && (
                <VisitDialog
                    visit={inspected}
                    clock={clock}
                    onDismiss={() => {
                        setInspected(null)
                    }}
                />
            )}
        </>
    )
}

interface RoundPanelProps {
    readonly roundId: string
    readonly mapPlacement: MapPlacement
    readonly onClose?: () => void
}

/** A round's live progress. */
export function RoundPanel({
    roundId,
    mapPlacement,
    onClose,
}: RoundPanelProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(roundsApi.read, { params: { roundId } })
    const { thread, openThread } = usePanelThread()
    const round = query.data
    if (!round) return <PendingPanel query={query} onClose={onClose} />

    const name = formatRoundPatrollers(t, round)
    const soleWalker = isShared(round) ? null : round.patroller
    return (
        <MapAndPanel
            label={t('desk.round.pageTitle')}
            mapPlacement={mapPlacement}
            map={
                <LiveMap roundId={roundId} large={mapPlacement === 'beside'} />
            }
            overlay={thread}
            header={
                <>
                    <PanelHeading
                        leading={<IconDisc icon="routes" tone="primary" />}
                        title={round.name}
                        detail={`${name} · ${round.site.name}`}
                        onClose={onClose}
                    />
                    <RoundStatusLine round={round} />
                </>
            }
            footer={
                <View className="w-full flex-row flex-wrap gap-2">
                    <ActionButton
                        grow
                        kind="tonal"
                        icon="message-text-outline"
                        label={t('alerts.actions.message')}
                        onPress={() => {
                            openThread({
                                threadId: roundId,
                                name,
                                addressee: soleWalker ?? undefined,
                            })
                        }}
                    />
                    <RoundActions round={round} />
                </View>
            }
        >
            <CancellationNotice round={round} />
            <ExtraRoundNote round={round} />
            <DeliveryNotice round={round} />
            <RoundProgress round={round} />
        </MapAndPanel>
    )
}
