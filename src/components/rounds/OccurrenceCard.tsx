import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { Panel } from '../Panel'
import { StoredPhoto } from '../photos/StoredPhoto'
import { AppText } from '../AppText'
import { OccurrenceRow } from './OccurrenceRow'

interface OccurrenceCardProps {
    readonly occurrence: Occurrence
    readonly clock: SiteClock
    /** Its actions. */
    readonly children?: ReactNode
}

export function OccurrenceCard({
    occurrence,
    clock,
    children,
}: OccurrenceCardProps): ReactNode {
    const { t } = useTranslation()
    const { time } = useFormats()
    const { description, photoIds, editedAt } = occurrence
    const category = t(`common.categories.${occurrence.category}`)
    return (
        <Panel className="gap-2 px-gutter pb-gutter pt-2">
            <OccurrenceRow occurrence={occurrence} clock={clock} />
            <AppText>{description}</AppText>
            {photoIds.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {photoIds.map((photoId, index) => (
                        <StoredPhoto
                            key={photoId}
                            photoId={photoId}
                            copy="thumbnail"
                            label={t('occurrences.photoLabel', {
                                category,
                                number: index + 1,
                            })}
                            style={{ width: 76, height: 76 }}
                        />
                    ))}
                </View>
            )}
            {editedAt !== null && (
                <AppText variant="bodySmall" tone="neutral">
                    {t('occurrences.edited', { time: time(editedAt, clock) })}
                </AppText>
            )}
            {children}
        </Panel>
    )
}
