import type { Named } from '@wardline/domain/api/fields'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { useWide } from '../../theme/useWide'
import { ThreadView } from './ThreadView'
import { PanelHeading } from '../../components/desk/PanelHeading'

export interface ThreadTarget {
    readonly threadId: string
    readonly name: string
    /** With none, a message goes to whoever is on the round. */
    readonly addressee?: Named
}

function PanelThread({
    threadId,
    name,
    addressee,
    onBack,
}: ThreadTarget & { readonly onBack: () => void }): ReactNode {
    const { t } = useTranslation()
    return (
        <>
            <View className="py-3 pl-1 pr-gutter">
                <PanelHeading
                    leading={
                        <IconAction
                            icon="arrow-left"
                            label={t('desk.closeThread')}
                            onPress={onBack}
                        />
                    }
                    title={name}
                    detail={t('common.destinations.messages')}
                />
            </View>
            <ThreadView threadId={threadId} addressee={addressee} />
        </>
    )
}

interface PanelThreadState {
    /** The panel's overlay, while a thread is open in it. */
    readonly thread: ReactNode
    readonly openThread: (target: ThreadTarget) => void
}

/** On a wide screen a thread opens inside the panel, so that the map stays visible. On a phone it is a page. */
export function usePanelThread(): PanelThreadState {
    const isWide = useWide()
    const [open, setOpen] = useState<ThreadTarget | null>(null)
    return {
        thread: open && (
            <PanelThread
                {...open}
                onBack={() => {
                    setOpen(null)
                }}
            />
        ),
        openThread: (target) => {
            const { threadId, addressee } = target
            if (isWide) setOpen(target)
            else
                router.push({
                    pathname: '/thread/[threadId]',
                    params: {
                        threadId,
                        to: addressee?.id,
                        name: addressee?.name,
                    },
                })
        },
    }
}
