import type { ReactNode } from 'react'
import { useServices } from '../../../src/context/ServicesContext'
import { getDevUrl } from '../logins/devServer'
import { PanelButton } from './PanelButton'

export function MailboxButton(): ReactNode {
    const address = getDevUrl(useServices(), 'mail')
    return (
        <PanelButton
            icon="email-outline"
            label="Mailbox"
            onPress={() => window.open(address, '_blank', 'noopener')}
        />
    )
}
