import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import type { Conflict } from '../../context/useRecordDraft'
import { usePalette } from '../../theme/paperThemes'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { SectionTitle } from '../SectionTitle'
import { FormDialog } from './FormDialog'

type Format<Parsed> = (record: Parsed) => ReactNode

/** A field that does not hold text must say how to show its value. */
type Formats<Typed, Parsed> = Partial<Record<keyof Typed, Format<Parsed>>> & {
    [
        Name in keyof Typed as Typed[Name] extends string | null | undefined
            ? never
            : Name
    ]-?: Format<Parsed>
}

interface ConflictDialogProps<Typed, Parsed> {
    readonly conflict: Conflict<Typed, Parsed>
    readonly labels: NoInfer<Record<keyof Typed, string>>
    readonly formats: NoInfer<Formats<Typed, Parsed>>
}

interface VersionChoiceProps {
    readonly label: string
    readonly value: ReactNode
    readonly chosen: boolean
    readonly onPick: () => void
}

function VersionChoice({
    label,
    value,
    chosen,
    onPick,
}: VersionChoiceProps): ReactNode {
    const { t } = useTranslation()
    const { hairline, primary } = usePalette()
    const shown = value === null || value === '' ? t('conflict.none') : value
    return (
        <TouchableRipple
            role="radio"
            aria-checked={chosen}
            borderless
            style={{
                borderRadius: 12,
                borderWidth: 1,
                borderColor: chosen ? primary.foreground : hairline,
            }}
            onPress={onPick}
        >
            <View className="flex-row gap-3 p-3">
                <Icon
                    name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={chosen ? primary.foreground : undefined}
                />
                <View className="flex-1 gap-1">
                    <AppText variant="bodySmall" tone="neutral">
                        {label}
                    </AppText>
                    {typeof shown === 'string' ? (
                        <AppText>{shown}</AppText>
                    ) : (
                        shown
                    )}
                </View>
            </View>
        </TouchableRipple>
    )
}

/** Shows both values of each field in conflict, and saves the chosen ones. */
export function ConflictDialog<Typed, Parsed>({
    conflict,
    labels,
    formats,
}: Readonly<ConflictDialogProps<Typed, Parsed>>): ReactNode {
    const { t } = useTranslation()
    const [sides, setSides] = useState<Record<string, 'yours' | 'theirs'>>({})
    return (
        <FormDialog
            title={t('conflict.title')}
            text={t('conflict.hint')}
            dismissLabel={t('common.keepEditing')}
            action={{
                label: t('common.save'),
                onPress: () => {
                    conflict.resolve(
                        conflict.names.filter(
                            (name) => sides[name] === 'theirs',
                        ),
                    )
                },
            }}
            onDismiss={conflict.dismiss}
        >
            {conflict.names.map((name) => (
                <View
                    key={name}
                    role="radiogroup"
                    aria-label={labels[name]}
                    className="gap-2"
                >
                    <SectionTitle>{labels[name]}</SectionTitle>
                    {(['yours', 'theirs'] as const).map((side) => {
                        const { record, typed } = conflict[side]
                        const format = formats[name] as
                            Format<Parsed> | undefined
                        return (
                            <VersionChoice
                                key={side}
                                label={t(`conflict.${side}`)}
                                value={
                                    format
                                        ? format(record)
                                        : (typed[name] as ReactNode)
                                }
                                chosen={side === (sides[name] ?? 'yours')}
                                onPick={() => {
                                    setSides({ ...sides, [name]: side })
                                }}
                            />
                        )
                    })}
                </View>
            ))}
        </FormDialog>
    )
}
