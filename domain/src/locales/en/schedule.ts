export const schedule = {
    roundCancelled: '{{name}} has already cancelled this round.',
    roundStartedBy: '{{name}} has already started this round.',
    roundWithdrawn: 'This round is no longer in its plan.',
} as const
