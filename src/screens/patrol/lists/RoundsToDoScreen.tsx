import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { SECOND } from '@wardline/domain/time/units'
import { router } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FigureCard } from '../../../components/FigureCard'
import { IconAction } from '../../../components/IconAction'
import { NotificationPermissionNotice } from '../../../components/NotificationPermissionNotice'
import { QueryView } from '../../../components/QueryView'
import { StatusMessage } from '../../../components/StatusMessage'
import { SectionTitle } from '../../../components/SectionTitle'
import { Page } from '../../../components/shell/Page'
import { useMyRounds } from '../../../context/patroller/useMyRounds'
import { useIsStale } from '../../../context/live/useIsStale'
import { useMembership } from '../../../context/useMembership'
import { useNow } from '../../../context/useNow'
import { patrolPaths } from '../patrolPaths'
import { AGENDA_SECTIONS, groupAgenda } from '../agenda'
import { MapSplitView } from '../MapSplitView'
import { OccurrenceDraftNotices } from '../occurrences/OccurrenceDraftNotices'
import { ReportOccurrenceAction } from '../occurrences/ReportOccurrenceAction'
import { PatrolRoundCard } from './PatrolRoundCard'
import { RoundMap } from '../RoundMap'
import { useLargeText } from '../../../theme/useLargeText'
import { TimerAction } from '../../welfare/TimerAction'
import { TimerCard } from '../../welfare/TimerCard'

function open(round: Round): void {
    router.push(
        hasEnded(round) ? patrolPaths.summary(round) : patrolPaths.round(round),
    )
}

export function RoundsToDoScreen(): ReactNode {
    const { t } = useTranslation()
    const { user } = useMembership()
    const isLargeText = useLargeText()
    const query = useMyRounds()
    const isStale = useIsStale(query)
    const rounds = query.data ?? []
    const agenda = groupAgenda(rounds, user.id, useNow(5 * SECOND))
    const [first] = AGENDA_SECTIONS.flatMap((section) => agenda[section])
    const count = (status: Round['status']): number =>
        rounds.filter(
            (round) =>
                round.status === status && !agenda.others.includes(round),
        ).length

    const page = (
        <Page
            title={t('patrol.list.title')}
            actions={
                <>
                    {/* With large text SOS takes its place, and the menu still has it. */}
                    {!isLargeText && <TimerAction />}
                    <IconAction
                        icon="refresh"
                        tone="neutral"
                        label={t('patrol.list.refresh')}
                        onPress={() => void query.refetch()}
                    />
                </>
            }
            onRefresh={query.refetch}
        >
            <TimerCard />
            <NotificationPermissionNotice />
            <OccurrenceDraftNotices />
            {/* The offline notice gives this list's age, so it is shown even when it is empty. */}
            <QueryView query={query} empty={false}>
                {() =>
                    first ? (
                        <>
                            <FigureCard
                                figures={[
                                    {
                                        label: t('patrol.list.toDo'),
                                        value: count('scheduled'),
                                    },
                                    {
                                        label: t(
                                            'common.roundStatuses.in_progress',
                                        ),
                                        value: count('in_progress'),
                                        tone: 'primary',
                                    },
                                    {
                                        label: t('patrol.list.done'),
                                        value: count('completed'),
                                        tone: 'good',
                                    },
                                ]}
                            />
                            <ReportOccurrenceAction />
                            {AGENDA_SECTIONS.filter(
                                (section) => agenda[section].length > 0,
                            ).map((section) => (
                                <Fragment key={section}>
                                    <SectionTitle>
                                        {t(`patrol.list.${section}`)}
                                    </SectionTitle>
                                    {agenda[section].map((round) => (
                                        <PatrolRoundCard
                                            key={round.id}
                                            round={round}
                                            onPress={() => {
                                                open(round)
                                            }}
                                        />
                                    ))}
                                </Fragment>
                            ))}
                        </>
                    ) : (
                        <StatusMessage
                            icon={isStale ? 'cloud-off-outline' : 'routes'}
                            title={t('patrol.list.empty')}
                            hint={t(
                                isStale
                                    ? 'patrol.list.staleHint'
                                    : 'patrol.list.emptyHint',
                            )}
                        >
                            <ReportOccurrenceAction />
                        </StatusMessage>
                    )
                }
            </QueryView>
        </Page>
    )
    return (
        <MapSplitView map={first && <RoundMap round={first} />}>
            {page}
        </MapSplitView>
    )
}
