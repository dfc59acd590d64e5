import type { ReactNode } from 'react'
import { useServices } from '../../../src/context/ServicesContext'
import { devAddress } from '../logins/devServer'
import { Key } from './Key'

export function MailboxKey(): ReactNode {
    const address = devAddress(useServices(), 'mail')
    return (
        <Key
            icon="email-outline"
            label="Mailbox"
            onPress={() => window.open(address, '_blank', 'noopener')}
        />
    )
}
