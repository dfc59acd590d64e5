import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FailureNotice } from '../../components/FailureNotice'
import { Prompt } from '../../components/forms/Prompt'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { Words } from '../../components/Words'
import { useServices } from '../../context/ServicesContext'
import { textOf, type Thing } from '../../services/field/outbox/writes'
import { FixPrompt } from './FixPrompt'
import type { ThingWords } from './useThingWords'

interface RefusedCardProps {
    readonly thing: Thing
    readonly words: ThingWords
}

export function RefusedCard({
    thing,
    words: { icon, title, detail },
}: RefusedCardProps): ReactNode {
    const { t } = useTranslation()
    const { outbox, toast } = useServices()
    const [prompt, setPrompt] = useState<'fix' | 'discard' | null>(null)
    const [item] = thing
    const text = textOf(item)

    function attempt(change: Promise<void>): void {
        change.catch((error: unknown) => {
            toast((error as Error).message)
        })
    }

    function labelled(label: string): { label: string; spokenLabel: string } {
        return {
            label,
            spokenLabel: t('sync.actionOn', { action: label, item: title }),
        }
    }

    function close(): void {
        setPrompt(null)
    }

    return (
        <Panel className="gap-3 px-gutter pb-gutter pt-2">
            <View>
                <ListRow
                    title={title}
                    detail={detail}
                    leading={<IconDisc icon={icon} tone="bad" />}
                />
                {text !== null && <Words selectable>{text}</Words>}
            </View>
            <FailureNotice text={item.lastError} />
            {text === null && (
                <Words variant="bodySmall" tone="neutral">
                    {t('sync.evidenceStays')}
                </Words>
            )}
            <View className="flex-row flex-wrap gap-2">
                {text !== null && (
                    <ActionButton
                        grow
                        kind="tonal"
                        {...labelled(t('sync.fix'))}
                        onPress={() => {
                            setPrompt('fix')
                        }}
                    />
                )}
                <ActionButton
                    grow
                    kind="outline"
                    {...labelled(t('common.retry'))}
                    onPress={() => {
                        attempt(
                            outbox.retry(thing.map(({ clientId }) => clientId)),
                        )
                    }}
                />
                {text !== null && (
                    <ActionButton
                        grow
                        kind="danger"
                        {...labelled(t('common.discard'))}
                        onPress={() => {
                            setPrompt('discard')
                        }}
                    />
                )}
            </View>
            {prompt === 'fix' && <FixPrompt item={item} onDone={close} />}
            {prompt === 'discard' && (
                <Prompt
                    title={t('sync.discardTitle')}
                    text={t('sync.discardHint')}
                    action={{
                        label: t('common.discard'),
                        destructive: true,
                        onPress: () => {
                            close()
                            attempt(outbox.discard(item.clientId))
                        },
                    }}
                    onDismiss={close}
                />
            )}
        </Panel>
    )
}
