import type { Colleague } from '@wardline/domain/accounts/usersApi'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryView } from '../../components/QueryView'
import { StatusMessage } from '../../components/StatusMessage'
import { FloatingAction } from '../../components/shell/FloatingAction'
import { Page } from '../../components/shell/Page'
import { PageScroll } from '../../components/shell/PageScroll'
import { SplitView } from '../../components/shell/SplitView'
import { useWide } from '../../theme/useWide'
import { InviteDialog } from './InviteDialog'
import { PeopleList } from './PeopleList'
import { usePeople } from './peopleQueries'
import { PersonDetail } from './PersonDetail'

export function PeopleScreen(): ReactNode {
    const { t } = useTranslation()
    const { invite } = useLocalSearchParams<{ invite?: string }>()
    const isWide = useWide()
    const query = usePeople()
    const [selectedId, setSelectedId] = useState<string>()
    const [isInviting, setIsInviting] = useState(invite !== undefined)
    const selected = query.data?.users.find(({ id }) => id === selectedId)

    function open({ id }: Colleague): void {
        if (isWide) setSelectedId(id)
        else router.push(`/person/${id}`)
    }

    return (
        <SplitView
            listWidth={400}
            detail={
                selected ? (
                    <PageScroll
                        key={selected.id}
                        className="w-full max-w-form self-center py-6"
                    >
                        <PersonDetail person={selected} />
                    </PageScroll>
                ) : (
                    query.data && (
                        <StatusMessage
                            icon="account-multiple-outline"
                            title={t('people.choose')}
                            hint={t('people.chooseHint')}
                        />
                    )
                )
            }
        >
            <Page
                bare
                title={t('common.destinations.people')}
                floating={
                    <FloatingAction
                        icon="account-plus-outline"
                        label={t('people.invite')}
                        onPress={() => {
                            setIsInviting(true)
                        }}
                    />
                }
            >
                <QueryView query={query}>
                    {({ users }) => (
                        <PeopleList
                            people={users}
                            selectedId={isWide ? selectedId : undefined}
                            onOpen={open}
                        />
                    )}
                </QueryView>
                {isInviting && (
                    <InviteDialog
                        onInvited={({ id }) => {
                            setSelectedId(id)
                        }}
                        onClose={() => {
                            setIsInviting(false)
                        }}
                    />
                )}
            </Page>
        </SplitView>
    )
}
