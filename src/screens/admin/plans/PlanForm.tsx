import type { User } from '@wardline/domain/accounts/schemas'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Edit } from '@wardline/domain/api/edits'
import { plansApi } from '@wardline/domain/plans/api'
import {
    planForm,
    type PlanFormValues,
    toPlanFormValues,
} from '@wardline/domain/plans/forms'
import {
    MAX_PLAN_CHECKPOINTS,
    type Plan,
    type PlanDraft,
} from '@wardline/domain/plans/schemas'
import { checkpointsApi } from '@wardline/domain/sites/api'
import type { Checkpoint, SiteOverview } from '@wardline/domain/sites/schemas'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAnimatedRef } from 'react-native-reanimated'
import { ActionButton } from '../../../components/ActionButton'
import { ConflictDialog } from '../../../components/forms/ConflictDialog'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { TextField } from '../../../components/forms/TextField'
import { Notice } from '../../../components/Notice'
import { Panel } from '../../../components/Panel'
import { leavePage } from '../../../components/shell/PageHeader'
import { useServices } from '../../../context/ServicesContext'
import { useRecordDraft } from '../../../context/useRecordDraft'
import { ErrorSummary } from '../shared/ErrorSummary'
import { MapPage, type ScrollRef } from '../shared/MapPage'
import { useAfterSave } from '../shared/useAfterSave'
import { createRouteScene } from '../shared/scenes'
import { DraftPreview } from './DraftPreview'
import { LimitFields } from './LimitFields'
import { PatrollerFields } from './PatrollerFields'
import { pickByIds } from './planMembers'
import { RouteFields } from './RouteFields'
import { ScheduleFields } from './ScheduleFields'
import { useScheduleFormats, WEEKDAYS } from './useScheduleFormats'

interface PlanFormProps {
    readonly site: SiteOverview
    readonly checkpoints: readonly Checkpoint[]
    readonly patrollers: readonly User[]
    readonly plan?: Plan
    /** What a new plan opens with. */
    readonly template?: PlanDraft
}

/** Checkpoints are usually registered on a walk round the site, so their order is a good first route. */
function createDefaultPlan(
    siteId: string,
    checkpoints: readonly Checkpoint[],
): PlanDraft {
    return {
        siteId,
        name: '',
        checkpointIds: checkpoints
            .slice(0, MAX_PLAN_CHECKPOINTS)
            .map(({ id }) => id),
        recurrence: { type: 'daily', weekdays: WEEKDAYS, times: [] },
        windowMin: 60,
        maxGapMin: 15,
        assigneeIds: [],
    }
}

export function PlanForm({
    site,
    checkpoints,
    patrollers,
    plan,
    template,
}: PlanFormProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const afterSave = useAfterSave()
    const { schedule } = useScheduleFormats()
    const [clientId] = useState(randomUUID)
    const scrollRef: ScrollRef = useAnimatedRef()
    const toValues = (record: PlanDraft): PlanFormValues =>
        toPlanFormValues(record, site.today)
    const draft = useRecordDraft(planForm, {
        blank: toValues(template ?? createDefaultPlan(site.id, checkpoints)),
        cached: plan,
        read: async () => {
            const { plans } = await queries.fetch(plansApi.list)
            return plans.find(({ id }) => id === plan?.id)
        },
        toValues,
    })
    const { control } = draft
    const route = pickByIds(
        checkpoints,
        useWatch({ control, name: 'checkpointIds' }),
    )

    // A list is saved as it is shown: no deleted checkpoint, and nobody who was deactivated.
    function withShownMembers<Body extends Edit<PlanDraft>>(body: Body): Body {
        return {
            ...body,
            checkpointIds:
                body.checkpointIds &&
                pickByIds(checkpoints, body.checkpointIds).map(({ id }) => id),
            assigneeIds:
                body.assigneeIds &&
                pickByIds(patrollers, body.assigneeIds).map(({ id }) => id),
        }
    }

    async function save(
        whole: PlanDraft,
        edit: Edit<PlanDraft>,
    ): Promise<void> {
        const saving = plan
            ? api.call(plansApi.update, {
                  params: { planId: plan.id },
                  body: withShownMembers(edit),
              })
            : api.call(plansApi.create, {
                  body: { ...withShownMembers(whole), clientId },
              })
        await saving.catch((error: unknown) => {
            // Another admin may have removed one just now, and the next try should know.
            void queries.refresh(checkpointsApi.list, usersApi.list)
            throw error
        })
        await afterSave(t('admin.plans.saved'), leavePage)
    }

    const labels = {
        siteId: site.name,
        name: t('admin.name'),
        checkpointIds: t('admin.plans.route'),
        recurrence: t('admin.plans.schedule'),
        windowMin: t('admin.plans.windowShort'),
        maxGapMin: t('admin.plans.gapShort'),
        assigneeIds: t('admin.plans.patrollers'),
    }
    return (
        <MapPage
            title={
                plan ? t('admin.plans.editTitle') : t('admin.plans.newTitle')
            }
            subtitle={site.name}
            scrollRef={scrollRef}
            map={{ scene: createRouteScene(route), fitKey: site.id }}
            footer={
                <>
                    <ErrorSummary draft={draft} labels={labels} />
                    <ActionButton
                        icon="check"
                        label={t('admin.plans.save')}
                        busy={draft.saving}
                        onPress={() => {
                            draft.submit(save)
                        }}
                    />
                </>
            }
        >
            <DiscardGuard when={draft.unsaved} />
            {draft.conflict && (
                <ConflictDialog
                    conflict={draft.conflict}
                    labels={labels}
                    formats={{
                        checkpointIds: ({ checkpointIds }) =>
                            pickByIds(checkpoints, checkpointIds)
                                .map(({ name }) => name)
                                .join(', '),
                        recurrence: ({ recurrence }) =>
                            schedule(recurrence, Infinity),
                        assigneeIds: ({ assigneeIds }) =>
                            pickByIds(patrollers, assigneeIds)
                                .map(({ displayName }) => displayName)
                                .join(', '),
                    }}
                />
            )}
            {plan && (
                <Notice
                    icon="information-outline"
                    tone="primary"
                    text={t('admin.plans.editScope')}
                />
            )}
            <Panel>
                <TextField control={control} name="name" label={labels.name} />
            </Panel>
            <RouteFields
                control={control}
                checkpoints={checkpoints}
                scrollRef={scrollRef}
            />
            <ScheduleFields control={control} timeZone={site.timeZone} />
            <LimitFields control={control} />
            <PatrollerFields control={control} patrollers={patrollers} />
            <DraftPreview control={control} planId={plan?.id} />
        </MapPage>
    )
}
