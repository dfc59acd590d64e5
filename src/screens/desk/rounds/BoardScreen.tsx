import { router } from 'expo-router'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FigureCard } from '../../../components/FigureCard'
import { QueryView } from '../../../components/QueryView'
import { StatusMessage } from '../../../components/StatusMessage'
import { SectionTitle } from '../../../components/SectionTitle'
import { Page } from '../../../components/shell/Page'
import { SplitView } from '../../../components/shell/SplitView'
import { useChosenSite } from '../../../context/live/useBoard'
import { type SiteList, useSiteBoard } from '../../../context/live/useSiteLists'
import {
    getRoundGroup,
    isDue,
    isOnPatrol,
    ROUND_GROUPS,
    type RoundGroup,
    type BoardRound,
} from '../../../services/live/roundUrgency'
import { useWide } from '../../../theme/useWide'
import { CappedList } from '../../../components/desk/CappedList'
import { SiteFilter } from '../../../components/desk/SiteFilter'
import { useCountFigure } from '../../../components/desk/useCountFigure'
import { useExtraWide } from '../../../components/desk/useExtraWide'
import { RoundPanel } from './RoundPanel'
import { BoardActions } from './BoardActions'
import { BoardRoundCard } from './BoardRoundCard'

function BoardFigures({
    board,
}: {
    readonly board: SiteList<BoardRound>
}): ReactNode {
    const { t } = useTranslation()
    const count = useCountFigure(board)
    return (
        <FigureCard
            figures={[
                { label: t('desk.figures.onPatrol'), ...count(isOnPatrol) },
                {
                    label: t('desk.rounds.groups.atRisk'),
                    ...count(
                        (boardRound) => getRoundGroup(boardRound) === 'atRisk',
                        'warn',
                    ),
                },
                { label: t('desk.rounds.groups.dueNext'), ...count(isDue) },
            ]}
        />
    )
}

export function BoardScreen(): ReactNode {
    const { t } = useTranslation()
    const siteId = useChosenSite()
    const board = useSiteBoard()
    const isWide = useWide()
    const mapPlacement = useExtraWide() ? 'beside' : 'within'
    const [openId, setOpenId] = useState<string | null>(null)
    const [mostUrgent] = board.data ?? []
    if (openId === null && mostUrgent) setOpenId(mostUrgent.round.id)

    function open(roundId: string): void {
        if (isWide) setOpenId(roundId)
        else router.push(`/round/${roundId}`)
    }

    function filterRounds(groups: readonly RoundGroup[]): BoardRound[] {
        return (
            board.data?.filter((boardRound) =>
                groups.includes(getRoundGroup(boardRound)),
            ) ?? []
        )
    }

    function renderSection(group: RoundGroup, index: number): ReactNode {
        const members = filterRounds([group])
        const above = filterRounds(ROUND_GROUPS.slice(0, index))
        if (members.length === 0) return null
        return (
            <Fragment key={group}>
                <SectionTitle>{t(`desk.rounds.groups.${group}`)}</SectionTitle>
                <CappedList items={members} rowsAbove={above.length}>
                    {({ round, urgency }) => (
                        <BoardRoundCard
                            key={round.id}
                            round={round}
                            urgency={urgency}
                            selected={isWide && round.id === openId}
                            onOpen={open}
                        />
                    )}
                </CappedList>
            </Fragment>
        )
    }

    return (
        <SplitView
            listWidth={400}
            detail={
                openId ? (
                    <RoundPanel
                        key={openId}
                        roundId={openId}
                        mapPlacement={mapPlacement}
                    />
                ) : (
                    <StatusMessage
                        icon="map-marker-path"
                        tone="neutral"
                        title={t('desk.rounds.chooseTitle')}
                        hint={t('desk.rounds.chooseHint')}
                    />
                )
            }
        >
            <Page
                title={t('common.destinations.rounds')}
                onRefresh={board.refetch}
            >
                <BoardFigures board={board} />
                <BoardActions onOpenRound={open} />
                <SiteFilter />
                <QueryView query={board}>
                    {(rounds) => (
                        <>
                            {rounds.length === 0 && (
                                <StatusMessage
                                    icon="routes"
                                    title={t(
                                        siteId
                                            ? 'desk.rounds.emptyHere'
                                            : 'desk.rounds.emptyTitle',
                                    )}
                                    hint={t('desk.rounds.emptyHint')}
                                />
                            )}
                            {ROUND_GROUPS.map(renderSection)}
                        </>
                    )}
                </QueryView>
            </Page>
        </SplitView>
    )
}
