import { useMutation } from '@tanstack/react-query'
import type { Named } from '@wardline/domain/api/fields'
import { welfareApi } from '@wardline/domain/welfare/api'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { useServices } from '../../context/ServicesContext'
import { isActiveEmergency } from '../../stores/liveStore'
import { CheckRow } from './CheckRow'
import { RaiseDialog } from './RaiseDialog'
import { useListedChecks } from './useListedChecks'

interface PatrollerWelfareProps {
    readonly patroller: Named
    /** The round that the operator is looking at. */
    readonly roundId?: string | null
}

/** What a desk can do for one patroller, and how their checks stand. The buttons come first, so no answer moves them. */
export function PatrollerWelfare({
    patroller,
    roundId = null,
}: PatrollerWelfareProps): ReactNode {
    const { t } = useTranslation()
    const { api, live } = useServices()
    const { id: patrollerId } = patroller
    const [isRaising, setIsRaising] = useState(false)
    const checks = useListedChecks().filter(
        (check) => check.patroller.id === patrollerId,
    )
    const emergencyId = useStore(
        live.store,
        ({ alerts }) =>
            Object.values(alerts)
                .filter(isActiveEmergency)
                .find((alert) => alert.patroller?.id === patrollerId)?.id,
    )
    const ask = useMutation({
        networkMode: 'always',
        mutationFn: async () => {
            const body = { clientId: randomUUID(), patrollerId, roundId }
            await live.requestRecord(() => api.call(welfareApi.ask, { body }))
        },
    })

    return (
        <View role="group" aria-label={patroller.name} className="gap-2">
            {emergencyId ? (
                <ActionButton
                    kind="danger"
                    icon="alarm-light"
                    label={t('causes.raise.open')}
                    onPress={() => {
                        router.push(`/alert/${emergencyId}`)
                    }}
                />
            ) : (
                <View className="flex-row flex-wrap gap-2">
                    <ActionButton
                        grow
                        kind="tonal"
                        label={t('welfare.desk.ask')}
                        busy={ask.isPending}
                        disabled={checks.some(
                            ({ reason, endedAt }) =>
                                reason !== 'timer' && endedAt === null,
                        )}
                        onPress={ask.mutate}
                    />
                    <ActionButton
                        grow
                        kind="danger"
                        label={t('causes.raise.action')}
                        onPress={() => {
                            setIsRaising(true)
                        }}
                    />
                </View>
            )}
            <ErrorNotice text={ask.error?.message} />
            {checks.map((check) => (
                <CheckRow key={check.id} check={check} />
            ))}
            {isRaising && (
                <RaiseDialog
                    patroller={patroller}
                    roundId={roundId}
                    onDismiss={() => {
                        setIsRaising(false)
                    }}
                />
            )}
        </View>
    )
}
