import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { isWaiting } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { CancelRoundDialog } from './CancelRoundDialog'
import { ReassignDialog } from './ReassignDialog'

interface RoundActionsProps {
    readonly round: RoundSummary
}

/** An open dialog outlasts its button, so that it can say why a round that has moved on cannot be changed. */
export function RoundActions({ round }: RoundActionsProps): ReactNode {
    const { t } = useTranslation()
    const [dialog, setDialog] = useState<'reassign' | 'cancel' | null>(null)
    const close = (): void => {
        setDialog(null)
    }
    return (
        <>
            {isWaiting(round) ? (
                <>
                    <ActionButton
                        grow
                        kind="tonal"
                        icon="account-switch-outline"
                        label={t('desk.round.reassign')}
                        onPress={() => {
                            setDialog('reassign')
                        }}
                    />
                    <ActionButton
                        grow
                        kind="danger"
                        icon="calendar-remove-outline"
                        label={t('schedule.cancel.action')}
                        onPress={() => {
                            setDialog('cancel')
                        }}
                    />
                </>
            ) : (
                <ActionButton
                    grow
                    kind="outline"
                    icon="file-document-outline"
                    label={t('desk.round.record')}
                    onPress={() => {
                        router.push(`/record/${round.id}`)
                    }}
                />
            )}
            {dialog === 'reassign' && (
                <ReassignDialog round={round} onDismiss={close} />
            )}
            {dialog === 'cancel' && (
                <CancelRoundDialog round={round} onDismiss={close} />
            )}
        </>
    )
}
