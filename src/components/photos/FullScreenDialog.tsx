import { type ReactNode, use } from 'react'
import { Modal, Portal } from 'react-native-paper'
import { View } from 'react-native'
import { IconAction } from '../IconAction'
import { PageSlotsContext } from '../shell/pageSlots'
import { useOverlay } from '../shell/overlays'
import { Page } from '../shell/Page'

interface FullScreenDialogProps {
    readonly title: string
    readonly closeLabel: string
    readonly children: ReactNode
    readonly footer?: ReactNode
    readonly onClose: () => void
}

// This is drawn in the role's portal host, so it finds the role's own header end there: room for SOS.
function DialogPage({
    title,
    closeLabel,
    children,
    footer,
    onClose,
}: FullScreenDialogProps): ReactNode {
    const { headerEnd } = use(PageSlotsContext)
    return (
        <View role="dialog" aria-label={title} className="flex-1">
            <PageSlotsContext value={{ headerEnd }}>
                <Page
                    bare
                    width="content"
                    title={title}
                    footer={footer}
                    leading={
                        <IconAction
                            icon="close"
                            label={closeLabel}
                            onPress={onClose}
                        />
                    }
                >
                    {children}
                </Page>
            </PageSlotsContext>
        </View>
    )
}

/** A page laid over the one that mounts it. It is hidden while another page, such as SOS, is open on top. */
export function FullScreenDialog(props: FullScreenDialogProps): ReactNode {
    if (!useOverlay()) return null
    return (
        <Portal>
            <Modal
                visible
                dismissable={false}
                dismissableBackButton
                style={{ marginTop: 0, marginBottom: 0 }}
                contentContainerStyle={{ flex: 1 }}
                onDismiss={props.onClose}
            >
                <DialogPage {...props} />
            </Modal>
        </Portal>
    )
}
