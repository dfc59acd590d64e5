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
import { noteDraft, NoteDialog } from '../NoteDialog'

interface BulkActionsProps {
    readonly tickedIds: string[]
    readonly tickableIds: readonly string[]
    readonly onTick: (alertIds: string[]) => void
    readonly onDone: () => void
}

function namesOf(people: readonly Named[]): string {
    return [...new Set(people.map(({ name }) => name))].join(', ')
}

/** Acknowledges or resolves the ticked routine alerts together. */
export function BulkActions({
    tickedIds,
    tickableIds,
    onTick,
    onDone,
}: BulkActionsProps): ReactNode {
    const { t } = useTranslation()
    const { desk, live, toast } = useServices()
    const { user } = useMembership()
    const [resolving, setResolving] = useState<Alert[] | null>(null)
    const count = tickedIds.length
    const all = tickableIds.slice(0, MAX_ALERTS_AT_ONCE)
    const hasAll = count > 0 && count >= all.length
    const isTooMany = count > MAX_ALERTS_AT_ONCE

    function report(
        deed: 'acknowledged' | 'resolved',
        alerts: readonly Alert[],
    ): void {
        const doers = alerts.flatMap((alert) => alert[deed]?.by ?? [])
        const others = doers.filter(({ id }) => id !== user.id)
        const done = t(`alerts.bulk.${deed}`, {
            count: doers.length - others.length,
        })
        toast(
            others.length > 0
                ? t('alerts.bulk.othersFirst', {
                      done,
                      names: namesOf(others),
                      others: others.length,
                  })
                : done,
        )
        onDone()
    }

    const acknowledging = useMutation({
        mutationFn: () => desk.acknowledgeSeveral(tickedIds),
        onSuccess: ({ alerts }) => {
            report('acknowledged', alerts)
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
                        : acknowledging.error?.message
                }
            />
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <AppText aria-live="polite" variant="titleSmall">
                        {t('alerts.bulk.count', { count })}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral">
                        {t('alerts.bulk.hint')}
                    </AppText>
                </View>
                <ActionButton
                    kind="quiet"
                    label={
                        hasAll ? t('alerts.bulk.none') : t('alerts.bulk.all')
                    }
                    onPress={() => {
                        onTick(hasAll ? [] : all)
                    }}
                />
            </View>
            <View className="flex-row flex-wrap gap-2">
                <ActionButton
                    grow
                    kind="tonal"
                    icon="check"
                    label={t('alerts.actions.acknowledge')}
                    disabled={count === 0 || isTooMany}
                    busy={acknowledging.isPending}
                    onPress={() => {
                        acknowledging.mutate()
                    }}
                />
                <ActionButton
                    grow
                    kind="outline"
                    icon="check-all"
                    label={t('alerts.actions.resolve')}
                    disabled={count === 0 || isTooMany}
                    onPress={() => {
                        const { alerts } = live.store.getState()
                        setResolving(
                            tickedIds.flatMap((id) => alerts[id] ?? []),
                        )
                    }}
                />
            </View>
            {resolving && (
                <NoteDialog
                    draft={noteDraft('resolution', 'several')}
                    title={t('alerts.bulk.resolveTitle', {
                        count: resolving.length,
                    })}
                    text={namesOf(
                        resolving.flatMap(({ patroller }) => patroller ?? []),
                    )}
                    label={t('alerts.resolveDialog.label')}
                    hint={t('alerts.resolveDialog.hint')}
                    actionLabel={t('alerts.actions.resolve')}
                    onSave={async (written) => {
                        const ids = resolving.map(({ id }) => id)
                        report(
                            'resolved',
                            (await desk.resolveSeveral(ids, written)).alerts,
                        )
                    }}
                    onDismiss={() => {
                        setResolving(null)
                    }}
                />
            )}
        </>
    )
}
