import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Prompt } from '../../components/forms/Prompt'
import { useServices } from '../../context/ServicesContext'

export function SignOutButton(): ReactNode {
    const { t } = useTranslation()
    const { session, unsentWork } = useServices()
    const [obstacle, setObstacle] = useState<ReturnType<
        typeof unsentWork
    > | null>(null)

    function signOut({ warned }: { warned: boolean }): void {
        const unsent = unsentWork()
        if (unsent.sos || (unsent.items > 0 && !warned)) setObstacle(unsent)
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
            {obstacle?.sos === false && (
                <Prompt
                    title={t('account.signOut.unsentTitle')}
                    text={t('account.signOut.unsent', {
                        count: obstacle.items,
                    })}
                    action={{
                        label: t('account.signOut.anyway'),
                        destructive: true,
                        onPress: () => {
                            signOut({ warned: true })
                        },
                    }}
                    onDismiss={stay}
                />
            )}
        </>
    )
}
