import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { useSafetyTimer } from '../../context/patroller/useSafetyTimer'
import { useServices } from '../../context/ServicesContext'

interface TimerSignOutDialogProps {
    /** Called once the server has the timer's end, or the patroller has chosen to leave it running. */
    readonly onContinue: () => void
    readonly onDismiss: () => void
}

export function TimerSignOutDialog({
    onContinue,
    onDismiss,
}: TimerSignOutDialogProps): ReactNode {
    const { t } = useTranslation()
    const { urgent, welfare } = useServices()
    const timer = useSafetyTimer()
    const { items, failing } = useStore(urgent.store)
    const [isEnding, setIsEnding] = useState(false)
    const hasEnded = !timer && items.every(({ kind }) => kind !== 'answerCheck')
    const leave = useEffectEvent(isEnding ? onContinue : onDismiss)

    useEffect(() => {
        if (hasEnded) leave()
    }, [hasEnded])

    return (
        <FormDialog
            title={t('welfare.signOut.title')}
            text={t('welfare.signOut.text')}
            error={isEnding && failing ? t('welfare.signOut.notEnded') : null}
            dismissLabel={t('account.signOut.stay')}
            action={{
                label: t('welfare.signOut.end'),
                busy: isEnding,
                onPress: () => {
                    if (timer) welfare.answer(timer)
                    setIsEnding(true)
                },
            }}
            onDismiss={onDismiss}
        >
            <ActionButton
                kind="danger"
                label={t('welfare.signOut.leave')}
                onPress={onContinue}
            />
        </FormDialog>
    )
}
