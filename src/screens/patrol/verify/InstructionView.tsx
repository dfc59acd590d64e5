import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { PhotoPair } from '../../../components/rounds/PhotoPair'
import { AppText } from '../../../components/AppText'
import type { Instruction } from './useInstruction'
import { PICTURE_SIZE, useVerifyLayout } from './useVerifyLayout'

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
    const size = useVerifyLayout().pictureSize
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
    const hasPicture = useVerifyLayout().pictureSize !== null
    return (
        <View role="status" aria-live="polite" className="w-full">
            <AppText
                variant="titleLarge"
                tone={hasPicture ? undefined : tone}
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
    const hasRoom = useVerifyLayout().pictureSize !== null
    return (
        <View className="grow items-center justify-center gap-3">
            <InstructionPicture {...props} />
            {hasRoom && <InstructionText instruction={props.instruction} />}
        </View>
    )
}
