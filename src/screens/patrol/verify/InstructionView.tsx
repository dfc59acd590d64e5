import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { PhotoPair } from '../../../components/rounds/PhotoPair'
import { AppText } from '../../../components/AppText'
import type { Instruction } from './useInstruction'

/** The height that the header, methods and actions need. The picture gets the rest. */
const RESERVED_HEIGHT = 620
const PICTURE_SIZE = { min: 96, max: 200 }

/** Null on a short screen, or with large text, where a picture would push the instruction out of view. */
export function usePictureSize(): number | null {
    const { height, fontScale } = useWindowDimensions()
    const room = height - RESERVED_HEIGHT * fontScale
    return room < PICTURE_SIZE.min ? null : Math.min(room, PICTURE_SIZE.max)
}

interface InstructionViewProps {
    readonly instruction: Instruction
    readonly checkpoint: Checkpoint
    readonly photoId: string | null
}

function InstructionPicture({
    instruction,
    checkpoint,
    photoId,
}: InstructionViewProps): ReactNode {
    const { t } = useTranslation()
    const size = usePictureSize()
    const { name, refPhotoId } = checkpoint

    if (photoId !== null)
        return (
            <View className="w-full pb-2">
                <PhotoPair checkpoint={checkpoint} photoId={photoId} />
            </View>
        )
    if (instruction.method === 'photo' && refPhotoId !== null)
        return (
            <StoredPhoto
                photoId={refPhotoId}
                copy="original"
                label={t('patrol.visit.referenceOf', { name })}
                style={{
                    height: size ?? PICTURE_SIZE.min,
                    aspectRatio: 4 / 3,
                    marginBottom: 8,
                }}
            />
        )
    return (
        size && (
            <HaloIcon
                icon={instruction.icon}
                tone={instruction.tone}
                size={size}
            />
        )
    )
}

export function InstructionText({
    instruction: { title, hint, tone },
}: Pick<InstructionViewProps, 'instruction'>): ReactNode {
    return (
        <View role="status" aria-live="polite" className="w-full">
            <AppText
                variant="titleLarge"
                tone={usePictureSize() === null ? tone : undefined}
                tabular
                centred
            >
                {title}
            </AppText>
            <AppText tone="neutral" centred>
                {hint}
            </AppText>
        </View>
    )
}

/** The middle of the screen, to be read at arm's length. With no room there, the page pins the text above its actions. */
export function InstructionView(props: InstructionViewProps): ReactNode {
    const hasRoom = usePictureSize() !== null
    return (
        <View className="grow items-center justify-center gap-3">
            <InstructionPicture {...props} />
            {hasRoom && <InstructionText instruction={props.instruction} />}
        </View>
    )
}
