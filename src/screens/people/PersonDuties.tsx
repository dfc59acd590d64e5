import type { Colleague } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { AppText } from '../../components/AppText'
import { QueryView } from '../../components/QueryView'
import { useApiQuery } from '../../context/useApiQuery'
import { SettingsGroup } from '../account/SettingsGroup'
import { PlanRow } from '../admin/plans/PlanRow'
import { combineQueries } from '../admin/shared/planningQueries'
import { CoverDialog } from '../cover/CoverDialog'
import { CoverRow } from '../cover/CoverRow'
import { useCovers } from '../cover/useCovers'
import { UnstaffedRoundsNotice } from './UnstaffedRoundsNotice'
import { useCommitments } from './useCommitments'

interface PersonDutiesProps {
    readonly person: Colleague
}

function RoundsLeftBehind({ person: { id } }: PersonDutiesProps): ReactNode {
    const { data } = useCommitments(id)
    return (
        data && (
            <UnstaffedRoundsNotice
                userId={id}
                rounds={data.roundsLeftWithNobody}
            />
        )
    )
}

/** Someone's plans and cover. One who no longer patrols may still be named in them. */
export function PersonDuties({ person }: PersonDutiesProps): ReactNode {
    const { t } = useTranslation()
    const [isCovering, setIsCovering] = useState(false)
    const query = combineQueries(useApiQuery(plansApi.list), useCovers())
    const { id } = person
    const patrols = person.active && person.role === 'patroller'
    const plans = (query.data?.plans ?? []).filter(({ assigneeIds }) =>
        assigneeIds.includes(id),
    )
    const covers = (query.data?.covers ?? []).filter(
        ({ absent, replacement }) => absent.id === id || replacement.id === id,
    )

    const rows = (
        <View>
            {plans.length === 0 && (
                <AppText tone="neutral">{t('schedule.duties.none')}</AppText>
            )}
            {plans.map((plan) => (
                <PlanRow
                    key={plan.id}
                    plan={plan}
                    title={`${plan.name} · ${plan.siteName}`}
                    onOpen={(planId) => {
                        router.push(`/plans/${planId}`)
                    }}
                />
            ))}
            {covers.map((cover) => (
                <CoverRow key={cover.id} cover={cover} />
            ))}
        </View>
    )
    return (
        <>
            {!patrols && <RoundsLeftBehind person={person} />}
            {(patrols || plans.length + covers.length > 0) && (
                <SettingsGroup title={t('schedule.duties.title')}>
                    <QueryView query={query}>{() => rows}</QueryView>
                    <ActionButton
                        kind="tonal"
                        icon="account-switch-outline"
                        label={t('schedule.cover.add')}
                        onPress={() => {
                            setIsCovering(true)
                        }}
                    />
                </SettingsGroup>
            )}
            {isCovering && (
                <CoverDialog
                    absentId={id}
                    onDismiss={() => {
                        setIsCovering(false)
                    }}
                />
            )}
        </>
    )
}
