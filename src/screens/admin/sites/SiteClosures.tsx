import { useMutation } from '@tanstack/react-query'
import { type Closure, closuresApi } from '@wardline/domain/plans/closures'
import { DAY } from '@wardline/domain/time/units'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { IconAction } from '../../../components/IconAction'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { QueryView } from '../../../components/QueryView'
import { useServices } from '../../../context/ServicesContext'
import { useApiQuery } from '../../../context/useApiQuery'
import { ignoreNotFound } from '../../../services/apiError'
import { useScheduleFormats } from '../plans/useScheduleFormats'
import { refreshPlanning } from '../shared/planningQueries'
import { TitledPanel } from '../shared/TitledPanel'
import { ClosureDialog } from './ClosureDialog'

interface SiteClosuresProps {
    readonly siteId: string
}

export function SiteClosures({ siteId }: SiteClosuresProps): ReactNode {
    const { t } = useTranslation()
    const { date } = useScheduleFormats()
    const { api, queries, toast } = useServices()
    const [isAdding, setIsAdding] = useState(false)
    const query = useApiQuery(closuresApi.list, { params: { siteId } })
    const removal = useMutation({
        mutationFn: async (closureId: string) => {
            await api
                .call(closuresApi.remove, { params: { siteId, closureId } })
                .catch(ignoreNotFound)
            await refreshPlanning(queries)
            toast(t('schedule.closures.removed'))
        },
    })

    function renderClosure({ id, from, to }: Closure): ReactNode {
        const dates = [...new Set([from, to])].map(date).join(' – ')
        const count = (Date.parse(to) - Date.parse(from)) / DAY + 1
        return (
            <ListRow
                key={id}
                title={dates}
                detail={t('schedule.closures.days', { count })}
                leading={
                    <IconDisc icon="calendar-remove-outline" tone="warn" />
                }
                trailing={
                    <IconAction
                        icon="close"
                        tone="neutral"
                        label={t('schedule.closures.remove', { dates })}
                        disabled={removal.isPending}
                        onPress={() => {
                            removal.mutate(id)
                        }}
                    />
                }
            />
        )
    }

    return (
        <TitledPanel title={t('schedule.closures.title')}>
            <QueryView query={query}>
                {({ closures }) => (
                    <>
                        {closures.length > 0 ? (
                            <View>{closures.map(renderClosure)}</View>
                        ) : (
                            <AppText tone="neutral">
                                {t('schedule.closures.none')}
                            </AppText>
                        )}
                        <ErrorNotice text={removal.error?.message} />
                        <ActionButton
                            kind="outline"
                            icon="plus"
                            label={t('schedule.closures.add')}
                            onPress={() => {
                                setIsAdding(true)
                            }}
                        />
                    </>
                )}
            </QueryView>
            {isAdding && query.data && (
                <ClosureDialog
                    siteId={siteId}
                    today={query.data.today}
                    onDismiss={() => {
                        setIsAdding(false)
                    }}
                />
            )}
        </TitledPanel>
    )
}
