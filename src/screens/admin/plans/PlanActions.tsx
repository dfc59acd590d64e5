import { useMutation } from '@tanstack/react-query'
import { plansApi } from '@wardline/domain/plans/api'
import type { PlanOverview } from '@wardline/domain/plans/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { FormDialog } from '../../../components/forms/FormDialog'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { refreshPlanning } from '../shared/planningQueries'

interface PlanActionsProps {
    readonly plan: PlanOverview
}

export function PlanActions({ plan }: PlanActionsProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const [isPausing, setIsPausing] = useState(false)
    const change = useMutation({
        mutationFn: async (paused: boolean) => {
            await api.call(plansApi.setPaused, {
                params: { planId: plan.id },
                body: { paused },
            })
            await refreshPlanning(queries)
            setIsPausing(false)
        },
    })

    return (
        <>
            {plan.paused && (
                <Notice
                    icon="pause"
                    tone="warn"
                    text={t('schedule.pause.notice')}
                />
            )}
            <View className="flex-row flex-wrap gap-2">
                <ActionButton
                    grow
                    kind={plan.paused ? 'tonal' : 'outline'}
                    icon={plan.paused ? 'play-outline' : 'pause'}
                    label={t(
                        plan.paused
                            ? 'schedule.pause.resume'
                            : 'schedule.pause.action',
                    )}
                    busy={change.isPending && !isPausing}
                    onPress={() => {
                        if (plan.paused) change.mutate(false)
                        else setIsPausing(true)
                    }}
                />
                <ActionButton
                    grow
                    kind="outline"
                    icon="content-copy"
                    label={t('schedule.duplicate.action')}
                    onPress={() => {
                        router.push(`/plans/${plan.id}/duplicate`)
                    }}
                />
            </View>
            {isPausing ? (
                <FormDialog
                    title={t('schedule.pause.title', { name: plan.name })}
                    text={t('schedule.pause.hint')}
                    action={{
                        label: t('schedule.pause.confirm'),
                        busy: change.isPending,
                        onPress: () => {
                            change.mutate(true)
                        },
                    }}
                    error={change.error?.message}
                    onDismiss={() => {
                        change.reset()
                        setIsPausing(false)
                    }}
                />
            ) : (
                <ErrorNotice text={change.error?.message} />
            )}
        </>
    )
}
