import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { ErrorNotice } from '../../../src/components/ErrorNotice'
import { useServices } from '../../../src/context/ServicesContext'
import { moveServerClock } from '../logins/devServer'
import { openInNewTab } from '../logins/newTab'
import { TestLogins } from '../logins/TestLogins'
import { PanelButton } from './PanelButton'
import { ButtonGroup } from './ButtonGroup'
import { MailboxButton } from './MailboxButton'
import { PanelFrame } from './PanelFrame'
import { PhoneSetting } from './PhoneSetting'
import { usePhone } from './usePhone'

const CLOCK_STEP_MINUTES = [1, 5, 15, 60]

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
    const advanceClock = useMutation({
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
            <ButtonGroup title="Open in a new tab">
                <PanelButton
                    icon={
                        showsPeople ? 'chevron-up' : 'account-multiple-outline'
                    }
                    label="Another person"
                    onPress={() => {
                        setShowsPeople(!showsPeople)
                    }}
                />
                <MailboxButton />
            </ButtonGroup>
            {showsPeople && <TestLogins onPick={openInNewTab} />}
            {children}
            <PhoneSetting name="locked" />
            <PhoneSetting name="airplane" />
            <PhoneSetting name="notifications" />
            <ButtonGroup title="Move the server's clock">
                {CLOCK_STEP_MINUTES.map((minutes) => (
                    <PanelButton
                        key={minutes}
                        label={`+${minutes} min`}
                        onPress={() => {
                            advanceClock.mutate(minutes)
                        }}
                    />
                ))}
            </ButtonGroup>
            <ErrorNotice text={advanceClock.error?.message} />
        </PanelFrame>
    )
}
