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
import type { ItemGroupLabels } from './useItemGroupLabels'

interface RefusedCardProps {
    readonly group: ItemGroup
    readonly labels: ItemGroupLabels
}

export function RefusedCard({
    group,
    labels: { icon, title, detail },
}: RefusedCardProps): ReactNode {
    const { t } = useTranslation()
    const { outbox, toast } = useServices()
    const [dialog, setDialog] = useState<'fix' | 'discard' | null>(null)
    const [item] = group
    const text = getEditableText(item)

    function toastOnError(change: Promise<void>): void {
        change.catch((error: unknown) => {
            toast((error as Error).message)
        })
    }

    function getLabelProps(label: string): {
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
        setDialog(null)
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
                        {...getLabelProps(t('sync.fix'))}
                        onPress={() => {
                            setDialog('fix')
                        }}
                    />
                )}
                <ActionButton
                    grow
                    kind="outline"
                    {...getLabelProps(t('common.retry'))}
                    onPress={() => {
                        toastOnError(
                            outbox.retry(group.map(({ clientId }) => clientId)),
                        )
                    }}
                />
                {text !== null && (
                    <ActionButton
                        grow
                        kind="danger"
                        {...getLabelProps(t('common.discard'))}
                        onPress={() => {
                            setDialog('discard')
                        }}
                    />
                )}
            </View>
            {dialog === 'fix' && (
                <EditRefusedDialog item={item} onDone={close} />
            )}
            {dialog === 'discard' && (
                <FormDialog
                    title={t('sync.discardTitle')}
                    text={t('sync.discardHint')}
                    action={{
                        label: t('common.discard'),
                        destructive: true,
                        onPress: () => {
                            close()
                            toastOnError(outbox.discard(item.clientId))
                        },
                    }}
                    onDismiss={close}
                />
            )}
        </Panel>
    )
}
