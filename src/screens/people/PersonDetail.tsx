import type { Role } from '@wardline/domain/accounts/schemas'
import { type Colleague, usersApi } from '@wardline/domain/accounts/usersApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { ContactRows } from '../account/ContactRows'
import { ProfileHeader } from '../account/ProfileHeader'
import { ProfileEditor } from '../account/ProfileEditor'
import { SettingsGroup } from '../account/SettingsGroup'
import { AccessPanel } from './AccessPanel'
import { PersonDuties } from './PersonDuties'
import { RoleChoices } from './RoleChoices'
import { ChangeRoleDialog } from './ChangeRoleDialog'
import { readPerson } from './peopleQueries'
import { useRefreshPeople } from './useRefreshPeople'

interface PersonDetailProps {
    readonly person: Colleague
}

export function PersonDetail({ person }: PersonDetailProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries } = useServices()
    const refreshPeople = useRefreshPeople()
    const [newRole, setNewRole] = useState<Role | null>(null)
    const hasJoined = person.joinedAt !== null

    return (
        <>
            <View className="pb-2">
                <ProfileHeader user={person} />
            </View>
            {!hasJoined && <AccessPanel person={person} />}
            <SettingsGroup title={t('people.contact')}>
                <ContactRows user={person} />
                <ProfileEditor
                    label={t('people.editDetails')}
                    user={person}
                    onRead={() => readPerson(queries, person.id)}
                    onSave={(body) =>
                        api
                            .call(usersApi.change, {
                                params: { userId: person.id },
                                body,
                            })
                            .then(refreshPeople)
                    }
                />
            </SettingsGroup>
            <PersonDuties person={person} />
            <SettingsGroup title={t('people.role')}>
                <RoleChoices
                    chosen={person.role}
                    onPick={(picked) => {
                        if (picked !== person.role) setNewRole(picked)
                    }}
                />
            </SettingsGroup>
            {hasJoined && <AccessPanel person={person} />}
            {newRole && (
                <ChangeRoleDialog
                    person={person}
                    newRole={newRole}
                    onClose={() => {
                        setNewRole(null)
                    }}
                />
            )}
        </>
    )
}
