import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import { useLocationWatch } from '../../context/patroller/useFix'
import { useServices } from '../../context/ServicesContext'
import type { CameraHandle } from '../../device/camera/camera'
import { NotSavedError } from '../../services/storage'
import { usePalette } from '../../theme/paperThemes'
import { ActionButton } from '../ActionButton'
import { ErrorNotice } from '../ErrorNotice'
import { Panel } from '../Panel'
import { AppText } from '../AppText'
import { CameraErrorMessage } from './CameraErrorMessage'
import { FullScreenDialog } from './FullScreenDialog'
import { StoredPhoto } from './StoredPhoto'

interface PhotoCaptureProps {
    /** What is being photographed. */
    readonly subject: string
    /** A reference photo, shown in a corner so that the same view can be found. */
    readonly referencePhotoId?: string | null
    /** The photo is on the device by now. */
    readonly onTaken: (photoId: string) => void
    readonly onCancel: () => void
}

type CameraStatus =
    'asking' | 'starting' | 'ready' | 'denied' | 'missing' | 'unavailable'

/** The camera, over the whole page for as long as it is mounted. */
export function PhotoCapture({
    subject,
    referencePhotoId,
    onTaken,
    onCancel,
}: PhotoCaptureProps): ReactNode {
    const { t } = useTranslation()
    const { photos, devices, errorLog } = useServices()
    const { camera, system } = devices
    const { raised } = usePalette()
    const { width } = useWindowDimensions()
    const cameraRef = useRef<CameraHandle>(null)
    const [status, setStatus] = useState<CameraStatus>('asking')
    const [isTaking, setIsTaking] = useState(false)
    const [captureError, setCaptureError] = useState<string | null>(null)
    const hasCameraError =
        status === 'denied' || status === 'missing' || status === 'unavailable'
    useLocationWatch()

    useEffect(() => {
        if (status !== 'asking') return
        Keyboard.dismiss()
        camera.askPermission().then(
            (access) => {
                setStatus(access === 'granted' ? 'starting' : access)
            },
            (error: unknown) => {
                errorLog.record('camera', error)
                setStatus('unavailable')
            },
        )
    }, [camera, errorLog, status])

    function take(): void {
        if (!cameraRef.current) return
        setIsTaking(true)
        setCaptureError(null)
        void cameraRef.current
            .capture()
            .then(photos.save)
            .then(
                (photoId) => {
                    system.haptic('tick')
                    onTaken(photoId)
                },
                (error: unknown) => {
                    errorLog.record('camera', error)
                    system.haptic('failure')
                    setCaptureError(
                        error instanceof NotSavedError
                            ? error.message
                            : t('photos.notTaken'),
                    )
                },
            )
            .finally(() => {
                setIsTaking(false)
            })
    }

    return (
        <FullScreenDialog
            title={subject}
            closeLabel={t('photos.closeCamera')}
            onClose={onCancel}
            footer={
                !hasCameraError && (
                    <View className="w-full max-w-form gap-2 self-center">
                        <ErrorNotice text={captureError} />
                        <ActionButton
                            icon="camera"
                            label={t('photos.take')}
                            busy={isTaking}
                            disabled={status !== 'ready'}
                            onPress={take}
                        />
                    </View>
                )
            }
        >
            {hasCameraError ? (
                <CameraErrorMessage
                    reason={status}
                    onRetry={() => {
                        setStatus('asking')
                    }}
                />
            ) : (
                <View
                    className="mx-gutter flex-1 overflow-hidden rounded-2xl"
                    style={{ backgroundColor: raised }}
                >
                    {status !== 'asking' && (
                        <camera.Viewfinder
                            ref={cameraRef}
                            subject={subject}
                            onReady={() => {
                                setStatus('ready')
                            }}
                            onUnavailable={(error) => {
                                errorLog.record('camera', error)
                                setStatus('unavailable')
                            }}
                        />
                    )}
                    {referencePhotoId ? (
                        <View className="absolute right-3 top-3">
                            <Panel className="items-center gap-1 p-1">
                                <StoredPhoto
                                    photoId={referencePhotoId}
                                    copy="original"
                                    label={t('photos.referenceOf', { subject })}
                                    style={{
                                        width: Math.min(112, width / 3),
                                        aspectRatio: 4 / 3,
                                    }}
                                />
                                <AppText variant="labelMedium">
                                    {t('photos.reference')}
                                </AppText>
                            </Panel>
                        </View>
                    ) : null}
                </View>
            )}
        </FullScreenDialog>
    )
}
