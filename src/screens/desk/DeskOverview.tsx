import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { FigureCard } from '../../components/FigureCard'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { QueryView } from '../../components/QueryView'
import { StatusMessage } from '../../components/StatusMessage'
import { GuardedRows } from '../../components/PressGuard'
import { SectionTitle } from '../../components/SectionTitle'
import { PageScroll } from '../../components/shell/PageScroll'
import { useChosenSite } from '../../context/live/useBoard'
import { useRoundsAtRisk } from '../../context/live/useDeskOverview'
import { useSiteBoard, useWaitingAlerts } from '../../context/live/useSiteLists'
import { useServices } from '../../context/ServicesContext'
import { isDue, isOnPatrol } from '../../services/live/roundUrgency'
import type { SelectedItem } from '../../stores/selectionStore'
import { AlertRow } from '../alerts/AlertRow'
import { useListedChecks } from '../deskWelfare/useListedChecks'
import {
    belongsInSummary,
    MAX_CHECKS,
    WelfareSummary,
} from '../deskWelfare/WelfareSummary'
import { HiddenAlertsNotice } from '../../components/desk/HiddenAlertsNotice'
import { BoardRoundCard } from './rounds/BoardRoundCard'
import { SiteFilter } from '../../components/desk/SiteFilter'
import { useCountFigure } from '../../components/desk/useCountFigure'
import { LatestActivity } from './LatestActivity'
import { RoundsAtRisk } from './RoundsAtRisk'

const MAX_ALERTS = 4
const MAX_ROUNDS = 10

interface DeskOverviewProps {
    /** Scrolls with the rest, above it. */
    readonly children?: ReactNode
    readonly selectedId: string | undefined
    readonly onOpen: (item: SelectedItem) => void
}

function openInbox(): void {
    router.navigate('/alerts')
}

function openBoard(): void {
    router.navigate('/rounds')
}

function NothingWaiting({ isStale }: { readonly isStale: boolean }): ReactNode {
    const { t } = useTranslation()
    const isOutdated = useStore(
        useServices().updates,
        ({ outdated }) => outdated,
    )
    return isStale || isOutdated ? (
        <ListRow
            leading={<IconDisc icon="help" tone="neutral" />}
            title={t('desk.noAlertsKnown')}
            detail={t(isStale ? 'desk.noAlertsKnownHint' : 'update.outdated')}
        />
    ) : (
        <ListRow
            leading={<IconDisc icon="check" tone="good" />}
            title={t('desk.allClear')}
            detail={t('desk.allClearHint')}
        />
    )
}

/** The counts, and the most urgent alerts and rounds. The rest are on their own tabs. */
export function DeskOverview({
    children,
    selectedId,
    onOpen,
}: DeskOverviewProps): ReactNode {
    const { t } = useTranslation()
    const siteId = useChosenSite()
    const board = useSiteBoard()
    const atRisk = useRoundsAtRisk(board.data)
    const atRiskElsewhere = useRoundsAtRisk(board.elsewhere).length
    const waiting = useWaitingAlerts()
    const countRounds = useCountFigure(board)
    const countAlerts = useCountFigure(waiting)
    const alerts = waiting.data ?? []
    const elsewhere = waiting.elsewhere.length
    const notices = Math.sign(elsewhere) + Math.sign(atRiskElsewhere)
    const alertRows = notices + Math.min(alerts.length, MAX_ALERTS + 1)
    const checks = useListedChecks().filter(belongsInSummary)
    const attentionRows = alertRows + atRisk.length
    const rowsAboveRounds =
        attentionRows + Math.min(checks.length, MAX_CHECKS + 1)
    const activeRounds = board.data?.filter(isOnPatrol)
    const openAlert = (id: string): void => {
        onOpen({ kind: 'alert', id })
    }
    const openRound = (id: string): void => {
        onOpen({ kind: 'round', id })
    }

    return (
        <PageScroll
            onRefresh={() => Promise.all([board.refetch(), waiting.refetch()])}
        >
            {children}
            <FigureCard
                figures={[
                    {
                        label: t('desk.figures.onPatrol'),
                        ...countRounds(isOnPatrol),
                        onPress: openBoard,
                    },
                    {
                        label: t('desk.figures.openAlerts'),
                        ...countAlerts(
                            ({ status }) => status === 'open',
                            'warn',
                        ),
                        onPress: openInbox,
                    },
                    {
                        label: t('desk.rounds.groups.dueNext'),
                        ...countRounds(isDue),
                        onPress: openBoard,
                    },
                ]}
            />
            <View>
                <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-2 pb-1">
                    <SectionTitle>{t('desk.attention')}</SectionTitle>
                    <SiteFilter />
                </View>
                {elsewhere > 0 && (
                    <View className="py-1">
                        <HiddenAlertsNotice count={elsewhere} />
                    </View>
                )}
                {atRiskElsewhere > 0 && (
                    <View className="py-1">
                        <HiddenAlertsNotice
                            of="roundsAtRisk"
                            count={atRiskElsewhere}
                        />
                    </View>
                )}
                {alerts.length + atRisk.length + notices === 0 &&
                    (waiting.data ?? waiting.error) && (
                        <NothingWaiting isStale={waiting.error !== null} />
                    )}
                <GuardedRows rowsAbove={notices}>
                    {alerts.slice(0, MAX_ALERTS).map((alert) => (
                        <AlertRow
                            key={alert.id}
                            alert={alert}
                            selected={alert.id === selectedId}
                            onOpen={openAlert}
                        />
                    ))}
                </GuardedRows>
                {alerts.length > MAX_ALERTS && (
                    <ActionButton
                        kind="quiet"
                        label={t('desk.allAlerts', { count: alerts.length })}
                        onPress={openInbox}
                    />
                )}
                <RoundsAtRisk
                    rounds={atRisk}
                    rowsAbove={alertRows}
                    selectedId={selectedId}
                    onOpen={openRound}
                />
            </View>

            <WelfareSummary checks={checks} rowsAbove={attentionRows} />
            <SectionTitle>{t('desk.inProgress')}</SectionTitle>
            <QueryView query={{ ...board, data: activeRounds }}>
                {(rounds) => (
                    <>
                        {rounds.length === 0 && (
                            <StatusMessage
                                icon="walk"
                                title={t(
                                    siteId
                                        ? 'desk.nobodyOnPatrolHere'
                                        : 'desk.nobodyOnPatrol',
                                )}
                                hint={t('desk.nobodyOnPatrolHint')}
                            />
                        )}
                        <GuardedRows rowsAbove={rowsAboveRounds}>
                            {rounds
                                .slice(0, MAX_ROUNDS)
                                .map(({ round, urgency }) => (
                                    <BoardRoundCard
                                        key={round.id}
                                        round={round}
                                        urgency={urgency}
                                        selected={round.id === selectedId}
                                        onOpen={openRound}
                                    />
                                ))}
                        </GuardedRows>
                        {rounds.length > MAX_ROUNDS && (
                            <ActionButton
                                kind="quiet"
                                label={t('desk.allRounds', {
                                    count: rounds.length,
                                })}
                                onPress={openBoard}
                            />
                        )}
                    </>
                )}
            </QueryView>
            <LatestActivity
                rowsAbove={rowsAboveRounds + (activeRounds?.length ?? 0)}
                onOpen={openRound}
            />
        </PageScroll>
    )
}
