import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { Button, Dialog, Portal } from 'react-native-paper'
import {
    SafeAreaInsetsContext,
    useSafeAreaFrame,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { usePalette } from '../../theme/paperThemes'
import { measures } from '../../theme/tokens'
import { FailureNotice } from '../FailureNotice'
import { PressGuard } from '../PressGuard'
import { HeadroomContext } from '../shell/chrome'
import { useOverlay } from '../shell/overlays'
import { Words } from '../Words'

export interface PromptAction {
    readonly label: string
    readonly onPress: () => void
    readonly busy?: boolean
    readonly destructive?: boolean
}

interface PromptProps {
    readonly title: string
    readonly text?: string
    readonly children?: ReactNode
    readonly action?: PromptAction
    readonly failure?: string | null
    readonly dismissLabel?: string
    /** Set this once something is typed, so that a stray touch outside does not throw it away. */
    readonly holdsDraft?: boolean
    /** Takes a press from the moment that it appears, and a second tap outside does not close it. Only for the way to help. */
    readonly immediate?: boolean
    readonly onDismiss: () => void
}

const thumbSized = { minHeight: measures.target }

/** A dialog, open for as long as it is mounted. */
export function Prompt({
    title,
    text,
    children,
    action,
    failure,
    dismissLabel,
    holdsDraft,
    immediate,
    onDismiss,
}: PromptProps): ReactNode {
    const { t } = useTranslation()
    const { bad, hairline } = usePalette()
    const { y } = useSafeAreaFrame()
    const insets = useSafeAreaInsets()
    const top = insets.top + use(HeadroomContext)
    if (!useOverlay()) return null
    return (
        <Portal>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={y}
                style={{ flex: 1 }}
            >
                <PressGuard
                    subject={[title, action?.label].join()}
                    immediate={immediate}
                    style={{ flex: 1 }}
                >
                    <SafeAreaInsetsContext value={{ ...insets, top }}>
                        <Dialog
                            visible
                            dismissable={!holdsDraft && !immediate}
                            dismissableBackButton={!holdsDraft}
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
                                <Words
                                    role="heading"
                                    aria-level={2}
                                    variant="titleLarge"
                                    style={{ paddingHorizontal: 24 }}
                                >
                                    {title}
                                </Words>
                                <ScrollView
                                    keyboardShouldPersistTaps="handled"
                                    contentContainerClassName="gap-3 px-6"
                                >
                                    {text ? (
                                        <Words tone="neutral">{text}</Words>
                                    ) : null}
                                    {children}
                                    <FailureNotice text={failure} />
                                </ScrollView>
                                <View className="flex-row flex-wrap justify-end gap-2 px-6 pb-5">
                                    <Button
                                        contentStyle={thumbSized}
                                        onPress={onDismiss}
                                    >
                                        {dismissLabel ?? t('common.cancel')}
                                    </Button>
                                    {action && (
                                        <Button
                                            mode="contained"
                                            loading={action.busy}
                                            style={{ borderRadius: 24 }}
                                            contentStyle={thumbSized}
                                            {...(action.destructive && {
                                                buttonColor: bad.fill,
                                                textColor: bad.ink,
                                            })}
                                            onPress={() => {
                                                if (!action.busy)
                                                    action.onPress()
                                            }}
                                        >
                                            {action.label}
                                        </Button>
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
