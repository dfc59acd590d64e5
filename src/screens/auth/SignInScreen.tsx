import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useStore } from 'zustand'
import { Panel } from '../../components/Panel'
import { leavePage } from '../../components/shell/PageHeader'
import { useServices } from '../../context/ServicesContext'
import { EmailForm } from './EmailForm'
import { CodeForm } from './CodeForm'
import { SessionExpiredDetails } from './SessionExpiredDetails'
import { AuthLayout } from './AuthLayout'

/** An invitation's link ends in `#email=` and the address. */
function useInvitedEmail(): string | undefined {
    const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>()
    return /^email=(.+)/.exec(fragment)?.[1]
}

export function SignInScreen(): ReactNode {
    const { awaitedCode, session } = useServices()
    const expiredAccount = useStore(session.store, ({ expired, account }) =>
        expired ? account : null,
    )
    const invited = useInvitedEmail()
    const [sentTo, setSentTo] = useState(awaitedCode.getEmail)
    const [awaitsCode, setAwaitsCode] = useState(sentTo !== undefined)
    const email = sentTo ?? invited ?? expiredAccount?.email ?? ''

    return (
        <AuthLayout
            illustrated={!expiredAccount}
            onBack={expiredAccount ? leavePage : undefined}
        >
            {expiredAccount && (
                <SessionExpiredDetails account={expiredAccount} />
            )}
            <Panel className="gap-3 px-gutter py-5">
                {awaitsCode ? (
                    <CodeForm
                        email={email}
                        onChangeEmail={() => {
                            awaitedCode.clear()
                            setAwaitsCode(false)
                        }}
                    />
                ) : (
                    <EmailForm
                        email={email}
                        onSent={(address) => {
                            awaitedCode.set(address)
                            setSentTo(address)
                            setAwaitsCode(true)
                        }}
                    />
                )}
            </Panel>
        </AuthLayout>
    )
}
