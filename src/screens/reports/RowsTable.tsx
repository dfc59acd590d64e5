import type {
    ReportFilter,
    ReportRows,
    ReportTable,
} from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconAction } from '../../components/IconAction'
import { Panel } from '../../components/Panel'
import { GuardedRows } from '../../components/PressGuard'
import { RoundStatusChip } from '../../components/RoundStatusChip'
import { StatusChip } from '../../components/StatusChip'
import {
    ALERT_TYPE_STYLES,
    SEVERITY_STYLES,
    VISIT_STATUS_STYLES,
} from '../../components/statusStyles'
import { Touchable } from '../../components/Touchable'
import {
    type Column,
    formatCell,
    getShownColumns,
} from '../../services/reports/columns'
import { usePalette } from '../../theme/paperThemes'
import { getRowKey, openRow } from './ReportRow'
import { useReportLocale } from './useReportLocale'

type Row = ReportRows[ReportTable]

const SHARES = { text: 3, time: 3, number: 2.5, status: 4.5, prose: 6 }

interface RowsTableProps {
    readonly table: ReportTable
    readonly filter: ReportFilter
    readonly rows: readonly Row[]
}

function RowStatus({
    row,
    label,
}: {
    readonly row: Row
    readonly label: string
}): ReactNode {
    if ('alert' in row)
        return (
            <StatusChip
                {...ALERT_TYPE_STYLES[row.alert.facts.type]}
                label={label}
            />
        )
    if ('occurrence' in row)
        return (
            <StatusChip
                {...SEVERITY_STYLES[row.occurrence.severity]}
                label={label}
            />
        )
    if ('seq' in row)
        return <StatusChip {...VISIT_STATUS_STYLES[row.status]} label={label} />
    return <RoundStatusChip round={row} />
}

function TableRow({
    row,
    columns,
}: {
    readonly row: Row
    readonly columns: readonly Column<Row>[]
}): ReactNode {
    const { t, formats } = useReportLocale()
    const { hairline } = usePalette()
    const cells = columns.map((column) => ({
        ...column,
        text: formatCell(column.cell(row), formats),
    }))
    const open = (): void => {
        openRow(row)
    }
    // The whole row takes a click. Its button is for keyboards and screen readers.
    return (
        <Touchable
            role="row"
            accessible={false}
            tabIndex={-1}
            style={{ borderTopWidth: 1, borderColor: hairline }}
            onPress={open}
        >
            <View className="flex-row items-center gap-3 pl-gutter">
                {cells.map(({ heading, holds, text }) => (
                    <View
                        key={heading}
                        role="cell"
                        className="flex-row py-2"
                        style={{ flex: SHARES[holds ?? 'text'] }}
                    >
                        {holds === 'status' ? (
                            <RowStatus row={row} label={text} />
                        ) : (
                            <AppText style={{ flex: 1 }}>{text}</AppText>
                        )}
                    </View>
                ))}
                <View role="cell">
                    <IconAction
                        icon="chevron-right"
                        tone="neutral"
                        label={t('reports.open', {
                            row: cells
                                .slice(0, 4)
                                .map(({ text }) => text)
                                .join(', '),
                        })}
                        onPress={open}
                    />
                </View>
            </View>
        </Touchable>
    )
}

/** A report's rows on a wide screen, in the columns of its PDF. */
export function RowsTable({ table, filter, rows }: RowsTableProps): ReactNode {
    const { t } = useReportLocale()
    const { raised } = usePalette()
    const columns = getShownColumns(table, filter, t)
    return (
        <Panel className="">
            <View role="table" aria-label={t(`reports.tables.${table}`)}>
                <View
                    role="row"
                    className="flex-row items-center gap-3 py-3 pl-gutter"
                    style={{ backgroundColor: raised }}
                >
                    {columns.map(({ heading, holds }) => (
                        <AppText
                            key={heading}
                            role="columnheader"
                            variant="labelMedium"
                            tone="neutral"
                            style={{ flex: SHARES[holds ?? 'text'] }}
                        >
                            {heading}
                        </AppText>
                    ))}
                    <View className="min-w-target" />
                </View>
                <GuardedRows>
                    {rows.map((row) => (
                        <TableRow
                            key={getRowKey(row)}
                            row={row}
                            columns={columns}
                        />
                    ))}
                </GuardedRows>
            </View>
        </Panel>
    )
}
