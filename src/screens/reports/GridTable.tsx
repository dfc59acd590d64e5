import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Touchable } from '../../components/Touchable'
import type {
    GridBlock,
    GridCell,
    GridColumn,
} from '../../services/reports/grid'
import { usePalette } from '../../theme/paperThemes'
import { useReportLocale } from './useReportLocale'

export interface GridWidths {
    /** The whole width, where a name needs a line of its own. */
    readonly name: number
    readonly round: number
}

interface GridTableProps {
    readonly title: string
    readonly block: GridBlock
    readonly maxRows: number
    readonly widths: GridWidths
}

function formatGridCell({ text, marks = '' }: GridCell): string {
    return (
        text +
        marks
            .replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)))
            .replaceAll(',', ' ')
    )
}

function RoundHeading({ column }: { readonly column: GridColumn }): ReactNode {
    return (
        <Touchable
            borderless
            style={{ borderRadius: 8 }}
            onPress={() => {
                router.push(`/record/${column.round.id}`)
            }}
        >
            <View className="min-h-target justify-end pb-1">
                <AppText
                    variant="labelSmall"
                    tone="neutral"
                    centred
                    style={{ letterSpacing: 0 }}
                >
                    {column.day}
                </AppText>
                <AppText variant="labelLarge" tone="primary" tabular centred>
                    {formatGridCell(column)}
                </AppText>
            </View>
        </Touchable>
    )
}

function VisitCell({
    cell,
}: {
    readonly cell: GridCell | undefined
}): ReactNode {
    const palette = usePalette()
    return (
        <View
            className="grow justify-center rounded-lg py-1.5"
            style={
                cell?.tone && { backgroundColor: palette[cell.tone].background }
            }
        >
            <AppText
                variant="bodySmall"
                tone={cell?.tone ?? 'neutral'}
                tabular
                centred
                style={{ letterSpacing: 0 }}
            >
                {cell && formatGridCell(cell)}
            </AppText>
        </View>
    )
}

/** Checkpoints by rounds. A round's heading opens its record. */
export function GridTable({
    title,
    block: { rows, columns },
    maxRows,
    widths,
}: GridTableProps): ReactNode {
    const { t } = useReportLocale()

    function renderRow(
        { id, name }: GridBlock['rows'][number],
        role: 'columnheader' | 'cell',
        render: (column: GridColumn) => ReactNode,
        tone?: 'neutral',
    ): ReactNode {
        return (
            <View key={id} role="row" className="flex-row flex-wrap">
                <View
                    role="rowheader"
                    className={`pr-1 ${role === 'cell' ? 'justify-center' : 'justify-end pb-2'}`}
                    style={{ width: widths.name }}
                >
                    <AppText variant="bodySmall" tone={tone}>
                        {name}
                    </AppText>
                </View>
                {columns.map((column) => (
                    <View
                        key={column.round.id}
                        role={role}
                        className="p-0.5"
                        style={{ width: widths.round }}
                    >
                        {render(column)}
                    </View>
                ))}
            </View>
        )
    }

    return (
        <View role="table" aria-label={title}>
            {renderRow(
                { id: 'rounds', name: t('reports.columns.round') },
                'columnheader',
                (column) => (
                    <RoundHeading column={column} />
                ),
                'neutral',
            )}
            {rows
                .slice(0, maxRows)
                .map((row, index) =>
                    renderRow(row, 'cell', ({ cells }) => (
                        <VisitCell cell={cells[index]} />
                    )),
                )}
            {renderRow(
                { id: 'patrollers', name: t('reports.patroller') },
                'cell',
                ({ patrollers }) => (
                    <VisitCell cell={{ text: patrollers }} />
                ),
                'neutral',
            )}
        </View>
    )
}
