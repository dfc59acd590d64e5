import { type ReactNode, useState } from 'react'
import { openInNewTab } from '../logins/newTab'
import { TestLogins } from '../logins/TestLogins'
import { ButtonGroup } from './ButtonGroup'
import { MailboxButton } from './MailboxButton'
import { PanelFrame } from './PanelFrame'
import { PhoneSetting } from './PhoneSetting'
import { useTestSignIn } from './useTestSignIn'

export function LoginPanel(): ReactNode {
    const signIn = useTestSignIn()
    const [isOpen, setIsOpen] = useState(true)
    return (
        <PanelFrame
            title="Test logins"
            status="One tap signs you in. Each tab is one person."
            isOpen={isOpen}
            onOpenChange={setIsOpen}
        >
            <TestLogins
                onPick={({ email }) => signIn(email)}
                onPickForNewTab={openInNewTab}
            />
            <ButtonGroup title="Or ask for a code, and read it here">
                <MailboxButton />
            </ButtonGroup>
            <PhoneSetting name="airplane" />
        </PanelFrame>
    )
}
