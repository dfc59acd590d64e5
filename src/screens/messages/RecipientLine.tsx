import type { Named } from '@wardline/domain/api/fields'
import type { Recipients } from '@wardline/domain/messages/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { FormDialog } from '../../components/forms/FormDialog'
import { Icon } from '../../components/Icon'
import { PressGuard } from '../../components/PressGuard'
import { AppText } from '../../components/AppText'
import { BaseButton } from '../../components/BaseButton'
import { usePalette } from '../../theme/paperThemes'
import { listParticipants, isAmong, formatNames } from './recipients'
import { useThreadSide } from './useThreadSide'

interface RecipientLineProps {
    readonly recipients: Recipients
    readonly to: Named[]
    readonly onChange: (to: Named[]) => void
}

function RecipientDialog({
    recipients,
    to,
    onChange,
    onDismiss,
}: RecipientLineProps & { readonly onDismiss: () => void }): ReactNode {
    const { t } = useTranslation()
    // Someone who is known only from the draft keeps their chip when it is unchecked.
    const [first] = useState(to)
    const participants = listParticipants(recipients, first)
    return (
        <FormDialog
            title={t('messages.to.title')}
            text={t('messages.to.hint')}
            dismissLabel={t('messages.to.done')}
            onDismiss={onDismiss}
        >
            <PressGuard resetKey={formatNames(participants)}>
                <ChoiceChips
                    multiple
                    label={t('messages.to.title')}
                    choices={participants.map((person) => ({
                        value: person.id,
                        label: isAmong(recipients.usual, person)
                            ? person.name
                            : t('messages.to.formerChoice', person),
                        icon: isAmong(to, person) ? 'check' : 'account-outline',
                    }))}
                    chosen={to.map(({ id }) => id)}
                    onPick={(id) => {
                        onChange(
                            participants.filter(
                                (person) =>
                                    isAmong(to, person) !== (person.id === id),
                            ),
                        )
                    }}
                />
            </PressGuard>
        </FormDialog>
    )
}

function DeskRecipients(props: RecipientLineProps): ReactNode {
    const { recipients, to } = props
    const { t } = useTranslation()
    const palette = usePalette()
    const [isChoosing, setChoosing] = useState(false)
    const former = to.filter((person) => !isAmong(recipients.usual, person))
    const hasChoice =
        listParticipants(recipients, to).length > Math.min(to.length, 1)
    const tone = to.length === 0 || former.length > 0 ? 'warn' : 'neutral'
    const nobody = t(hasChoice ? 'messages.to.choose' : 'messages.to.nobody')

    return (
        <View className="flex-row items-center gap-2 pl-3">
            <Icon
                name={
                    tone === 'warn'
                        ? 'account-alert-outline'
                        : 'account-outline'
                }
                size={20}
                color={palette[tone].foreground}
            />
            <View aria-live="polite" className="shrink">
                <AppText variant="labelLarge" tone={tone}>
                    {to.length > 0
                        ? t('messages.to.names', { names: formatNames(to) })
                        : nobody}
                </AppText>
                {former.length > 0 && (
                    <AppText variant="bodySmall" tone="warn">
                        {t('messages.to.former', {
                            names: formatNames(former),
                            count: former.length,
                        })}
                    </AppText>
                )}
            </View>
            {hasChoice && (
                <BaseButton
                    compact
                    label={t('messages.to.change')}
                    accessibilityLabel={t('messages.to.changeLabel')}
                    onPress={() => {
                        setChoosing(true)
                    }}
                />
            )}
            {isChoosing && (
                <RecipientDialog
                    {...props}
                    onDismiss={() => {
                        setChoosing(false)
                    }}
                />
            )}
        </View>
    )
}

/** Who will get the message. A patroller sees this only when it goes to more than the desk. */
export function RecipientLine(props: RecipientLineProps): ReactNode {
    const { t } = useTranslation()
    const { usual } = props.recipients
    if (useThreadSide() === 'desk') return <DeskRecipients {...props} />
    if (usual.length === 0) return null
    return (
        <AppText
            variant="labelLarge"
            tone="neutral"
            style={{ paddingLeft: 12 }}
        >
            {t('messages.to.deskAnd', { names: formatNames(usual) })}
        </AppText>
    )
}
