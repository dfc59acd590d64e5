import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../../../components/IconAction'
import { IconDisc, getInitials } from '../../../components/IconDisc'
import { GuardedRows } from '../../../components/PressGuard'
import { SectionTitle } from '../../../components/SectionTitle'
import { AppText } from '../../../components/AppText'
import {
    useAlertPosition,
    useBoard,
    usePositions,
} from '../../../context/live/useBoard'
import { useIsStale } from '../../../context/live/useIsStale'
import { useApiQuery } from '../../../context/useApiQuery'
import { useFormats } from '../../../i18n/formats'
import { isOnPatrol } from '../../../services/live/roundUrgency'
import { ElapsedTime } from '../../../components/desk/ElapsedTime'
import type { ThreadTarget } from '../../messages/usePanelThread'
import { useCall } from './useCall'

const MAX_PATROLLERS = 3

interface NearestPatrollersProps {
    readonly alert: Alert
    readonly onMessage: (target: ThreadTarget) => void
}

export function NearestPatrollers({
    alert,
    onMessage,
}: NearestPatrollersProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const call = useCall(alert)
    const users = useApiQuery(usersApi.list).data?.users
    const positions = usePositions()
    const board = useBoard()
    const isStale = useIsStale(board)
    const to = useAlertPosition(alert)
    if (!board.data || !to) return null

    const others = board.data
        .filter(isOnPatrol)
        .filter(({ round }) => round.patroller?.id !== alert.patroller?.id)
    const nearest = others
        .flatMap(({ round: { id, patroller } }) => {
            const position = positions.get(id)
            if (!position || !patroller) return []
            return {
                threadId: id,
                patroller,
                seenAt: position.at,
                metres: metresBetween(position, to),
            }
        })
        .sort((one, other) => one.metres - other.metres)
        .slice(0, MAX_PATROLLERS)

    return (
        <View className="gap-1">
            <SectionTitle>{t('alerts.details.nearest')}</SectionTitle>
            {nearest.length === 0 && (
                <AppText tone="neutral">
                    {t(
                        others.length > 0 || isStale
                            ? 'desk.nobodyLocated'
                            : 'alerts.details.nobodyNear',
                    )}
                </AppText>
            )}
            <GuardedRows>
                {nearest.map(
                    ({ threadId, patroller: { id, name }, seenAt, metres }) => {
                        const phone = users?.find(
                            (user) => user.id === id,
                        )?.phone
                        return (
                            <View
                                key={threadId}
                                className="-mr-3 flex-row items-center"
                            >
                                <IconDisc
                                    text={getInitials(name)}
                                    tone="primary"
                                />
                                <View className="flex-1 pl-3">
                                    <AppText
                                        variant="titleSmall"
                                        numberOfLines={1}
                                    >
                                        {name}
                                    </AppText>
                                    <AppText
                                        variant="bodySmall"
                                        tone="neutral"
                                        tabular
                                    >
                                        {t('alerts.details.away', {
                                            distance: distance(metres),
                                        })}{' '}
                                        ·{' '}
                                        <ElapsedTime since={seenAt} as="ago" />
                                    </AppText>
                                </View>
                                {phone ? (
                                    <IconAction
                                        icon="phone-outline"
                                        size={20}
                                        tone="primary"
                                        label={t('alerts.actions.callName', {
                                            name,
                                        })}
                                        onPress={() => {
                                            call({
                                                role: 'patroller',
                                                name,
                                                number: phone,
                                            })
                                        }}
                                    />
                                ) : null}
                                <IconAction
                                    icon="message-text-outline"
                                    size={20}
                                    tone="primary"
                                    label={t('alerts.actions.messageName', {
                                        name,
                                    })}
                                    onPress={() => {
                                        onMessage({
                                            threadId,
                                            name,
                                            addressee: { id, name },
                                        })
                                    }}
                                />
                            </View>
                        )
                    },
                )}
            </GuardedRows>
        </View>
    )
}
