import type { Named } from '@wardline/domain/api/fields'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../../components/IconAction'
import { useWide } from '../../theme/useWide'
import { ThreadView } from './ThreadView'
import { PanelHeading } from '../../components/desk/PanelHeading'

export interface Correspondent {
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
}: Correspondent & { readonly onBack: () => void }): ReactNode {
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

interface Messaging {
    /** To cover the panel with, while a thread is open in it. */
    readonly thread: ReactNode
    readonly message: (correspondent: Correspondent) => void
}

/** On a monitor a thread opens inside the panel, so that the map stays in sight. On a phone it is a page. */
export function usePanelThread(): Messaging {
    const isWide = useWide()
    const [open, setOpen] = useState<Correspondent | null>(null)
    return {
        thread: open && (
            <PanelThread
                {...open}
                onBack={() => {
                    setOpen(null)
                }}
            />
        ),
        message: (correspondent) => {
            const { threadId, addressee } = correspondent
            if (isWide) setOpen(correspondent)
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
