import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../AppText'

interface ExtraRoundNoteProps {
    readonly round: RoundSummary
    readonly numberOfLines?: number
}

/** The desk's message on an extra round, and who asked for it. */
export function ExtraRoundNote({
    round: { extra },
    numberOfLines,
}: ExtraRoundNoteProps): ReactNode {
    const { t } = useTranslation()
    if (!extra) return null
    return (
        <View>
            {extra.message ? (
                <AppText variant="bodyLarge" numberOfLines={numberOfLines}>
                    {t('alerts.details.quoted', { text: extra.message })}
                </AppText>
            ) : null}
            <AppText variant="bodySmall" tone="neutral">
                {t('schedule.extra.askedBy', extra.by)}
            </AppText>
        </View>
    )
}
