import { role as roles } from '@wardline/domain/accounts/schemas'
import type { Colleague } from '@wardline/domain/accounts/usersApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { FigureCard } from '../../components/FigureCard'
import { IconDisc, getInitials } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { matchesSearch } from '../../components/matchesSearch'
import { StatusMessage } from '../../components/StatusMessage'
import { StatusChip } from '../../components/StatusChip'
import { useMembership } from '../../context/useMembership'
import { SearchField } from '../../components/forms/SearchField'
import { ACCESS_STATUS_STYLES, getAccessStatus } from './accessStatus'

interface PeopleListProps {
    readonly people: readonly Colleague[]
    readonly selectedId: string | undefined
    readonly onOpen: (person: Colleague) => void
}

function PersonRow({
    person,
    selectedId,
    onOpen,
}: Omit<PeopleListProps, 'people'> & {
    readonly person: Colleague
}): ReactNode {
    const { t } = useTranslation()
    const { id, displayName: name, role, active } = person
    const status = getAccessStatus(person)
    return (
        <ListRow
            title={
                useMembership().user.id === id
                    ? t('people.you', { name })
                    : name
            }
            detail={t(`common.roles.${role}`)}
            leading={
                <IconDisc
                    text={getInitials(name)}
                    tone={active ? 'primary' : 'neutral'}
                    size={40}
                    solid={id === selectedId}
                />
            }
            trailing={
                status !== 'active' && (
                    <StatusChip
                        {...ACCESS_STATUS_STYLES[status]}
                        label={t(`people.accessStatuses.${status}`)}
                    />
                )
            }
            selected={id === selectedId}
            onPress={() => {
                onOpen(person)
            }}
        />
    )
}

export function PeopleList({ people, ...row }: PeopleListProps): ReactNode {
    const { t } = useTranslation()
    const [search, setSearch] = useState('')
    const current = people.filter(({ active }) => active)
    const former = people.filter(({ active }) => !active)
    const matching = [...current, ...former].filter((person) =>
        matchesSearch(
            [
                person.displayName,
                person.email,
                person.phone,
                t(`common.roles.${person.role}`),
                t(`people.accessStatuses.${getAccessStatus(person)}`),
            ].join(' '),
            search,
        ),
    )

    return (
        <>
            <View className="gap-3 px-gutter pb-2">
                <FigureCard
                    figures={roles.options.map((role) => ({
                        label: t(`people.counts.${role}`),
                        value: current.filter((person) => person.role === role)
                            .length,
                    }))}
                />
                <SearchField
                    label={t('people.search')}
                    value={search}
                    onChange={setSearch}
                />
            </View>
            <FlatList
                data={matching}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={20}
                contentContainerClassName="grow px-gutter pb-24"
                renderItem={({ item }) => <PersonRow person={item} {...row} />}
                ListEmptyComponent={
                    <StatusMessage
                        icon="account-search-outline"
                        tone="neutral"
                        title={t('people.noMatch')}
                        hint={t('people.noMatchHint')}
                    />
                }
                ListFooterComponent={
                    people.length === 1 && search === '' ? (
                        <StatusMessage
                            icon="account-multiple-plus-outline"
                            title={t('people.alone')}
                            hint={t('people.aloneHint')}
                        />
                    ) : undefined
                }
            />
        </>
    )
}
