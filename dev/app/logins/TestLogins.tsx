import { useMutation, useQuery } from '@tanstack/react-query'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { ErrorNotice } from '../../../src/components/ErrorNotice'
import { IconAction } from '../../../src/components/IconAction'
import { IconDisc } from '../../../src/components/IconDisc'
import { ListRow } from '../../../src/components/ListRow'
import { Notice } from '../../../src/components/Notice'
import { AppText } from '../../../src/components/AppText'
import { useServices } from '../../../src/context/ServicesContext'
import { readTestLogins, type TestLogin } from './devServer'

const ROLES = {
    patroller: { label: 'guard', icon: 'walk', tone: 'good' },
    operator: { label: 'operator', icon: 'headset', tone: 'primary' },
    admin: { label: 'admin', icon: 'shield-account-outline', tone: 'warn' },
    none: {
        label: 'visitor',
        icon: 'account-question-outline',
        tone: 'neutral',
    },
} as const

interface TestLoginsProps {
    readonly onPick: (login: TestLogin) => Promise<void> | void
    readonly onPickForNewTab?: (login: TestLogin) => void
}

export function TestLogins({
    onPick,
    onPickForNewTab,
}: TestLoginsProps): ReactNode {
    const services = useServices()
    const {
        data: logins,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['/dev/logins'],
        queryFn: () => readTestLogins(services),
    })
    const picking = useMutation({
        mutationFn: async (login: TestLogin) => onPick(login),
    })

    if (isError)
        return (
            <Notice
                icon="server-off"
                tone="warn"
                text="The development server did not answer. Is npm run dev running?"
                action={{ label: 'Try again', onPress: () => void refetch() }}
            />
        )
    if (!logins)
        return <ActivityIndicator aria-label="Loading the test logins" />

    return (
        <View>
            <ErrorNotice text={picking.error?.message} />
            {logins.map((login, index) => {
                const { label, ...iconProps } = ROLES[login.role ?? 'none']
                return (
                    <Fragment key={login.email}>
                        {login.organisation !==
                            logins[index - 1]?.organisation && (
                            <AppText
                                variant="labelMedium"
                                tone="neutral"
                                style={{ paddingVertical: 6 }}
                            >
                                {login.organisation ?? 'No organisation'}
                            </AppText>
                        )}
                        <View className="flex-row items-center gap-2">
                            <View className="flex-1">
                                <ListRow
                                    title={`${login.name}, ${label}`}
                                    detail={login.hint}
                                    leading={<IconDisc {...iconProps} />}
                                    onPress={() => {
                                        picking.mutate(login)
                                    }}
                                />
                            </View>
                            {onPickForNewTab && (
                                <IconAction
                                    icon="open-in-new"
                                    tone="neutral"
                                    size={20}
                                    label={`Open ${login.name} in a new tab`}
                                    onPress={() => {
                                        onPickForNewTab(login)
                                    }}
                                />
                            )}
                        </View>
                    </Fragment>
                )
            })}
        </View>
    )
}
