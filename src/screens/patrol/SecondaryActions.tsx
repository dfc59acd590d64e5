import type { Round } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { useThread } from '../messages/useThread'
import { OccurrenceButton } from './OccurrenceButton'
import { patrolPaths } from './patrolPaths'

interface SecondaryActionsProps {
    readonly round: Round
}

/** Occurrence and Message, which are open to a patroller before, during and after a round. */
export function SecondaryActions({ round }: SecondaryActionsProps): ReactNode {
    const { t } = useTranslation()
    const unread = useThread(round.id).data?.thread?.unread ?? 0
    const label = t('patrol.round.message')
    return (
        <View className="flex-row flex-wrap gap-2">
            <OccurrenceButton round={round} />
            <ActionButton
                grow
                kind="tonal"
                icon="message-text-outline"
                label={label}
                {...(unread > 0 && {
                    icon: 'message-badge',
                    label: `${label} (${unread})`,
                    accessibilityLabel: t('common.countedLabel', {
                        label,
                        count: unread,
                    }),
                })}
                onPress={() => {
                    router.push(patrolPaths.thread(round))
                }}
            />
        </View>
    )
}
