import type { Callee } from '@wardline/domain/alerts/callee'
import { deskApi, type RoundPatroller } from '@wardline/domain/rounds/deskApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePhoneFormat } from '../../context/phoneFormat/usePhoneFormat'
import { useApiQuery } from '../../context/useApiQuery'
import { ActionButton } from '../ActionButton'
import { getInitials, IconDisc } from '../IconDisc'
import { ListRow } from '../ListRow'
import { GuardedRows } from '../PressGuard'
import { SectionTitle } from '../SectionTitle'

interface RoundCallListProps {
    readonly roundId: string
    readonly onCall: (callee: Callee) => void
}

function Row({
    name,
    phone,
    active,
    onCall,
}: RoundPatroller & Pick<RoundCallListProps, 'onCall'>): ReactNode {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    return (
        <ListRow
            leading={
                <IconDisc
                    text={getInitials(name)}
                    tone={active ? 'primary' : 'neutral'}
                />
            }
            title={name}
            detail={[
                phone ? formatPhone(phone) : t('alerts.details.noPhone'),
                !active && t('serious.call.inactive'),
            ]
                .filter(Boolean)
                .join('\n')}
            trailing={
                phone ? (
                    <ActionButton
                        kind="tonal"
                        icon="phone"
                        label={t('alerts.actions.call')}
                        accessibilityLabel={t('alerts.actions.callName', {
                            name,
                        })}
                        onPress={() => {
                            onCall({ role: 'patroller', name, number: phone })
                        }}
                    />
                ) : null
            }
        />
    )
}

/** The assignees of a round that nobody has started, each with Call. */
export function RoundCallList({
    roundId,
    onCall,
}: RoundCallListProps): ReactNode {
    const { t } = useTranslation()
    const { data } = useApiQuery(deskApi.patrollers, { params: { roundId } })
    if (!data?.patrollers.length) return null
    return (
        <View className="gap-1">
            <SectionTitle>{t('desk.round.patrollers')}</SectionTitle>
            <GuardedRows>
                {data.patrollers.map((patroller) => (
                    <Row key={patroller.id} {...patroller} onCall={onCall} />
                ))}
            </GuardedRows>
        </View>
    )
}
