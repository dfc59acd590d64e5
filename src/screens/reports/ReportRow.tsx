import type { ReportRows, ReportTable } from '@wardline/domain/reports/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
    ALERT_TYPE_STYLES,
    VISIT_STATUS_STYLES,
} from '../../components/statusStyles'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { RoundCard } from '../../components/RoundCard'
import { OccurrenceRow } from '../../components/rounds/OccurrenceRow'
import { StatusChip } from '../../components/StatusChip'
import { AppText } from '../../components/AppText'
import { formatAlertTitle, formatSelfResolution } from '../../i18n/formatAlert'
import { formatPatrollerNames } from '../../i18n/formatPatrollerNames'
import { useReportLocale } from './useReportLocale'

interface ReportRowProps {
    readonly row: ReportRows[ReportTable]
}

/** Opens the alert or the round's record that is behind a row. */
export function openRow(row: ReportRowProps['row']): void {
    if ('alert' in row) router.push(`/alert/${row.alert.id}`)
    else router.push(`/record/${'round' in row ? row.round.id : row.id}`)
}

export function getRowKey(row: ReportRowProps['row']): string {
    if ('alert' in row) return row.alert.id
    if ('occurrence' in row) return row.occurrence.id
    return 'seq' in row ? `${row.round.id} ${row.seq}` : row.id
}

/** A row of any of the report's tables. It opens the record behind it. */
export function ReportRow({ row }: ReportRowProps): ReactNode {
    const { t, formats } = useReportLocale()
    const open = (): void => {
        openRow(row)
    }

    if ('alert' in row) {
        const { alert, disproof, toAcknowledge, toResolve } = row
        const when = [
            formats.datedMoment(alert.raisedAt, alert.clock),
            alert.site?.name,
        ]
            .filter(Boolean)
            .join(' · ')
        const response = [
            alert.resolved?.outcome &&
                t(`workspace.outcomes.${alert.resolved.outcome}`),
            toAcknowledge !== null &&
                t('reports.acknowledgedIn', {
                    span: formats.exactSpan(toAcknowledge),
                }),
            toResolve !== null &&
                t('reports.resolvedIn', { span: formats.exactSpan(toResolve) }),
            disproof
                ? t(`alerts.selfResolutions.${disproof}`)
                : formatSelfResolution(t, alert),
        ]
            .filter(Boolean)
            .join(' · ')
        return (
            <ListRow
                title={formatAlertTitle(t, alert)}
                detail={`${when}\n${response || t('common.alertStatuses.open')}`}
                leading={<IconDisc {...ALERT_TYPE_STYLES[alert.facts.type]} />}
                onPress={open}
            />
        )
    }
    if ('occurrence' in row) {
        const { occurrence } = row
        return (
            <View>
                <OccurrenceRow
                    occurrence={occurrence}
                    clock={row.clock}
                    withDay
                    onPress={open}
                />
                <View className="gap-2 pb-2 pl-12">
                    <AppText numberOfLines={4}>
                        {occurrence.description}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral">
                        {occurrence.by.name} · {row.siteName}
                    </AppText>
                    {occurrence.photoIds.length > 0 && (
                        <View className="flex-row flex-wrap gap-2">
                            {occurrence.photoIds.map((photoId) => (
                                <StoredPhoto
                                    key={photoId}
                                    photoId={photoId}
                                    copy="thumbnail"
                                    label={t('reports.record.photo')}
                                    style={{ width: 72, height: 56 }}
                                />
                            ))}
                        </View>
                    )}
                </View>
            </View>
        )
    }
    if ('seq' in row) {
        const statusStyle = VISIT_STATUS_STYLES[row.status]
        const context = [
            formats.datedMoment(row.at, row.clock),
            row.siteName,
            ...row.patrollerNames,
        ].join(' · ')
        return (
            <ListRow
                title={row.checkpointName}
                detail={
                    row.skipReason
                        ? `${context}\n${t('alerts.details.quoted', { text: row.skipReason })}`
                        : context
                }
                leading={<IconDisc {...statusStyle} />}
                trailing={
                    <StatusChip
                        {...statusStyle}
                        label={t(`common.visits.${row.status}`)}
                    />
                }
                onPress={open}
            />
        )
    }
    return (
        <RoundCard
            round={row}
            subtitle={`${row.site.name} · ${formatPatrollerNames(row)}`}
            footnote={formats.datedMoment(row.scheduledStart, row.clock)}
            onPress={open}
        />
    )
}
