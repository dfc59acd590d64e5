import { MAX_SOS_NOTE_LENGTH } from '@wardline/domain/alerts/sosApi'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { Notice } from '../../components/Notice'
import { Panel } from '../../components/Panel'
import { PageSlotsContext } from '../../components/shell/pageSlots'
import { Page } from '../../components/shell/Page'
import { AppText } from '../../components/AppText'
import { useLocationWatch } from '../../context/patroller/useFix'
import { useServices } from '../../context/ServicesContext'
import { isOnline } from '../../stores/connectivityStore'
import { DialButton } from './DialButton'
import { HoldProgress } from './HoldProgress'
import { useHold } from './useHold'

export function SosConfirmScreen(): ReactNode {
    const { t } = useTranslation()
    const { sos, connectivity, session } = useServices()
    const online = useStore(connectivity, isOnline)
    const expired = useStore(session.store, (state) => state.expired)
    // The note is never validated, so that nothing typed can block an SOS.
    const form = useForm({ defaultValues: { note: '' } })
    const [isConfirming, setIsConfirming] = useState(false)
    const [wasShort, setWasShort] = useState(false)
    useLocationWatch()

    function send(): void {
        sos.press(form.getValues('note'))
        setIsConfirming(false)
        router.replace('/patrol/emergency')
    }

    function askToConfirm(): void {
        setIsConfirming(true)
    }

    const { secondsLeft, pressable } = useHold({
        onHeld: send,
        onTap: () => {
            setWasShort(true)
        },
    })
    const isHolding = secondsLeft !== null
    const idleHint = wasShort ? 'tooShort' : 'silent'
    const hint = isHolding ? 'letGo' : idleHint

    return (
        <PageSlotsContext value={{}}>
            <Page
                title={t('emergency.confirm.title')}
                footer={<DialButton main={expired || !online} />}
            >
                <View className="grow items-center justify-center gap-1 py-2">
                    <Pressable
                        {...pressable}
                        aria-label={t('emergency.confirm.holdButton')}
                        accessibilityActions={[{ name: 'activate' }]}
                        style={{ borderRadius: 999, marginBottom: 16 }}
                        onAccessibilityAction={askToConfirm}
                    >
                        <HoldProgress secondsLeft={secondsLeft} />
                    </Pressable>
                    <AppText variant="headlineSmall" centred>
                        {t(
                            `emergency.confirm.${isHolding ? 'keepHolding' : 'hold'}`,
                        )}
                    </AppText>
                    <AppText
                        aria-live="polite"
                        tone={hint === 'tooShort' ? 'bad' : 'neutral'}
                        centred
                    >
                        {t(`emergency.confirm.${hint}`)}
                    </AppText>
                </View>
                {(expired || !online) && (
                    <Notice
                        icon="cloud-off-outline"
                        tone="warn"
                        text={t(
                            expired
                                ? 'emergency.warnings.expired'
                                : 'emergency.confirm.offline',
                        )}
                    />
                )}
                <Panel className="gap-1 px-gutter pb-2 pt-3">
                    <TextField
                        control={form.control}
                        name="note"
                        label={t('emergency.confirm.note')}
                        maxLength={MAX_SOS_NOTE_LENGTH}
                        enterKeyHint="done"
                    />
                    <ActionButton
                        immediate
                        kind="quiet"
                        label={t('emergency.confirm.withoutHolding')}
                        onPress={askToConfirm}
                    />
                </Panel>
            </Page>
            {isConfirming && (
                <FormDialog
                    immediate
                    title={t('emergency.confirm.sureTitle')}
                    text={t('emergency.confirm.silent')}
                    action={{
                        label: t('emergency.confirm.send'),
                        destructive: true,
                        onPress: send,
                    }}
                    onDismiss={() => {
                        setIsConfirming(false)
                    }}
                />
            )}
        </PageSlotsContext>
    )
}
