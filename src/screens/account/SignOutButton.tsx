import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { Prompt } from '../../components/forms/Prompt'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { isLive } from '../../services/field/sos/sosRecord'

export function SignOutButton(): ReactNode {
    const { t } = useTranslation()
    const { session, sos, unsentWork } = useServices()
    const inEmergency = useStore(sos.store, isLive)
    const [obstacle, setObstacle] = useState<ReturnType<
        typeof unsentWork
    > | null>(null)
    const unsentText = obstacle?.items
        ? t('account.signOut.unsent', { count: obstacle.items })
        : undefined

    function signOut({ warned }: { warned: boolean }): void {
        const unsent = unsentWork()
        const needsWarning = inEmergency || unsent.items > 0
        if (unsent.sos || (needsWarning && !warned)) setObstacle(unsent)
        else void session.end()
    }

    function stay(): void {
        setObstacle(null)
    }

    return (
        <>
            <ActionButton
                kind="danger"
                icon="logout"
                label={t('auth.signOut')}
                onPress={() => {
                    signOut({ warned: false })
                }}
            />
            {obstacle?.sos === true && (
                <Prompt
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
            {obstacle?.sos === false && (inEmergency || obstacle.items > 0) && (
                <Prompt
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
                        onPress: () => {
                            signOut({ warned: true })
                        },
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
                </Prompt>
            )}
        </>
    )
}
