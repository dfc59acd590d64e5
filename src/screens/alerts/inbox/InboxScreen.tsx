import { alertsApi, type InboxFilter } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconAction } from '../../../components/IconAction'
import { QueryView } from '../../../components/QueryView'
import { MoreButton } from '../../../components/MoreButton'
import { StatusMessage } from '../../../components/StatusMessage'
import { GuardedRows, PressScope } from '../../../components/PressGuard'
import { Page } from '../../../components/shell/Page'
import { SplitView } from '../../../components/shell/SplitView'
import { useUnresolvedAlerts } from '../../../context/live/useAlerts'
import { useChosenSite } from '../../../context/live/useBoard'
import { useWaitingAlerts } from '../../../context/live/useSiteLists'
import { useServices } from '../../../context/ServicesContext'
import { usePagedQuery } from '../../../context/useApiQuery'
import { isEmergency, isTruncated } from '../../../stores/liveStore'
import { useWide } from '../../../theme/useWide'
import { HiddenAlertsNotice } from '../../../components/desk/HiddenAlertsNotice'
import { CappedList } from '../../../components/desk/CappedList'
import { useExtraWide } from '../../../components/desk/useExtraWide'
import { AlertWorkspace } from '../details/AlertWorkspace'
import { useResolveDialog } from '../details/useResolveDialog'
import { useWorkspaceColumns } from '../details/useWorkspaceColumns'
import { InboxCard } from './InboxCard'
import { InboxFilters } from './InboxFilters'
import { NoAlerts } from './NoAlerts'
import { BulkActions } from './BulkActions'

const LIST_WIDTH = 400

interface HistoryProps {
    readonly filter: InboxFilter
    readonly whenEmpty: ReactNode
    readonly children: (alert: Alert) => ReactNode
}

function History({ filter, whenEmpty, children }: HistoryProps): ReactNode {
    const pages = usePagedQuery(alertsApi.inbox, {
        query: { ...filter, siteId: useChosenSite() },
    })
    return (
        <>
            <QueryView query={pages}>
                {(alerts) =>
                    alerts.length > 0 ? (
                        <GuardedRows>
                            {alerts.map((alert) => children(alert))}
                        </GuardedRows>
                    ) : (
                        whenEmpty
                    )
                }
            </QueryView>
            <MoreButton pages={pages} />
        </>
    )
}

/** Unresolved alerts come from the live feed, with emergencies on top. History is paged from the server. */
export function InboxScreen(): ReactNode {
    const { t } = useTranslation()
    const { queries } = useServices()
    const isWide = useWide()
    const mapPlacement = useExtraWide() ? 'beside' : 'within'
    const columns = useWorkspaceColumns(LIST_WIDTH)
    const unresolved = useUnresolvedAlerts()
    const waiting = useWaitingAlerts()
    const [filter, setFilter] = useState<InboxFilter>({ status: 'unresolved' })
    const [openId, setOpenId] = useState<string | null>(null)
    const [checked, setChecked] = useState<string[] | null>(null)
    const { dialog, beginResolving } = useResolveDialog(openId)

    const { type, status = 'unresolved' } = filter
    const matching = (waiting.data ?? []).filter(
        (alert) =>
            (!type || alert.facts.type === type) &&
            (status === 'unresolved' || alert.status === status),
    )
    const checkableIds = matching
        .filter((alert) => !isEmergency(alert))
        .map(({ id }) => id)
    const checkedIds = checkableIds.filter((id) => checked?.includes(id))
    const isPaged =
        isTruncated(unresolved) ||
        filter.status === undefined ||
        filter.status === 'resolved'
    const elsewhere = waiting.elsewhere.length
    const whenEmpty = <NoAlerts filter={filter} onChange={setFilter} />
    const [mostUrgent] = matching
    if (openId === null && mostUrgent) setOpenId(mostUrgent.id)

    function open(alertId: string): void {
        if (isWide) setOpenId(alertId)
        else router.push(`/alert/${alertId}`)
    }

    function toggle(alertId: string): void {
        setChecked(
            checkedIds.includes(alertId)
                ? checkedIds.filter((id) => id !== alertId)
                : [...checkedIds, alertId],
        )
    }

    function renderCard(alert: Alert): ReactNode {
        const checkable = checked !== null && checkableIds.includes(alert.id)
        return (
            <InboxCard
                key={alert.id}
                alert={alert}
                checkable={checkable}
                selected={
                    checkable
                        ? checkedIds.includes(alert.id)
                        : isWide && alert.id === openId
                }
                onPress={checkable ? toggle : open}
            />
        )
    }

    return (
        <SplitView
            listWidth={LIST_WIDTH}
            detail={
                openId ? (
                    <AlertWorkspace
                        key={openId}
                        alertId={openId}
                        columns={columns}
                        mapPlacement={mapPlacement}
                        onResolve={beginResolving}
                    />
                ) : (
                    <StatusMessage
                        icon="bell-outline"
                        tone="neutral"
                        title={t('alerts.inbox.chooseTitle')}
                        hint={t('alerts.inbox.chooseHint')}
                    />
                )
            }
        >
            <Page
                title={t('common.destinations.alerts')}
                actions={
                    (checked !== null || checkableIds.length > 1) && (
                        <IconAction
                            icon={
                                checked
                                    ? 'close'
                                    : 'checkbox-multiple-marked-outline'
                            }
                            label={
                                checked
                                    ? t('alerts.bulk.end')
                                    : t('alerts.bulk.begin')
                            }
                            onPress={() => {
                                setChecked(checked ? null : [])
                            }}
                        />
                    )
                }
                footer={
                    checked && (
                        <BulkActions
                            checkedIds={checkedIds}
                            checkableIds={checkableIds}
                            onCheck={setChecked}
                            onDone={() => {
                                setChecked(null)
                            }}
                        />
                    )
                }
                onRefresh={() =>
                    Promise.all([
                        waiting.refetch(),
                        queries.refresh(alertsApi.inbox, alertsApi.counts),
                    ])
                }
            >
                <InboxFilters filter={filter} onChange={setFilter} />
                {elsewhere > 0 && <HiddenAlertsNotice count={elsewhere} />}
                <PressScope resetKey={String(elsewhere > 0)}>
                    {isPaged ? (
                        <History filter={filter} whenEmpty={whenEmpty}>
                            {renderCard}
                        </History>
                    ) : (
                        <QueryView query={waiting}>
                            {() =>
                                matching.length > 0 ? (
                                    <CappedList items={matching}>
                                        {renderCard}
                                    </CappedList>
                                ) : (
                                    whenEmpty
                                )
                            }
                        </QueryView>
                    )}
                </PressScope>
                {dialog}
            </Page>
        </SplitView>
    )
}
