import {
    type ComponentType,
    type ReactNode,
    useEffect,
    useEffectEvent,
} from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../../src/context/ServicesContext'
import { MembershipContext } from '../../../src/context/useMembership'
import type { SimulatedPhone } from '../phone/simulatedPhone'
import { AdminPanel } from './AdminPanel'
import { LockScreen } from './LockScreen'
import { LoginPanel } from './LoginPanel'
import { MemberPanel } from './MemberPanel'
import { PatrollerPanel } from './PatrollerPanel'
import { PhoneContext } from './usePhone'
import { useTestSignIn } from './useTestSignIn'

const PANELS = {
    patroller: PatrollerPanel,
    operator: MemberPanel,
    admin: AdminPanel,
}

interface PanelProps {
    readonly phone: SimulatedPhone
    readonly requestedLogin: string | null
}

function PanelForRole({ phone, requestedLogin }: PanelProps): ReactNode {
    const { session, toast } = useServices()
    const { account, expired } = useStore(session.store)
    const signIn = useEffectEvent(useTestSignIn())

    useEffect(() => {
        if (!requestedLogin) return
        signIn(requestedLogin).catch(() => {
            toast(`${requestedLogin} could not be signed in`)
        })
    }, [requestedLogin, toast])

    useEffect(
        () =>
            phone.subscribe(({ opened }, before) => {
                const address = opened[before.opened.length]
                if (address) toast(`A real phone would now open ${address}`)
            }),
        [phone, toast],
    )

    if (!account || expired) return <LoginPanel />
    const Panel = account.membership
        ? PANELS[account.membership.user.role]
        : MemberPanel
    return (
        <MembershipContext value={account.membership}>
            <Panel key={account.email} />
        </MembershipContext>
    )
}

/** The controls of the simulated phone and the test logins, for a browser. */
export function createPhonePanel(props: PanelProps): ComponentType {
    return function PhonePanel(): ReactNode {
        const isHidden = useStore(
            props.phone,
            ({ panel }) => panel === 'hidden',
        )
        return (
            <PhoneContext value={props.phone}>
                <LockScreen />
                {!isHidden && <PanelForRole {...props} />}
            </PhoneContext>
        )
    }
}
