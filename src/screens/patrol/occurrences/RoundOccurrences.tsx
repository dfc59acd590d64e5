import { useMutation } from '@tanstack/react-query'
import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FormDialog } from '../../../components/forms/FormDialog'
import { OccurrenceCard } from '../../../components/rounds/OccurrenceCard'
import { SectionTitle } from '../../../components/SectionTitle'
import { useDelivery } from '../../../context/patroller/useDelivery'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { patrolPaths } from '../patrolPaths'
import { OccurrenceDelivery } from './OccurrenceDelivery'

interface RoundOccurrencesProps {
    readonly round: Round
}

interface OwnOccurrenceProps extends RoundOccurrencesProps {
    readonly occurrence: Occurrence
}

function OccurrenceActions({
    round,
    occurrence,
}: OwnOccurrenceProps): ReactNode {
    const { t } = useTranslation()
    const { patrol } = useServices()
    const [isDeleting, setDeleting] = useState(false)
    const removal = useMutation({
        mutationFn: () => patrol.deleteOccurrence(round.id, occurrence.id),
    })
    const category = t(`common.categories.${occurrence.category}`)
    return (
        <View className="flex-row flex-wrap gap-2 pt-1">
            <ActionButton
                grow
                kind="outline"
                icon="pencil-outline"
                label={t('common.edit')}
                accessibilityLabel={t('occurrences.editLabel', { category })}
                onPress={() => {
                    router.push(patrolPaths.occurrence(round, occurrence.id))
                }}
            />
            <ActionButton
                grow
                kind="danger"
                icon="delete-outline"
                label={t('common.delete')}
                accessibilityLabel={t('occurrences.deleteLabel', { category })}
                onPress={() => {
                    setDeleting(true)
                }}
            />
            {isDeleting && (
                <FormDialog
                    title={t('occurrences.deleteTitle')}
                    text={t(
                        `occurrences.${occurrence.severity === 'high' ? 'alertKept' : 'deleteHint'}`,
                    )}
                    error={removal.error?.message}
                    action={{
                        label: t('common.delete'),
                        destructive: true,
                        busy: removal.isPending,
                        onPress: () => {
                            removal.mutate()
                        },
                    }}
                    onDismiss={() => {
                        setDeleting(false)
                    }}
                />
            )}
        </View>
    )
}

function OwnOccurrence({ round, occurrence }: OwnOccurrenceProps): ReactNode {
    const delivery = useDelivery(occurrence.id)
    return (
        <>
            <OccurrenceDelivery occurrence={occurrence} delivery={delivery} />
            {delivery !== 'refused' && !hasEnded(round) && (
                <OccurrenceActions round={round} occurrence={occurrence} />
            )}
        </>
    )
}

/** A round's occurrences. One's own can be edited and deleted until the round ends. */
export function RoundOccurrences({ round }: RoundOccurrencesProps): ReactNode {
    const { t } = useTranslation()
    const { user } = useMembership()
    if (round.occurrences.length === 0) return null
    return (
        <>
            <SectionTitle>{t('occurrences.title')}</SectionTitle>
            {round.occurrences.map((occurrence) => (
                <OccurrenceCard
                    key={occurrence.id}
                    occurrence={occurrence}
                    clock={round.clock}
                >
                    {occurrence.by.id === user.id && (
                        <OwnOccurrence round={round} occurrence={occurrence} />
                    )}
                </OccurrenceCard>
            ))}
        </>
    )
}
