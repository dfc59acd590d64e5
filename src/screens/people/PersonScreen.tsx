import { usersApi } from '@wardline/domain/accounts/usersApi'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Loaded } from '../../components/Loaded'
import { Placard } from '../../components/Placard'
import { Page } from '../../components/shell/Page'
import { useRead } from '../../context/useRead'
import { PersonDetail } from './PersonDetail'

export function PersonScreen(): ReactNode {
    const { t } = useTranslation()
    const { userId } = useLocalSearchParams<{ userId: string }>()
    const reading = useRead(usersApi.list)
    return (
        <Page title={t('common.places.people')} onRefresh={reading.refetch}>
            <Loaded from={reading}>
                {({ users }) => {
                    const person = users.find(({ id }) => id === userId)
                    return person ? (
                        <PersonDetail person={person} />
                    ) : (
                        <Placard
                            icon="account-question-outline"
                            tone="neutral"
                            title={t('people.gone')}
                            hint={t('people.goneHint')}
                        />
                    )
                }}
            </Loaded>
        </Page>
    )
}
