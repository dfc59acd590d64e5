import type { Site } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { TitledPanel } from '../shared/TitledPanel'
import { ContactRow } from './ContactRow'

export function SiteContacts({
    site: { contacts },
}: {
    readonly site: Site
}): ReactNode {
    const { t } = useTranslation()
    return (
        <TitledPanel title={t('calls.contacts.title')}>
            <View>
                {contacts.length === 0 && (
                    <AppText tone="neutral">{t('calls.contacts.none')}</AppText>
                )}
                {contacts.map((contact, index) => (
                    <ContactRow
                        key={`${index} ${contact.number}`}
                        contact={contact}
                    />
                ))}
            </View>
        </TitledPanel>
    )
}
