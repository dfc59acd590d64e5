import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FormDialog } from '../../components/forms/FormDialog'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import {
    getEditableText,
    type ItemGroup,
} from '../../services/patroller/outbox/writes'
import { EditRefusedDialog } from './EditRefusedDialog'
import type { ThingWords } from './useItemGroupLabels'

interface RefusedCardProps {
    readonly thing: ItemGroup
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
    const text = getEditableText(item)

    function attempt(change: Promise<void>): void {
        change.catch((error: unknown) => {
            toast((error as Error).message)
        })
    }

    function labelled(label: string): {
        label: string
        accessibilityLabel: string
    } {
        return {
            label,
            accessibilityLabel: t('sync.actionOn', {
                action: label,
                item: title,
            }),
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
                {text !== null && <AppText selectable>{text}</AppText>}
            </View>
            <ErrorNotice text={item.lastError} />
            {text === null && (
                <AppText variant="bodySmall" tone="neutral">
                    {t('sync.evidenceStays')}
                </AppText>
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
            {prompt === 'fix' && (
                <EditRefusedDialog item={item} onDone={close} />
            )}
            {prompt === 'discard' && (
                <FormDialog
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
