import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import {
    SafeAreaInsetsContext,
    useSafeAreaFrame,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { ErrorNotice } from '../ErrorNotice'
import { PressGuard } from '../PressGuard'
import { DialogTopInsetContext } from '../shell/pageSlots'
import { useOverlay } from '../shell/overlays'
import { AppText } from '../AppText'
import { BaseButton } from '../BaseButton'

export interface DialogAction {
    readonly label: string
    readonly onPress: () => void
    readonly busy?: boolean
    readonly destructive?: boolean
}

interface FormDialogProps {
    readonly title: string
    readonly text?: string
    readonly children?: ReactNode
    readonly action?: DialogAction
    readonly error?: string | null
    readonly dismissLabel?: string
    /** Set this once something is typed, so that a stray touch outside does not throw it away. */
    readonly dirty?: boolean
    /** Takes a press from the moment that it appears, and a second tap outside does not close it. Only for the SOS flow. */
    readonly immediate?: boolean
    readonly onDismiss: () => void
}

/** A dialog, open for as long as it is mounted. */
export function FormDialog({
    title,
    text,
    children,
    action,
    error,
    dismissLabel,
    dirty,
    immediate,
    onDismiss,
}: FormDialogProps): ReactNode {
    const { t } = useTranslation()
    const { bad, hairline } = usePalette()
    const { y } = useSafeAreaFrame()
    const insets = useSafeAreaInsets()
    const top = insets.top + use(DialogTopInsetContext)
    const isLargeText = useLargeText()
    if (!useOverlay()) return null

    const padding = isLargeText ? 'px-gutter' : 'px-6'
    const heading = (
        <AppText
            role="heading"
            aria-level={2}
            variant={isLargeText ? 'titleMedium' : 'titleLarge'}
        >
            {title}
        </AppText>
    )
    return (
        <Portal>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={y}
                style={{ flex: 1 }}
            >
                <PressGuard
                    resetKey={[title, action?.label].join()}
                    immediate={immediate}
                    style={{ flex: 1 }}
                >
                    <SafeAreaInsetsContext value={{ ...insets, top }}>
                        <Dialog
                            visible
                            dismissable={!dirty && !immediate}
                            dismissableBackButton={!dirty}
                            style={{
                                width: '92%',
                                maxWidth: 480,
                                maxHeight: '90%',
                                alignSelf: 'center',
                                marginHorizontal: 0,
                                marginVertical: 0,
                                borderWidth: 1,
                                borderColor: hairline,
                            }}
                            onDismiss={onDismiss}
                        >
                            <View
                                role="dialog"
                                aria-label={title}
                                className="shrink gap-3"
                            >
                                {!isLargeText && (
                                    <View className={padding}>{heading}</View>
                                )}
                                <ScrollView
                                    keyboardShouldPersistTaps="handled"
                                    contentContainerClassName={`gap-3 ${padding}`}
                                >
                                    {isLargeText && heading}
                                    {text ? (
                                        <AppText tone="neutral">{text}</AppText>
                                    ) : null}
                                    {children}
                                    <ErrorNotice text={error} />
                                </ScrollView>
                                <View
                                    className={`flex-row flex-wrap justify-end ${padding} ${isLargeText ? 'pb-gutter' : 'gap-2 pb-5'}`}
                                >
                                    <BaseButton
                                        label={
                                            dismissLabel ?? t('common.cancel')
                                        }
                                        onPress={onDismiss}
                                    />
                                    {action && (
                                        <BaseButton
                                            mode="contained"
                                            label={action.label}
                                            busy={action.busy}
                                            colours={
                                                action.destructive
                                                    ? bad
                                                    : undefined
                                            }
                                            onPress={action.onPress}
                                        />
                                    )}
                                </View>
                            </View>
                        </Dialog>
                    </SafeAreaInsetsContext>
                </PressGuard>
            </KeyboardAvoidingView>
        </Portal>
    )
}
