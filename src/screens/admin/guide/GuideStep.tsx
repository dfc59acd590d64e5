import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph, type GlyphName } from '../../../components/Glyph'
import { IconDisc } from '../../../components/IconDisc'
import { Panel } from '../../../components/Panel'
import { Words } from '../../../components/Words'

export interface Step {
    readonly name: 'site' | 'checkpoint' | 'people' | 'plan'
    readonly icon: GlyphName
    /** What it has produced. Empty until it is done. */
    readonly outcome: string
    /** Absent while it waits for an earlier step. */
    readonly begin: (() => void) | undefined
}

interface GuideStepProps {
    readonly step: Step
    readonly isCurrent: boolean
}

export function GuideStep({
    step: { name, icon, outcome, begin },
    isCurrent,
}: GuideStepProps): ReactNode {
    const { t } = useTranslation()
    return (
        <Panel
            className="flex-row items-center gap-3 px-gutter py-3"
            selected={isCurrent}
            onPress={begin}
        >
            {outcome ? (
                <IconDisc icon="check" tone="good" size={44} />
            ) : (
                <IconDisc
                    icon={icon}
                    tone={isCurrent ? 'primary' : 'neutral'}
                    solid={isCurrent}
                    size={44}
                />
            )}
            <View className="flex-1">
                <Words variant="titleMedium">
                    {t(`admin.guide.${name}.title`)}
                </Words>
                <Words
                    tone={outcome ? 'good' : 'neutral'}
                    numberOfLines={outcome ? 1 : undefined}
                >
                    {outcome
                        ? `${t('common.done')} · ${outcome}`
                        : t(`admin.guide.${name}.hint`)}
                </Words>
            </View>
            {begin && <Glyph name={outcome ? 'plus' : 'chevron-right'} />}
        </Panel>
    )
}
