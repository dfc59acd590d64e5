import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import type { PlanOverview } from '@wardline/domain/plans/schemas'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE } from '@wardline/domain/time/units'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FigureCard } from '../../../components/FigureCard'
import { IconDisc, getInitials } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { QueryView } from '../../../components/QueryView'
import { SiteMap } from '../../../components/map/SiteMap'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { useApiQuery } from '../../../context/useApiQuery'
import { useFormats } from '../../../i18n/formats'
import { DeleteDialog } from '../shared/DeleteDialog'
import { DetailPage } from '../shared/DetailPage'
import { MethodIcons } from '../shared/MethodIcons'
import { createRouteScene } from '../shared/scenes'
import { TitledPanel } from '../shared/TitledPanel'
import { NextRounds } from './NextRounds'
import { PlanActions } from './PlanActions'
import { getActivePatrollers, pickByIds } from './planMembers'
import { useScheduleFormats } from './useScheduleFormats'
import { WeekGrid } from './WeekGrid'

interface PlanDetailProps {
    readonly plan: PlanOverview
    readonly onDeleted?: () => void
}

export function PlanDetail({ plan, onDeleted }: PlanDetailProps): ReactNode {
    const { t } = useTranslation()
    const { api } = useServices()
    const { span } = useFormats()
    const { schedule } = useScheduleFormats()
    const [isDeleting, setIsDeleting] = useState(false)
    const checkpointsQuery = useApiQuery(checkpointsApi.list, {
        params: { siteId: plan.siteId },
    })
    const usersQuery = useApiQuery(usersApi.list)
    const route = pickByIds(
        checkpointsQuery.data?.checkpoints ?? [],
        plan.checkpointIds,
    )
    const patrollers = pickByIds(
        getActivePatrollers(usersQuery.data?.users ?? []),
        plan.assigneeIds,
    )
    const hasRoute = plan.checkpointIds.length > 0
    const edit = {
        label: t('common.edit'),
        onPress: () => {
            router.push(`/plans/${plan.id}/edit`)
        },
    }

    const checkpointRows = route.map(({ id, name, methods }, index) => (
        <ListRow
            key={id}
            title={name}
            leading={
                <IconDisc text={String(index + 1)} tone="neutral" size={32} />
            }
            trailing={<MethodIcons methods={methods} />}
        />
    ))
    const patrollerRows = patrollers.map(({ id, displayName }) => (
        <ListRow
            key={id}
            title={displayName}
            leading={
                <IconDisc text={getInitials(displayName)} tone="primary" />
            }
        />
    ))
    return (
        <DetailPage
            kind="plans"
            title={plan.name}
            subtitle={plan.siteName}
            map={<SiteMap scene={createRouteScene(route)} fitKey={plan.id} />}
            aside={
                hasRoute && (
                    <TitledPanel title={t('admin.plans.route')}>
                        <QueryView query={checkpointsQuery}>
                            {() => <View>{checkpointRows}</View>}
                        </QueryView>
                    </TitledPanel>
                )
            }
            onEdit={edit.onPress}
            onDelete={() => {
                setIsDeleting(true)
            }}
        >
            {!hasRoute && (
                <Notice
                    icon="map-marker-off-outline"
                    tone="warn"
                    text={t('admin.plans.noCheckpointsHint')}
                    action={edit}
                />
            )}
            {!plan.staffed && plan.nextStart !== null && (
                <Notice
                    icon="account-alert-outline"
                    tone="bad"
                    text={t('admin.plans.unstaffedHint')}
                    action={edit}
                />
            )}
            <PlanActions plan={plan} />
            <FigureCard
                figures={[
                    {
                        label: t('admin.sites.checkpoints'),
                        value: plan.checkpointIds.length,
                    },
                    {
                        label: t('admin.plans.windowShort'),
                        value: span(plan.windowMin * MINUTE),
                    },
                    {
                        label: t('admin.plans.gapShort'),
                        value: span(plan.maxGapMin * MINUTE),
                    },
                ]}
            />
            <TitledPanel title={schedule(plan.recurrence)}>
                <WeekGrid
                    recurrence={plan.recurrence}
                    windowMin={plan.windowMin}
                />
            </TitledPanel>
            {hasRoute && !plan.paused && (
                <TitledPanel title={t('admin.plans.nextRounds')}>
                    <NextRounds
                        planId={plan.id}
                        siteId={plan.siteId}
                        recurrence={plan.recurrence}
                        windowMin={plan.windowMin}
                    />
                </TitledPanel>
            )}
            {plan.staffed && (
                <TitledPanel title={t('admin.plans.patrollers')}>
                    <QueryView query={usersQuery}>
                        {() => <View>{patrollerRows}</View>}
                    </QueryView>
                </TitledPanel>
            )}
            {isDeleting && (
                <DeleteDialog
                    kind="plans"
                    name={plan.name}
                    remove={() =>
                        api.call(plansApi.remove, {
                            params: { planId: plan.id },
                        })
                    }
                    onDeleted={onDeleted}
                    onDismiss={() => {
                        setIsDeleting(false)
                    }}
                />
            )}
        </DetailPage>
    )
}
