import { usersApi } from '@wardline/domain/accounts/usersApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { CappedList } from '../../components/desk/CappedList'
import { SearchField } from '../../components/forms/SearchField'
import { getInitials, IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { matchesSearch } from '../../components/matchesSearch'
import { Panel } from '../../components/Panel'
import { QueryView } from '../../components/QueryView'
import { SectionTitle } from '../../components/SectionTitle'
import { Page } from '../../components/shell/Page'
import { StatusMessage } from '../../components/StatusMessage'
import { useApiQuery } from '../../context/useApiQuery'
import { CheckRow } from './CheckRow'
import { PatrollerWelfare } from './PatrollerWelfare'
import { useListedChecks } from './useListedChecks'

/** Every timer and check, and any patroller by name, on a round or not. */
export function WelfareScreen(): ReactNode {
    const { t } = useTranslation()
    const people = useApiQuery(usersApi.list)
    const [search, setSearch] = useState('')
    const checks = useListedChecks()
    const patrollers = (people.data?.users ?? [])
        .filter(({ role, active }) => role === 'patroller' && active)
        .map(({ id, displayName }) => ({ id, name: displayName }))
        .filter(({ name }) => matchesSearch(name, search))

    return (
        <Page title={t('common.destinations.welfare')}>
            <AppText tone="neutral">{t('welfare.desk.intro')}</AppText>
            <SearchField
                label={t('welfare.desk.search')}
                value={search}
                onChange={setSearch}
            />
            {search === '' && checks.length > 0 && (
                <>
                    <SectionTitle>{t('welfare.desk.list')}</SectionTitle>
                    <Panel className="px-gutter py-2">
                        <CappedList items={checks}>
                            {(check) => (
                                <CheckRow
                                    key={check.id}
                                    named
                                    check={check}
                                    onPress={() => {
                                        setSearch(check.patroller.name)
                                    }}
                                />
                            )}
                        </CappedList>
                    </Panel>
                </>
            )}
            <SectionTitle>{t('desk.round.patrollers')}</SectionTitle>
            <QueryView query={people}>
                {() =>
                    patrollers.length === 0 ? (
                        <StatusMessage
                            icon="account-search-outline"
                            title={t('welfare.desk.nobody')}
                            hint={t('welfare.desk.nobodyHint')}
                        />
                    ) : (
                        <CappedList
                            items={patrollers}
                            rowsAbove={checks.length}
                        >
                            {(patroller) => (
                                <Panel
                                    key={patroller.id}
                                    className="gap-1 px-gutter pb-3 pt-1"
                                >
                                    <ListRow
                                        leading={
                                            <IconDisc
                                                tone="primary"
                                                text={getInitials(
                                                    patroller.name,
                                                )}
                                            />
                                        }
                                        title={patroller.name}
                                    />
                                    <PatrollerWelfare patroller={patroller} />
                                </Panel>
                            )}
                        </CappedList>
                    )
                }
            </QueryView>
        </Page>
    )
}
