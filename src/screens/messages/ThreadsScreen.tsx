import { messagesApi } from '@wardline/domain/messages/api'
import type { Thread } from '@wardline/domain/messages/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded, isWithinWindow } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { QueryView } from '../../components/QueryView'
import { MoreButton } from '../../components/MoreButton'
import { StatusMessage } from '../../components/StatusMessage'
import { GuardedRows } from '../../components/PressGuard'
import { Page } from '../../components/shell/Page'
import { SplitView } from '../../components/shell/SplitView'
import { AppText } from '../../components/AppText'
import { useNow } from '../../context/useNow'
import { usePagedQuery } from '../../context/useApiQuery'
import { useWide } from '../../theme/useWide'
import { ThreadRow } from './ThreadRow'
import { ThreadView } from './ThreadView'
import { useThreadSide } from './useThreadSide'
import { createEmptyThread, useThreadHeading } from './useThreadHeading'

const THREAD_PATHS = { patroller: '/patrol/thread', desk: '/thread' } as const

interface ThreadPaneProps {
    readonly thread: Thread
    readonly round?: RoundSummary
}

function ThreadPane({ thread, round }: ThreadPaneProps): ReactNode {
    const { title, subtitle } = useThreadHeading(thread)
    return (
        <>
            <View className="min-h-16 justify-center px-gutter">
                <AppText
                    role="heading"
                    aria-level={2}
                    variant="titleMedium"
                    numberOfLines={1}
                >
                    {title}
                </AppText>
                <AppText variant="bodySmall" tone="neutral" numberOfLines={1}>
                    {subtitle}
                </AppText>
            </View>
            <Divider />
            <View className="w-full max-w-4xl flex-1 self-center">
                <ThreadView threadId={thread.id} round={round} />
            </View>
        </>
    )
}

interface ThreadsScreenProps {
    /** A patroller's rounds. Those open now are listed before anyone has written in them. */
    readonly rounds?: readonly RoundSummary[]
}

export function ThreadsScreen({ rounds = [] }: ThreadsScreenProps): ReactNode {
    const { t } = useTranslation()
    const side = useThreadSide()
    const isWide = useWide()
    const now = useNow(MINUTE)
    const pages = usePagedQuery(messagesApi.threads, { query: {} })
    const [chosen, setChosen] = useState<Thread | null>(null)
    const blank = rounds
        .filter(
            (round) =>
                !hasEnded(round) &&
                isWithinWindow(round, now) &&
                !pages.data?.some(({ id }) => id === round.id),
        )
        .map(createEmptyThread)
    const data =
        blank.length > 0 && !pages.isPending
            ? [...blank, ...(pages.data ?? [])]
            : pages.data

    function open(thread: Thread): void {
        if (isWide) setChosen(thread)
        else router.push(`${THREAD_PATHS[side]}/${thread.id}`)
    }

    return (
        <SplitView
            detail={
                chosen ? (
                    <ThreadPane
                        thread={
                            data?.find(({ id }) => id === chosen.id) ?? chosen
                        }
                        round={rounds.find(({ id }) => id === chosen.id)}
                    />
                ) : (
                    <StatusMessage
                        icon="forum-outline"
                        tone="neutral"
                        title={t('messages.pickThread')}
                        hint={t('messages.pickThreadHint')}
                    />
                )
            }
        >
            <Page
                title={t('common.destinations.messages')}
                onRefresh={pages.refetch}
            >
                <QueryView
                    query={{ data, error: pages.error, refetch: pages.refetch }}
                >
                    {(threads) =>
                        threads.length === 0 ? (
                            <StatusMessage
                                icon="message-text-outline"
                                title={t('messages.noThreads')}
                                hint={t(`messages.noThreadsHint.${side}`)}
                            />
                        ) : (
                            <View>
                                <GuardedRows>
                                    {threads.map((thread) => (
                                        <ThreadRow
                                            key={thread.id}
                                            thread={thread}
                                            now={now}
                                            selected={
                                                isWide &&
                                                thread.id === chosen?.id
                                            }
                                            onPress={() => {
                                                open(thread)
                                            }}
                                        />
                                    ))}
                                </GuardedRows>
                            </View>
                        )
                    }
                </QueryView>
                <MoreButton pages={pages} />
            </Page>
        </SplitView>
    )
}
