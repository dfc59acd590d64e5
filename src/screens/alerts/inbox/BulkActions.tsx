import { useMutation } from '@tanstack/react-query'
import { MAX_ALERTS_AT_ONCE } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Named } from '@wardline/domain/api/fields'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { getResolutionDraftOptions, NoteDialog } from '../NoteDialog'
import { useShort } from '../../../theme/useShort'

interface BulkActionsProps {
    readonly checkedIds: string[]
    readonly checkableIds: readonly string[]
    readonly onCheck: (alertIds: string[]) => void
    readonly onDone: () => void
}

function formatUniqueNames(people: readonly Named[]): string {
    return [...new Set(people.map(({ name }) => name))].join(', ')
}

/** Acknowledges or resolves the checked routine alerts together. */
export function BulkActions({
    checkedIds,
    checkableIds,
    onCheck,
    onDone,
}: BulkActionsProps): ReactNode {
    const { t } = useTranslation()
    const isShort = useShort()
    const { alertActions, live, toast } = useServices()
    const { user } = useMembership()
    const [alertsToResolve, setAlertsToResolve] = useState<Alert[] | null>(null)
    const count = checkedIds.length
    const all = checkableIds.slice(0, MAX_ALERTS_AT_ONCE)
    const hasAll = count > 0 && count >= all.length
    const isTooMany = count > MAX_ALERTS_AT_ONCE

    function showResult(
        action: 'acknowledged' | 'resolved',
        alerts: readonly Alert[],
    ): void {
        const actors = alerts.flatMap((alert) => alert[action]?.by ?? [])
        const others = actors.filter(({ id }) => id !== user.id)
        const done = t(`alerts.bulk.${action}`, {
            count: actors.length - others.length,
        })
        toast(
            others.length > 0
                ? t('alerts.bulk.othersFirst', {
                      done,
                      names: formatUniqueNames(others),
                      others: others.length,
                  })
                : done,
        )
        onDone()
    }

    const acknowledgeMutation = useMutation({
        mutationFn: () => alertActions.acknowledgeSeveral(checkedIds),
        onSuccess: ({ alerts }) => {
            showResult('acknowledged', alerts)
        },
    })

    return (
        <>
            <ErrorNotice
                text={
                    isTooMany
                        ? t('alerts.bulk.limit', {
                              count: MAX_ALERTS_AT_ONCE,
                          })
                        : acknowledgeMutation.error?.message
                }
            />
            <View className="flex-row flex-wrap items-center gap-x-2">
                <View className={isShort ? 'grow' : 'flex-1'}>
                    <AppText aria-live="polite" variant="titleSmall">
                        {t('alerts.bulk.count', { count })}
                    </AppText>
                    {!isShort && (
                        <AppText variant="bodySmall" tone="neutral">
                            {t('alerts.bulk.hint')}
                        </AppText>
                    )}
                </View>
                <ActionButton
                    kind="quiet"
                    label={
                        hasAll ? t('alerts.bulk.none') : t('alerts.bulk.all')
                    }
                    onPress={() => {
                        onCheck(hasAll ? [] : all)
                    }}
                />
            </View>
            <View className="flex-row flex-wrap gap-2">
                <ActionButton
                    grow
                    kind="tonal"
                    icon={isShort ? undefined : 'check'}
                    label={t('alerts.actions.acknowledge')}
                    disabled={count === 0 || isTooMany}
                    busy={acknowledgeMutation.isPending}
                    onPress={() => {
                        acknowledgeMutation.mutate()
                    }}
                />
                <ActionButton
                    grow
                    kind="outline"
                    icon={isShort ? undefined : 'check-all'}
                    label={t('alerts.actions.resolve')}
                    disabled={count === 0 || isTooMany}
                    onPress={() => {
                        const { alerts } = live.store.getState()
                        setAlertsToResolve(
                            checkedIds.flatMap((id) => alerts[id] ?? []),
                        )
                    }}
                />
            </View>
            {alertsToResolve && (
                <NoteDialog
                    draft={getResolutionDraftOptions('several')}
                    title={t('alerts.bulk.resolveTitle', {
                        count: alertsToResolve.length,
                    })}
                    text={formatUniqueNames(
                        alertsToResolve.flatMap(
                            ({ patroller }) => patroller ?? [],
                        ),
                    )}
                    label={t('alerts.resolveDialog.label')}
                    hint={t('alerts.resolveDialog.hint')}
                    actionLabel={t('alerts.actions.resolve')}
                    onSave={async (request) => {
                        const ids = alertsToResolve.map(({ id }) => id)
                        showResult(
                            'resolved',
                            (await alertActions.resolveSeveral(ids, request))
                                .alerts,
                        )
                    }}
                    onDismiss={() => {
                        setAlertsToResolve(null)
                    }}
                />
            )}
        </>
    )
}
