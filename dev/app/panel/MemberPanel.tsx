import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { ErrorNotice } from '../../../src/components/ErrorNotice'
import { useServices } from '../../../src/context/ServicesContext'
import { moveServerClock } from '../logins/devServer'
import { openInNewTab } from '../logins/newTab'
import { TestLogins } from '../logins/TestLogins'
import { Key } from './Key'
import { KeyGroup } from './KeyGroup'
import { MailboxKey } from './MailboxKey'
import { PanelFrame } from './PanelFrame'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const LEAPS_MIN = [1, 5, 15, 60]

interface MemberPanelProps {
    readonly status?: string
    readonly shortcuts?: ReactNode
    readonly children?: ReactNode
}

/** What everyone who is signed in gets, under the controls for their role. */
export function MemberPanel({
    status = 'Connection, clock and other people',
    shortcuts,
    children,
}: MemberPanelProps): ReactNode {
    const services = useServices()
    const [{ panel }, setPhone] = usePhone()
    const [showsPeople, setShowsPeople] = useState(false)
    const leap = useMutation({
        mutationFn: (minutes: number) => moveServerClock(services, minutes),
        onSuccess: (_, minutes) => {
            services.toast(`The server's clock moved on ${minutes} min`)
        },
    })

    return (
        <PanelFrame
            title="Simulated phone"
            status={status}
            shortcuts={shortcuts}
            isOpen={panel === 'open'}
            onOpenChange={(isOpen) => {
                setPhone({ panel: isOpen ? 'open' : 'folded' })
            }}
        >
            <KeyGroup title="Open in a new tab">
                <Key
                    icon={
                        showsPeople ? 'chevron-up' : 'account-multiple-outline'
                    }
                    label="Another person"
                    onPress={() => {
                        setShowsPeople(!showsPeople)
                    }}
                />
                <MailboxKey />
            </KeyGroup>
            {showsPeople && <TestLogins onPick={openInNewTab} />}
            {children}
            <PhoneSetting name="airplane" />
            <KeyGroup title="Move the server's clock">
                {LEAPS_MIN.map((minutes) => (
                    <Key
                        key={minutes}
                        label={`+${minutes} min`}
                        onPress={() => {
                            leap.mutate(minutes)
                        }}
                    />
                ))}
            </KeyGroup>
            <ErrorNotice text={leap.error?.message} />
        </PanelFrame>
    )
}
