import { useMutation } from '@tanstack/react-query'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { parseWallTime } from '@wardline/domain/reports/range'
import type { Cover } from '@wardline/domain/rounds/cover'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { IconAction } from '../../components/IconAction'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { useServices } from '../../context/ServicesContext'
import { useFormats } from '../../i18n/formats'
import { ignoreNotFound } from '../../services/apiError'

/** A cover's times are on the wall clock already. */
const AS_WRITTEN = { timeZone: 'UTC', offsetMin: 0, change: null }

interface CoverRowProps {
    readonly cover: Cover
}

export function CoverRow({ cover }: CoverRowProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const { api, queries, toast } = useServices()
    const [isEnding, setIsEnding] = useState(false)
    const names = {
        absent: cover.absent.name,
        replacement: cover.replacement.name,
    }
    const ending = useMutation({
        mutationFn: async () => {
            await api
                .call(coversApi.remove, { params: { coverId: cover.id } })
                .catch(ignoreNotFound)
            toast(t('schedule.cover.ended'))
            await queries.refresh(coversApi.list, usersApi.commitments)
        },
    })

    return (
        <>
            <ListRow
                title={t('schedule.cover.summary', names)}
                detail={[cover.from, cover.to]
                    .map((end) => dayAndTime(parseWallTime(end), AS_WRITTEN))
                    .join(' – ')}
                leading={
                    <IconDisc icon="account-switch-outline" tone="primary" />
                }
                trailing={
                    <IconAction
                        icon="close"
                        tone="neutral"
                        label={t('schedule.cover.endFor', names)}
                        onPress={() => {
                            setIsEnding(true)
                        }}
                    />
                }
            />
            {isEnding && (
                <FormDialog
                    title={t('schedule.cover.endTitle')}
                    text={t('schedule.cover.endHint', names)}
                    action={{
                        label: t('schedule.cover.end'),
                        destructive: true,
                        busy: ending.isPending,
                        onPress: ending.mutate,
                    }}
                    error={ending.error?.message}
                    onDismiss={() => {
                        setIsEnding(false)
                    }}
                />
            )}
        </>
    )
}
