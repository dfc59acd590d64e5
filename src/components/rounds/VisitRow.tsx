import { metresBetween } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Visit } from '@wardline/domain/rounds/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { METHOD_ICONS, VISIT_STATUS_STYLES } from '../statusStyles'
import { Icon } from '../Icon'
import { IconDisc } from '../IconDisc'
import { ListRow } from '../ListRow'

interface VisitRowProps {
    readonly visit: Visit
    readonly clock: SiteClock
    readonly isNext?: boolean
    readonly showsAuthor?: boolean
    /** Where the patroller is, for the distance still to go. */
    readonly position?: Point | null
    readonly onPress?: () => void
}

export function VisitRow({
    visit: { seq, checkpoint, status, attempt },
    clock,
    isNext,
    showsAuthor,
    position,
    onPress,
}: VisitRowProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()

    function detail(): string {
        const statusLabel = t(`common.visits.${status}`)
        if (attempt)
            return [
                t('patrol.visit.settled', {
                    status: statusLabel,
                    time: formats.time(attempt.at, clock),
                }),
                showsAuthor && attempt.by.name,
                attempt.timeUnverified && t('common.timeUnverified'),
                attempt.skipReason,
            ]
                .filter(Boolean)
                .join(' · ')
        if (!isNext || !position) return statusLabel
        return t('patrol.visit.away', {
            distance: formats.distance(metresBetween(position, checkpoint)),
        })
    }

    const number = (
        <IconDisc
            text={String(seq)}
            tone={isNext ? 'primary' : 'neutral'}
            solid={isNext}
        />
    )
    return (
        <ListRow
            title={checkpoint.name}
            detail={detail()}
            selected={isNext}
            leading={
                status === 'pending' ? (
                    number
                ) : (
                    <IconDisc {...VISIT_STATUS_STYLES[status]} />
                )
            }
            trailing={
                <View className="flex-row gap-1.5">
                    {checkpoint.methods.map((method) => (
                        <Icon
                            key={method}
                            name={METHOD_ICONS[method]}
                            size={18}
                            label={t(`common.methods.${method}`)}
                        />
                    ))}
                </View>
            }
            onPress={onPress}
        />
    )
}
