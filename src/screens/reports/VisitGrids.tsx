import { reportsApi } from '@wardline/domain/reports/api'
import type { ClientFilter } from '@wardline/domain/reports/clientSchemas'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { AppText } from '../../components/AppText'
import { Panel } from '../../components/Panel'
import { QueryView } from '../../components/QueryView'
import { useApiQuery } from '../../context/useApiQuery'
import { buildGrids, type Grid } from '../../services/reports/grid'
import { sizes } from '../../theme/tokens'
import { GridTable, type GridWidths } from './GridTable'
import { useReportLocale } from './useReportLocale'

const MIN_WIDTHS: GridWidths = { name: 80, round: 66 }
const MAX_WIDTHS: GridWidths = { name: 240, round: 120 }
const PANEL_EDGES = 2 * (sizes.gutter + 1)
const MAX_FOLDED_ROWS = 15

interface GridPanelProps {
    readonly grid: Grid
    readonly widths: GridWidths
}

function GridPanel({
    grid: { title, blocks, footnotes },
    widths,
}: GridPanelProps): ReactNode {
    const { t } = useReportLocale()
    const [maxRows, setMaxRows] = useState(MAX_FOLDED_ROWS)
    const count = Math.max(...blocks.map(({ rows }) => rows.length))
    return (
        <Panel className="gap-1 p-gutter">
            <AppText role="heading" aria-level={2} variant="titleSmall">
                {title}
            </AppText>
            {blocks.map((block) => (
                <GridTable
                    key={block.key}
                    title={title}
                    block={block}
                    maxRows={maxRows}
                    widths={widths}
                />
            ))}
            {count > maxRows && (
                <ActionButton
                    kind="outline"
                    label={t('clientReport.grid.showAll', { count })}
                    onPress={() => {
                        setMaxRows(Infinity)
                    }}
                />
            )}
            {footnotes.map((note, index) => (
                <AppText key={note} variant="bodySmall" tone="neutral">
                    {index + 1}. {note}
                </AppText>
            ))}
        </Panel>
    )
}

/** When each checkpoint was verified, as the client's copy has it. Rounds that do not fit go on below. */
export function VisitGrids({
    filter,
}: {
    readonly filter: ClientFilter
}): ReactNode {
    const reportLocale = useReportLocale()
    const report = useApiQuery(reportsApi.client, { query: filter })
    const { width: windowWidth, fontScale } = useWindowDimensions()
    const [measured, setMeasured] = useState(windowWidth - 2 * sizes.gutter)

    const room = Math.floor(measured) - PANEL_EDGES
    const hasNameBeside =
        room >= (MIN_WIDTHS.name + 2 * MIN_WIDTHS.round) * fontScale
    const roundsRoom = hasNameBeside
        ? room - Math.max(MIN_WIDTHS.name * fontScale, room / 7)
        : room
    const maxColumns = Math.max(
        1,
        Math.floor(roundsRoom / (MIN_WIDTHS.round * fontScale)),
    )

    function getWidths({ width }: Grid): GridWidths {
        const round = Math.floor(
            Math.min(MAX_WIDTHS.round * fontScale, roundsRoom / width),
        )
        const name = Math.min(
            MAX_WIDTHS.name * fontScale,
            room - round * width - 1,
        )
        return { round, name: hasNameBeside ? name : room }
    }

    return (
        <View
            className="gap-3"
            onLayout={({ nativeEvent: { layout } }) => {
                // A browser gives a screen that is behind another no width.
                if (layout.width > 0) setMeasured(layout.width)
            }}
        >
            <QueryView query={report}>
                {({ listedRounds }) =>
                    buildGrids(listedRounds, maxColumns, reportLocale).map(
                        (grid) => (
                            <GridPanel
                                key={grid.planId}
                                grid={grid}
                                widths={getWidths(grid)}
                            />
                        ),
                    )
                }
            </QueryView>
        </View>
    )
}
