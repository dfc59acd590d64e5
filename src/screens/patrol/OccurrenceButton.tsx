import type { Round } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { patrolPaths } from './patrolPaths'

interface OccurrenceButtonProps {
    readonly round: Round
}

export function OccurrenceButton({ round }: OccurrenceButtonProps): ReactNode {
    const { t } = useTranslation()
    return (
        <ActionButton
            grow
            kind="tonal"
            icon="alert-outline"
            label={t('patrol.round.occurrence')}
            onPress={() => {
                router.push(patrolPaths.newOccurrence(round))
            }}
        />
    )
}
