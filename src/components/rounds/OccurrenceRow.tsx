import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormats } from '../../i18n/formats'
import { CATEGORY_ICONS, SEVERITY_STYLES } from '../statusStyles'
import { IconDisc } from '../IconDisc'
import { ListRow } from '../ListRow'
import { StatusChip } from '../StatusChip'

interface OccurrenceRowProps {
    readonly occurrence: Pick<
        Occurrence,
        'category' | 'severity' | 'at' | 'nearCheckpoint' | 'timeUnverified'
    >
    readonly clock: SiteClock
    /** For a list that spans more than one round. */
    readonly withDay?: boolean
    readonly onPress?: () => void
}

export function OccurrenceRow({
    occurrence: { category, severity, at, nearCheckpoint, timeUnverified },
    clock,
    withDay,
    onPress,
}: OccurrenceRowProps): ReactNode {
    const { t } = useTranslation()
    const { time, dayAndTime } = useFormats()
    const statusStyle = SEVERITY_STYLES[severity]
    return (
        <ListRow
            title={t(`common.categories.${category}`)}
            detail={[
                (withDay ? dayAndTime : time)(at, clock),
                nearCheckpoint,
                timeUnverified && t('common.timeUnverified'),
            ]
                .filter(Boolean)
                .join(' · ')}
            leading={
                <IconDisc
                    icon={CATEGORY_ICONS[category]}
                    tone={statusStyle.tone}
                />
            }
            trailing={
                <StatusChip
                    {...statusStyle}
                    label={t(`common.severities.${severity}`)}
                />
            }
            onPress={onPress}
        />
    )
}
