import { useMutation } from '@tanstack/react-query'
import type { Round } from '@wardline/domain/rounds/schemas'
import { countPending } from '@wardline/domain/rounds/status'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { SkipDialog } from '../SkipDialog'

interface SubmitActionProps {
    readonly round: Round
}

export function SubmitHint({ round }: SubmitActionProps): ReactNode {
    const { t } = useTranslation()
    const count = countPending(round)
    return (
        <AppText
            variant="bodySmall"
            tone={count > 0 ? 'warn' : 'neutral'}
            centred
        >
            {count > 0
                ? t('patrol.summary.stillPending', { count })
                : t('patrol.summary.locks')}
        </AppText>
    )
}

/** Submits the round, after asking for a skip reason for each pending checkpoint. */
export function SubmitAction({ round }: SubmitActionProps): ReactNode {
    const { t } = useTranslation()
    const { patrol, devices } = useServices()
    const [isSkipping, setSkipping] = useState(false)
    const first = round.visits.find(({ status }) => status === 'pending')
    const count = countPending(round)
    const submitMutation = useMutation({
        mutationFn: () => patrol.submit(round.id),
        onSettled: (_, error) => {
            devices.system.haptic(error ? 'failure' : 'success')
        },
    })

    return (
        <>
            <ErrorNotice text={submitMutation.error?.message} />
            <ActionButton
                label={t('patrol.summary.submit')}
                busy={submitMutation.isPending}
                onPress={() => {
                    if (first) setSkipping(true)
                    else submitMutation.mutate()
                }}
            />
            {isSkipping && first && (
                <SkipDialog
                    key={first.seq}
                    roundId={round.id}
                    checkpoint={first.checkpoint}
                    text={t('patrol.skip.remaining', { count })}
                    actionLabel={t(
                        `patrol.skip.${count === 1 ? 'andSubmit' : 'action'}`,
                    )}
                    onSkipped={() => {
                        if (count === 1) submitMutation.mutate()
                    }}
                    onDismiss={() => {
                        setSkipping(false)
                    }}
                />
            )}
        </>
    )
}
