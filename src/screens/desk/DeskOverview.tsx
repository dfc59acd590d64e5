import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FigureCard } from '../../components/FigureCard'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Loaded } from '../../components/Loaded'
import { Placard } from '../../components/Placard'
import { GuardedRows } from '../../components/PressGuard'
import { SectionTitle } from '../../components/SectionTitle'
import { PageScroll } from '../../components/shell/PageScroll'
import { useWaitingAlerts } from '../../context/live/useAlerts'
import { useBoard, useChosenSite } from '../../context/live/useBoard'
import type { Subject } from '../../stores/focusStore'
import { AlertRow } from '../alerts/AlertRow'
import { WatchedRoundCard } from './rounds/WatchedRoundCard'
import { SiteFilter } from './SiteFilter'

const ALERTS_SHOWN = 4
const ROUNDS_SHOWN = 10

interface DeskOverviewProps {
    /** Scrolls with the rest, above it. */
    readonly children?: ReactNode
    readonly selectedId: string | undefined
    readonly onOpen: (subject: Subject) => void
}

function toAlerts(): void {
    router.navigate('/alerts')
}

function toRounds(): void {
    router.navigate('/rounds')
}

function NothingWaiting({
    isOffline,
}: {
    readonly isOffline: boolean
}): ReactNode {
    const { t } = useTranslation()
    return isOffline ? (
        <ListRow
            leading={<IconDisc icon="help" tone="neutral" />}
            title={t('desk.unsure')}
            detail={t('desk.unsureHint')}
        />
    ) : (
        <ListRow
            leading={<IconDisc icon="check" tone="good" />}
            title={t('desk.allClear')}
            detail={t('desk.allClearHint')}
        />
    )
}

/** The figures, and the most pressing alerts and rounds. The rest are one press away, on their own tabs. */
export function DeskOverview({
    children,
    selectedId,
    onOpen,
}: DeskOverviewProps): ReactNode {
    const { t } = useTranslation()
    const board = useBoard(useChosenSite())
    const waiting = useWaitingAlerts()
    const alerts = waiting.data ?? []
    const walking = board.data?.filter(
        ({ round }) => round.status === 'in_progress',
    )
    const due = board.data?.filter(
        ({ round }) => round.status === 'scheduled',
    ).length
    const open = waiting.data?.filter(({ status }) => status === 'open').length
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
                        value: walking?.length ?? '–',
                        onPress: toRounds,
                    },
                    {
                        label: t('desk.figures.openAlerts'),
                        value: open ?? '–',
                        tone: open ? 'warn' : undefined,
                        onPress: toAlerts,
                    },
                    {
                        label: t('desk.rounds.groups.dueNext'),
                        value: due ?? '–',
                        onPress: toRounds,
                    },
                ]}
            />
            <View>
                <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-2 pb-1">
                    <SectionTitle>{t('desk.attention')}</SectionTitle>
                    <SiteFilter />
                </View>
                {alerts.length === 0 && (waiting.data ?? waiting.error) && (
                    <NothingWaiting isOffline={waiting.error !== null} />
                )}
                <GuardedRows>
                    {alerts.slice(0, ALERTS_SHOWN).map((alert) => (
                        <AlertRow
                            key={alert.id}
                            alert={alert}
                            selected={alert.id === selectedId}
                            onOpen={openAlert}
                        />
                    ))}
                </GuardedRows>
                {alerts.length > ALERTS_SHOWN && (
                    <ActionButton
                        kind="quiet"
                        label={t('desk.allAlerts', { count: alerts.length })}
                        onPress={toAlerts}
                    />
                )}
            </View>

            <SectionTitle>{t('desk.inProgress')}</SectionTitle>
            <Loaded from={{ ...board, data: walking }}>
                {(rounds) => (
                    <>
                        {rounds.length === 0 && (
                            <Placard
                                icon="walk"
                                title={t('desk.nobodyOut')}
                                hint={t('desk.nobodyOutHint')}
                            />
                        )}
                        <GuardedRows
                            rowsAbove={Math.min(
                                alerts.length,
                                ALERTS_SHOWN + 1,
                            )}
                        >
                            {rounds
                                .slice(0, ROUNDS_SHOWN)
                                .map(({ round, pulse }) => (
                                    <WatchedRoundCard
                                        key={round.id}
                                        round={round}
                                        pulse={pulse}
                                        selected={round.id === selectedId}
                                        onOpen={openRound}
                                    />
                                ))}
                        </GuardedRows>
                        {rounds.length > ROUNDS_SHOWN && (
                            <ActionButton
                                kind="quiet"
                                label={t('desk.allRounds', {
                                    count: rounds.length,
                                })}
                                onPress={toRounds}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </PageScroll>
    )
}
