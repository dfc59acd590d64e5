import { formatCallee } from '@wardline/domain/alerts/logText'
import type { SiteContact } from '@wardline/domain/sites/contacts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CALLEE_ICONS } from '../../../components/calleeIcons'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'

interface ContactRowProps {
    readonly contact: SiteContact
    readonly onPress?: () => void
}

export function ContactRow({ contact, onPress }: ContactRowProps): ReactNode {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    return (
        <ListRow
            title={formatCallee(t, contact)}
            detail={formatPhone(contact.number)}
            leading={
                <IconDisc icon={CALLEE_ICONS[contact.role]} tone="primary" />
            }
            onPress={onPress}
        />
    )
}
