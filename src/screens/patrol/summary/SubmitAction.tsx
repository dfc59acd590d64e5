import { useMutation } from '@tanstack/react-query'
import type { Round } from '@wardline/domain/rounds/schemas'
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

/** Submit, by way of a reason for each checkpoint that is still pending. */
export function SubmitAction({ round }: SubmitActionProps): ReactNode {
    const { t } = useTranslation()
    const { patrol, devices } = useServices()
    const [isExcusing, setExcusing] = useState(false)
    const pending = round.visits.filter(({ status }) => status === 'pending')
    const [first] = pending
    const count = pending.length
    const submitting = useMutation({
        mutationFn: () => patrol.submit(round.id),
        onSettled: (_, error) => {
            devices.system.haptic(error ? 'failure' : 'success')
        },
    })

    return (
        <>
            <ErrorNotice text={submitting.error?.message} />
            <ActionButton
                label={t('patrol.summary.submit')}
                busy={submitting.isPending}
                onPress={() => {
                    if (first) setExcusing(true)
                    else submitting.mutate()
                }}
            />
            <AppText
                variant="bodySmall"
                tone={first ? 'warn' : 'neutral'}
                centred
            >
                {first
                    ? t('patrol.summary.stillPending', { count })
                    : t('patrol.summary.locks')}
            </AppText>
            {isExcusing && first && (
                <SkipDialog
                    key={first.seq}
                    roundId={round.id}
                    checkpoint={first.checkpoint}
                    text={t('patrol.skip.remaining', { count })}
                    actionLabel={t(
                        `patrol.skip.${count === 1 ? 'andSubmit' : 'action'}`,
                    )}
                    onSkipped={() => {
                        if (count === 1) submitting.mutate()
                    }}
                    onDismiss={() => {
                        setExcusing(false)
                    }}
                />
            )}
        </>
    )
}
