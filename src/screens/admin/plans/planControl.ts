import type { PlanFormValues } from '@wardline/domain/plans/forms'
import type { PlanDraft } from '@wardline/domain/plans/schemas'
import type { Control } from 'react-hook-form'

export type PlanControl = Control<PlanFormValues, unknown, PlanDraft>
