import { usersApi } from '@wardline/domain/accounts/usersApi'
import {
    extraRoundDraft,
    type RunnablePlan,
    scheduleApi,
} from '@wardline/domain/rounds/scheduleApi'
import { isWalkedBy } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { AppText } from '../../../components/AppText'
import { FormDialog } from '../../../components/forms/FormDialog'
import { SelectField } from '../../../components/forms/SelectField'
import { TextField } from '../../../components/forms/TextField'
import { QueryView } from '../../../components/QueryView'
import { useServices } from '../../../context/ServicesContext'
import { useApiQuery } from '../../../context/useApiQuery'
import { useDraft } from '../../../context/useDraft'
import { useFormats } from '../../../i18n/formats'
import { getActivePatrollers } from '../../admin/plans/planMembers'
import { combineQueries } from '../../admin/shared/planningQueries'
import { CheckpointChoices } from './CheckpointChoices'

interface RunNowDialogProps {
    readonly onSent: (roundId: string) => void
    readonly onDismiss: () => void
}

export function RunNowDialog({
    onSent,
    onDismiss,
}: RunNowDialogProps): ReactNode {
    const { t } = useTranslation()
    const { span } = useFormats()
    const { api, board, queries } = useServices()
    const query = combineQueries(
        useApiQuery(scheduleApi.runnablePlans),
        useApiQuery(usersApi.list),
    )
    const { plans = [], users = [] } = query.data ?? {}
    const rounds = useStore(board.store, (state) => state.rounds)
    // The same request goes under the same id, so trying again after a lost reply makes no second round.
    const [clientIds] = useState(() => new Map<string, string>())
    const draft = useDraft(extraRoundDraft, { checkpointIds: [], message: '' })
    const { control } = draft
    const [planId, patrollerId] = useWatch({
        control,
        name: ['planId', 'patrollerId'],
    })
    const checkpoints = useController({ control, name: 'checkpointIds' })
    const findPlan = (wanted: string): RunnablePlan | undefined =>
        plans.find(({ id }) => id === wanted)
    const plan = findPlan(planId)

    function describeBusy(userId: string): string | undefined {
        const round = rounds?.find(
            (other) =>
                other.status === 'in_progress' && isWalkedBy(other, userId),
        )
        return (
            round &&
            t('schedule.extra.busy', {
                round: round.name,
                site: round.site.name,
            })
        )
    }

    function send(): void {
        draft.submit(async (request) => {
            const key = JSON.stringify(request)
            const clientId = clientIds.get(key) ?? randomUUID()
            clientIds.set(key, clientId)
            const round = await api
                .call(scheduleApi.runNow, { body: { ...request, clientId } })
                .catch((error: unknown) => {
                    void queries.refresh(
                        scheduleApi.runnablePlans,
                        usersApi.list,
                    )
                    throw error
                })
            board.applyRound(round)
            onSent(round.id)
        })
    }

    const fields = (
        <>
            <SelectField
                control={control}
                name="planId"
                label={t('schedule.extra.plan')}
                options={plans.map(({ id, name, site }) => ({
                    id,
                    name,
                    detail: site.name,
                }))}
                hint={
                    plan &&
                    t('schedule.extra.window', {
                        site: plan.site.name,
                        span: span(plan.windowMin * MINUTE),
                    })
                }
                onPicked={(picked) => {
                    checkpoints.field.onChange(
                        findPlan(picked)?.checkpoints.map(({ id }) => id),
                    )
                }}
            />
            {plan && (
                <CheckpointChoices
                    checkpoints={plan.checkpoints}
                    chosen={checkpoints.field.value}
                    error={checkpoints.fieldState.error?.message}
                    onChange={checkpoints.field.onChange}
                />
            )}
            <SelectField
                control={control}
                name="patrollerId"
                label={t('reports.patroller')}
                options={getActivePatrollers(users).map(
                    ({ id, displayName }) => ({
                        id,
                        name: displayName,
                        detail: describeBusy(id),
                    }),
                )}
                hint={describeBusy(patrollerId)}
            />
            <TextField
                multiline
                control={control}
                name="message"
                label={t('schedule.extra.message')}
            />
        </>
    )
    return (
        <FormDialog
            title={t('schedule.extra.action')}
            text={t('schedule.extra.hint')}
            action={
                plans.length > 0
                    ? {
                          label: t('schedule.extra.send'),
                          busy: draft.saving,
                          onPress: send,
                      }
                    : undefined
            }
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onDismiss}
        >
            <QueryView query={query}>
                {() =>
                    plans.length > 0 ? (
                        fields
                    ) : (
                        <AppText>{t('schedule.extra.noPlans')}</AppText>
                    )
                }
            </QueryView>
        </FormDialog>
    )
}
