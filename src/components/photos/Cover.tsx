import { type ReactNode, use } from 'react'
import { Modal, Portal } from 'react-native-paper'
import { View } from 'react-native'
import { IconAction } from '../IconAction'
import { ChromeContext } from '../shell/chrome'
import { useOverlay } from '../shell/overlays'
import { Page } from '../shell/Page'

interface CoverProps {
    readonly title: string
    readonly closeLabel: string
    readonly children: ReactNode
    readonly footer?: ReactNode
    readonly onClose: () => void
}

// This is drawn in the role's portal host, so it finds the role's own header end there: room for SOS.
function CoverPage({
    title,
    closeLabel,
    children,
    footer,
    onClose,
}: CoverProps): ReactNode {
    const { headerEnd } = use(ChromeContext)
    return (
        <View role="dialog" aria-label={title} className="flex-1">
            <ChromeContext value={{ headerEnd }}>
                <Page
                    bare
                    width="sheet"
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
            </ChromeContext>
        </View>
    )
}

/** A page laid over the one that mounts it. It steps aside when another page, such as SOS, opens on top. */
export function Cover(cover: CoverProps): ReactNode {
    if (!useOverlay()) return null
    return (
        <Portal>
            <Modal
                visible
                dismissable={false}
                dismissableBackButton
                style={{ marginTop: 0, marginBottom: 0 }}
                contentContainerStyle={{ flex: 1 }}
                onDismiss={cover.onClose}
            >
                <CoverPage {...cover} />
            </Modal>
        </Portal>
    )
}
