import { router, useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { Notice } from '../../components/Notice'
import { useSafetyTimer } from '../../context/patroller/useSafetyTimer'
import { useUnsentWork } from '../../context/patroller/useUnsentWork'
import { useServices } from '../../context/ServicesContext'
import { isSosActive } from '../../services/patroller/sos/sosRecord'
import { TimerSignOutDialog } from '../welfare/TimerSignOutDialog'

export function SignOutButton(): ReactNode {
    const { t } = useTranslation()
    const { session, sos } = useServices()
    const inEmergency = useStore(sos.store, isSosActive)
    const unsent = useUnsentWork()
    const needsWarning = inEmergency || unsent.items > 0
    const [isConfirming, setIsAsking] = useState(false)
    const timer = useSafetyTimer()
    const [isAskingTimer, setIsAskingTimer] = useState(false)
    const isFocused = useIsFocused()
    // Otherwise a later SOS would bring the question up over the Emergency screen.
    if (isConfirming && !(needsWarning && isFocused)) setIsAsking(false)
    const unsentText =
        unsent.items > 0
            ? t('account.signOut.unsent', { count: unsent.items })
            : undefined

    function stay(): void {
        setIsAsking(false)
        setIsAskingTimer(false)
    }

    function warnOrSignOut(): void {
        setIsAskingTimer(false)
        if (needsWarning) setIsAsking(true)
        else void session.signOut()
    }

    return (
        <>
            <ActionButton
                kind="danger"
                icon="logout"
                label={t('auth.signOut')}
                onPress={() => {
                    if (timer) setIsAskingTimer(true)
                    else warnOrSignOut()
                }}
            />
            {isAskingTimer && (
                <TimerSignOutDialog
                    onContinue={warnOrSignOut}
                    onDismiss={stay}
                />
            )}
            {isConfirming && unsent.sos && (
                <FormDialog
                    title={t('account.signOut.blockedTitle')}
                    text={t('account.signOut.blockedHint')}
                    dismissLabel={t('common.close')}
                    action={{
                        label: t('account.signOut.seeSos'),
                        onPress: () => {
                            stay()
                            router.push('/patrol/emergency')
                        },
                    }}
                    onDismiss={stay}
                />
            )}
            {isConfirming && !unsent.sos && (
                <FormDialog
                    title={t(
                        inEmergency
                            ? 'account.signOut.emergencyTitle'
                            : 'account.signOut.unsentTitle',
                    )}
                    text={
                        inEmergency
                            ? t('account.signOut.emergencyHint')
                            : unsentText
                    }
                    dismissLabel={t('account.signOut.stay')}
                    action={{
                        label: t('account.signOut.anyway'),
                        destructive: true,
                        onPress: () => void session.signOut(),
                    }}
                    onDismiss={stay}
                >
                    {inEmergency && unsentText ? (
                        <Notice
                            icon="cloud-off-outline"
                            tone="warn"
                            text={unsentText}
                        />
                    ) : null}
                </FormDialog>
            )}
        </>
    )
}
