import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryView } from '../../components/QueryView'
import { StatusMessage } from '../../components/StatusMessage'
import { Page } from '../../components/shell/Page'
import { usePeople } from './peopleQueries'
import { PersonDetail } from './PersonDetail'

export function PersonScreen(): ReactNode {
    const { t } = useTranslation()
    const { userId } = useLocalSearchParams<{ userId: string }>()
    const query = usePeople()
    return (
        <Page title={t('common.destinations.people')} onRefresh={query.refetch}>
            <QueryView query={query}>
                {({ users }) => {
                    const person = users.find(({ id }) => id === userId)
                    return person ? (
                        <PersonDetail person={person} />
                    ) : (
                        <StatusMessage
                            icon="account-question-outline"
                            tone="neutral"
                            title={t('people.notFound')}
                            hint={t('people.notFoundHint')}
                        />
                    )
                }}
            </QueryView>
        </Page>
    )
}
